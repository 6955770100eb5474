import { useTranslation } from 'react-i18next';

import { useData } from '@/state/AppProvider';

import { Notice } from './Notice';
import { TextLink } from './TextLink';

export function SaveFailureNotice() {
  const { t } = useTranslation();
  const hasSaveFailed = useData((state) => state.hasSaveFailed);
  const flushChanges = useData((state) => state.flushChanges);
  if (!hasSaveFailed) return null;
  return (
    <Notice
      role="alert"
      tone="caution"
      icon="warning-outline"
      title={t('common.saveFailure.title')}
      body={t('common.saveFailure.body')}
    >
      <TextLink
        testID="retry-save-button"
        tone="caution"
        label={t('common.retry')}
        onPress={flushChanges}
      />
    </Notice>
  );
}
