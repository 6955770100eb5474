import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING, useLanguage } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import type { MedalId } from '@/content/medals';
import { formatDate } from '@/i18n/format';

import { MedalArtwork } from './MedalArtwork';
import type { MedalStatus } from './medalStatus';
import { describeCondition, describeProgress } from './medalText';

const ARTWORK_SIZE = 72;

interface MedalTileProps {
  status: MedalStatus;
  /** Puts the text beside the artwork, for a tile that has a row to itself. */
  isWide: boolean;
  onSelect: (medalId: MedalId) => void;
}

export const MedalTile = memo(function MedalTile({ status, isWide, onSelect }: MedalTileProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { medal } = status;
  const name = t(`medals.names.${medal.id}`);
  const caption = status.isEarned
    ? formatDate(status.earnedDate, language, 'full')
    : describeCondition(t, medal, 'short');
  const label = status.isEarned
    ? t('medals.earnedLabel', { name, date: caption })
    : t('medals.lockedLabel', {
        name,
        condition: describeCondition(t, medal, 'full'),
        progress: describeProgress(t, medal, status.progress.value),
      });

  return (
    <Touchable
      testID={`medal-${medal.id}`}
      aria-label={label}
      onPress={() => onSelect(medal.id)}
      style={styles.tile}
    >
      <Card style={isWide ? styles.wideCard : styles.card}>
        <MedalArtwork medal={medal} isEarned={status.isEarned} size={ARTWORK_SIZE} />
        <View style={isWide ? styles.wideDetails : styles.details}>
          <View style={styles.text}>
            <AppText variant={isWide ? 'bodyStrong' : 'captionStrong'} isCentered={!isWide}>
              {name}
            </AppText>
            <AppText variant="caption" tone="neutral" isCentered={!isWide}>
              {caption}
            </AppText>
          </View>
          {!status.isEarned && (
            <View style={!isWide && styles.bar}>
              <ProgressBar fraction={status.progress.fraction} tone="neutral" />
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  details: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'space-between', gap: SPACING.sm },
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wideDetails: { flex: 1, gap: SPACING.sm },
  text: { gap: 2 },
  bar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
