import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentBar } from '@/components/SegmentBar';
import { SPACING } from '@/components/theme';
import type { Drill } from '@/domain/drill';
import { getCurrentLevel } from '@/domain/history';
import { MAX_LEVEL } from '@/domain/level';
import { useData } from '@/state/AppProvider';

export function LevelSummary({ drill }: { drill: Drill }) {
  const { t } = useTranslation();
  const level = useData((state) => getCurrentLevel(state.history, drill.id));
  return (
    <View accessible style={styles.summary}>
      <View style={styles.line}>
        <AppText testID="intro-level" variant="bodyStrong">
          {t('common.level', { level })}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {level < MAX_LEVEL
            ? t('drills.intro.levelUpHint', { level: level + 1 })
            : t('drills.intro.topLevelHint')}
        </AppText>
      </View>
      <SegmentBar filledCount={level} segmentCount={MAX_LEVEL} tone={drill.pillar} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, marginBottom: SPACING.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
