import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { createStylesHook, RADIUS, SPACING, useLanguage } from '@/components/theme';
import type { DrillId } from '@/domain/drill';
import { formatDate } from '@/i18n/format';

import { MedalArtwork } from './MedalArtwork';
import type { MedalStatus } from './medalStatus';
import { describeCondition, describeProgress } from './medalText';

const ARTWORK_SIZE = 136;

function StatusPanel({ status }: { status: MedalStatus }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return status.isEarned ? (
    <View testID="sheet-status" style={styles.earnedPanel}>
      <Icon name="checkmark-circle" tone="positive" />
      <AppText variant="bodyStrong" tone="positive" style={styles.earnedText}>
        {t('medals.earnedOn', { date: formatDate(status.earnedDate, language, 'full') })}
      </AppText>
    </View>
  ) : (
    <View style={styles.lockedPanel}>
      <ProgressBar fraction={status.progress.fraction} />
      <AppText testID="sheet-status" tone="neutral" isCentered>
        {describeProgress(t, status.medal, status.progress.value)}
      </AppText>
    </View>
  );
}

interface MedalSheetProps {
  status: MedalStatus;
  isOpen: boolean;
  onClose: () => void;
}

export function MedalSheet({ status, isOpen, onClose }: MedalSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { medal, isEarned } = status;

  function openDrill(drillId: DrillId) {
    onClose();
    router.navigate(`/drill/${drillId}`);
  }

  return (
    <Sheet isOpen={isOpen} title={t(`medals.names.${medal.id}`)} onClose={onClose}>
      <View style={styles.artwork}>
        <MedalArtwork medal={medal} isEarned={isEarned} size={ARTWORK_SIZE} />
      </View>
      <AppText testID="sheet-condition" variant="subheading" isCentered>
        {describeCondition(t, medal, isEarned ? 'met' : 'full')}
      </AppText>
      <StatusPanel status={status} />
      {medal.drillId !== null && (
        <Button
          testID="open-drill-button"
          label={t('medals.openDrill', { drill: t(`drills.names.${medal.drillId}`) })}
          onPress={() => openDrill(medal.drillId)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  artwork: { alignItems: 'center', paddingVertical: SPACING.sm },
  earnedPanel: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tones.positive.tint,
  },
  earnedText: { flexShrink: 1 },
  lockedPanel: { gap: SPACING.md, paddingVertical: SPACING.sm },
}));
