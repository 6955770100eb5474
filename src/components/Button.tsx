import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, usePalette, type ToneName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  emphasis?: 'filled' | 'tinted' | 'plain';
  tone?: ToneName;
  icon?: IconName;
}

export function Button(props: ButtonProps) {
  const { label, emphasis = 'filled', tone = 'brand', icon, style, ...touchableProps } = props;
  const palette = usePalette();
  const { color, tint } = palette.tones[tone];
  const backgroundColor = { filled: color, tinted: tint, plain: 'transparent' }[emphasis];
  const labelColor = emphasis === 'filled' ? palette.inverseText : color;
  return (
    <Touchable {...touchableProps} style={[styles.button, { backgroundColor }, style]}>
      {icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant="subheading"
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    borderRadius: RADIUS.full,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
