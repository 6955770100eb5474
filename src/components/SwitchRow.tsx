import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { createStylesHook, RADIUS } from './theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

interface SwitchRowProps extends ComponentProps<typeof ListRow> {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

/** The whole row is the control; the track and thumb only draw its state. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.onTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: palette.inset,
  },
  onTrack: { backgroundColor: palette.tones.brand.color },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: palette.secondaryText,
  },
  onThumb: { backgroundColor: palette.inverseText },
}));
