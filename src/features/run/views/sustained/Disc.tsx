import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RADIUS, RUN_COLORS } from '@/components/theme';

/** The share of the diameter that the solid body fills; the ring takes the rest. */
const BODY_SHARE = 0.76;

const APPEARANCES = {
  plain: { color: RUN_COLORS.sustained, ring: null, icon: null },
  marked: { color: RUN_COLORS.text, ring: 'solid', icon: null },
  hit: { color: RUN_COLORS.correct, ring: 'solid', icon: 'checkmark' },
  falseAlarm: { color: RUN_COLORS.incorrect, ring: null, icon: 'close' },
  miss: { color: RUN_COLORS.text, ring: 'dashed', icon: null },
} as const;

export type DiscAppearance = keyof typeof APPEARANCES;

export function Disc({ size, appearance }: { size: number; appearance: DiscAppearance }) {
  const { color, ring, icon } = APPEARANCES[appearance];
  const bodySize = size * BODY_SHARE;
  return (
    <View
      testID={`disc-${appearance}`}
      style={[
        styles.circle,
        { width: size, height: size },
        ring && { borderWidth: size * 0.045, borderColor: color, borderStyle: ring },
      ]}
    >
      <View style={[styles.circle, { width: bodySize, height: bodySize, backgroundColor: color }]}>
        {icon && <Icon name={icon} size={bodySize * 0.66} color={RUN_COLORS.inverseText} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
