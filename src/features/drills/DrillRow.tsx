import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DrillTile } from '@/components/artwork/DrillTile';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { createStylesHook, RADIUS, SPACING } from '@/components/theme';
import { useCompactLayout } from '@/components/useCompactLayout';
import type { DrillId } from '@/domain/drill';
import { createRunHref } from '@/features/run/runRoute';

interface DrillRowProps {
  drillId: DrillId;
  subtitle: string;
  /** The last score; null for a drill never completed; omitted where no score is shown. */
  score?: string | null;
  /** The testIDs are `${testIdPrefix}-row-${drillId}` and `${testIdPrefix}-play-${drillId}`. */
  testIdPrefix: string;
}

/** The row opens Drill Intro, and its play button starts the drill with the last choices. */
export const DrillRow = memo(function DrillRow({
  drillId,
  subtitle,
  score,
  testIdPrefix,
}: DrillRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const name = t(`drills.names.${drillId}`);
  const scoreLabel = score ? t('drills.lastScore', { score }) : t('drills.neverPlayed');
  return (
    <View style={styles.row}>
      <ListRow
        testID={`${testIdPrefix}-row-${drillId}`}
        aria-label={score === undefined ? undefined : `${name}, ${subtitle}, ${scoreLabel}`}
        title={name}
        subtitle={isCompact && score ? `${subtitle} · ${score}` : subtitle}
        leading={<DrillTile drillId={drillId} />}
        trailing={
          score !== undefined &&
          !isCompact && (
            <AppText
              variant="bodyStrong"
              tone={score ? undefined : 'neutral'}
              maxFontSizeMultiplier={1.3}
            >
              {score ?? '—'}
            </AppText>
          )
        }
        onPress={() => router.navigate(`/drill/${drillId}`)}
        style={styles.details}
      />
      <IconButton
        testID={`${testIdPrefix}-play-${drillId}`}
        icon="play"
        tone="brand"
        label={t('drills.start', { name })}
        onPress={() => router.navigate(createRunHref(drillId))}
        style={styles.playButton}
      />
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, paddingVertical: 6 },
  // The padding centres the play triangle optically.
  playButton: {
    borderRadius: RADIUS.full,
    backgroundColor: palette.tones.brand.tint,
    paddingLeft: 2,
  },
}));
