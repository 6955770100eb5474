import { useTranslation } from 'react-i18next';

import { RipplePicture } from '@/components/artwork/RipplePicture';
import { EmptyState } from '@/components/EmptyState';
import { navigateHome } from '@/components/navigation';
import { Screen } from '@/components/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="not-found-screen" isCentered>
      <EmptyState
        picture={<RipplePicture icon="compass-outline" />}
        message={t('common.notFound.body')}
        actionLabel={t('common.notFound.action')}
        onAction={navigateHome}
      />
    </Screen>
  );
}
