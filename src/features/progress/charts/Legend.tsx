import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING } from '@/components/theme';

export const REFERENCE_STROKE = { strokeWidth: 1.5, strokeDasharray: [4, 3] };

/** The opacity of a day with some training that did not meet the goal. */
export const PARTIAL_OPACITY = 0.38;

export type LegendEntry = { label: string } & (
  { icon: IconName } | { mark: 'square' | 'line' | 'dashes'; color: string; opacity?: number }
);

function LegendMark({ entry }: { entry: LegendEntry }) {
  if ('icon' in entry) return <Icon name={entry.icon} size={14} tone="neutral" />;
  const { mark, color, opacity } = entry;
  if (mark === 'square') {
    return (
      <Svg width={12} height={12}>
        <Rect width={12} height={12} rx={4} fill={color} opacity={opacity} />
      </Svg>
    );
  }
  const stroke = mark === 'dashes' ? REFERENCE_STROKE : { strokeWidth: 2.5 };
  return (
    <Svg width={18} height={12}>
      <Line x1={0} x2={18} y1={6} y2={6} stroke={color} {...stroke} />
    </Svg>
  );
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  if (entries.length === 0) return null;
  return (
    <View accessible style={styles.legend}>
      {entries.map((entry) => (
        <View key={entry.label} style={styles.entry}>
          <LegendMark entry={entry} />
          <AppText variant="caption" tone="neutral" style={styles.label}>
            {entry.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
