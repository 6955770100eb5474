import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from './theme';

interface LabeledSliderProps {
  label: string;
  formatValue: (value: number) => string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** Called on release, so that the values that a drag passes over have no effect. */
  onCommit: (value: number) => void;
  testID: string;
}

export function LabeledSlider({
  label,
  formatValue,
  onCommit,
  ...sliderProps
}: LabeledSliderProps) {
  const palette = usePalette();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueText = formatValue(draggedValue ?? sliderProps.value);

  function commitValue(value: number) {
    setDraggedValue(null);
    onCommit(value);
  }

  return (
    <View>
      <View aria-hidden style={styles.header}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="bodyStrong">{valueText}</AppText>
      </View>
      <Slider
        {...sliderProps}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        onSlidingStart={setDraggedValue}
        // A screen reader changes the value without a drag, and so without a release.
        onValueChange={draggedValue === null ? onCommit : setDraggedValue}
        onSlidingComplete={commitValue}
        tapToSeek
        minimumTrackTintColor={palette.tones.brand.color}
        maximumTrackTintColor={palette.inset}
        thumbTintColor={palette.tones.brand.color}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  slider: { height: MIN_TOUCH_SIZE },
});
