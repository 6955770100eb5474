import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { getDrill } from '@/content/drills';
import type { DrillId } from '@/domain/drill';

export function NoHistory() {
  const { t } = useTranslation();
  return (
    <Card testID="progress-empty" style={styles.fullHeight}>
      <EmptyState
        picture={<RipplePicture icon="stats-chart" />}
        message={t('progress.playMore.title')}
        actionLabel={t('progress.playMore.browse')}
        onAction={() => router.navigate('/drills')}
      />
      <AppText variant="caption" tone="neutral" isCentered>
        {t('progress.playMore.firstSessions')}
      </AppText>
    </Card>
  );
}

export function TooFewSessions({ drillId, dayCount }: { drillId: DrillId; dayCount: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        picture={<RipplePicture icon="analytics" tone={getDrill(drillId).pillar} />}
        message={t('progress.playMore.title')}
        actionLabel={t('progress.playMore.open', { name: t(`drills.names.${drillId}`) })}
        onAction={() => router.navigate(`/drill/${drillId}`)}
      />
      <AppText variant="caption" tone="neutral" isCentered>
        {t('progress.playMore.oneDrill', { dayCount })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1, justifyContent: 'center' },
});
