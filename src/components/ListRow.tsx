import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING, type ToneName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useCompactLayout } from './useCompactLayout';

interface RowContentProps {
  title: string;
  /** A string is set as a caption. */
  subtitle?: ReactNode;
  /** Shown at the end of the title's line. A string is set as the row's current value. */
  value?: ReactNode;
  tone?: ToneName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a row, without a press action. */
export function RowContent({ title, subtitle, value, tone, leading, trailing }: RowContentProps) {
  const isCompact = useCompactLayout();
  return (
    <View style={styles.row}>
      {!isCompact && leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" tone={tone} style={styles.title}>
            {title}
          </AppText>
          {typeof value === 'string' ? <AppText tone="neutral">{value}</AppText> : value}
        </View>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" tone="neutral">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </View>
  );
}

/** A pressable row. It ends in a chevron unless `trailing` is given. */
export function ListRow(props: RowContentProps & TouchableProps) {
  const { title, subtitle, value, tone, leading, trailing, style, ...touchableProps } = props;
  return (
    <Touchable {...touchableProps} style={[styles.touchable, style]}>
      <RowContent
        {...{ title, subtitle, value, tone, leading }}
        trailing={trailing ?? <Icon name="chevron-forward" size={18} tone="neutral" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { justifyContent: 'center', paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
