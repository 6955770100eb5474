import type { ComponentProps } from 'react';
import { Switch, View } from 'react-native';

import { ListRow } from './ListRow';
import { LIGHT_PALETTE, usePalette } from './theme';

interface SwitchRowProps extends ComponentProps<typeof ListRow> {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

/** The whole row is the control; the switch only draws its state. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  const trackColor = { false: palette.secondaryText, true: palette.tones.brand.color };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={isOn} trackColor={trackColor} thumbColor={LIGHT_PALETTE.card} />
        </View>
      }
    />
  );
}
