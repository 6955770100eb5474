import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useData } from '@/state/AppProvider';

/** Shown instead of the app while the stored data is unreadable. */
export function RecoveryScreen() {
  const { t } = useTranslation();
  const loadData = useData((state) => state.loadData);
  return (
    <Screen
      testID="recovery-screen"
      isCentered
      footer={<Button testID="retry-load-button" label={t('common.retry')} onPress={loadData} />}
    >
      <RipplePicture icon="file-tray-outline" tone="caution" />
      <AppText role="heading" variant="heading" isCentered>
        {t('backup.recovery.title')}
      </AppText>
      <AppText tone="neutral" isCentered>
        {t('backup.recovery.body')}
      </AppText>
    </Screen>
  );
}
