import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DrillTile } from '@/components/artwork/DrillTile';
import { ChipGroup } from '@/components/ChipGroup';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { createStylesHook, RADIUS, SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import type { DrillId } from '@/domain/drill';
import { RANGE_DAY_COUNTS, type RangeDayCount } from '@/domain/progress';

const TILE_SIZE = 28;

interface FilterBarProps {
  drillId: DrillId | undefined;
  dayCount: RangeDayCount;
  onOpenDrillFilter: () => void;
  onSelectDayCount: (dayCount: RangeDayCount) => void;
}

export function FilterBar({ drillId, dayCount, ...props }: FilterBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = drillId ? t(`drills.names.${drillId}`) : t('progress.allDrills');
  const rangeOptions = RANGE_DAY_COUNTS.map((value) => {
    const fullLabel = t('progress.days', { count: value });
    const label = value === dayCount ? fullLabel : String(value);
    return { value, label, accessibilityLabel: fullLabel };
  });
  return (
    <View style={styles.bar}>
      <Touchable
        testID="drill-filter"
        aria-label={t('progress.filterLabel', { name })}
        onPress={props.onOpenDrillFilter}
        style={styles.chip}
      >
        {drillId ? (
          <DrillTile drillId={drillId} size={TILE_SIZE} />
        ) : (
          <IconBadge name="grid" size={TILE_SIZE} />
        )}
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} tone="neutral" />
      </Touchable>
      <ChipGroup
        label={t('progress.rangeLabel')}
        options={rangeOptions}
        selectedValue={dayCount}
        onSelect={props.onSelectDayCount}
        testIdPrefix="range"
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.hero,
    backgroundColor: palette.card,
  },
  name: { flexShrink: 1 },
}));
