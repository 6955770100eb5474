import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING, type ToneName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useCompactLayout } from './useCompactLayout';

interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  tone?: ToneName;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, tone, leading, trailing, style, ...touchableProps } = props;
  const isCompact = useCompactLayout();
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {!isCompact && leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" tone={tone} style={styles.title}>
            {title}
          </AppText>
          {value !== undefined && <AppText tone="neutral">{value}</AppText>}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="neutral">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} tone="neutral" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
