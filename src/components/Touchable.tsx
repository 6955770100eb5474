import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum touch size and a pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
