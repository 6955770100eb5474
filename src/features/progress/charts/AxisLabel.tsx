import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';

export const AXIS_LABEL_HEIGHT = 20;

/** The chart's geometry is fixed, and its header repeats the selected values at full scale. */
const MAX_FONT_SCALE = 1.2;

interface AxisLabelProps {
  text: string;
  left: number;
  centerY: number;
  width: number;
  textAlign: 'left' | 'center' | 'right';
}

export function AxisLabel({ text, left, centerY, width, textAlign }: AxisLabelProps) {
  return (
    <AppText
      variant="micro"
      tone="neutral"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.label, { left, top: centerY - AXIS_LABEL_HEIGHT / 2, width, textAlign }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: AXIS_LABEL_HEIGHT },
});
