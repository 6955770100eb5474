import { View } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook, RADIUS, SPACING, usePalette } from './theme';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Each chip's testID is `${testIdPrefix}-${value}`. */
  testIdPrefix: string;
}

/** A single choice among a few pills, which wrap onto further lines. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, accessibilityLabel }) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={value}
            testID={`${props.testIdPrefix}-${value}`}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => props.onSelect(value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? palette.inverseText : palette.text}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    borderRadius: RADIUS.full,
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: palette.tones.brand.color },
}));
