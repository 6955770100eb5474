import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { LANGUAGES } from '@/domain/records';
import { useData } from '@/state/AppProvider';

export function LanguageChips() {
  const { t } = useTranslation();
  const selectedLanguage = useData((state) => state.settings.language);
  const updateSettings = useData((state) => state.updateSettings);
  return (
    <ChipGroup
      label={t('common.language')}
      testIdPrefix="language"
      options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      selectedValue={selectedLanguage}
      onSelect={(language) => updateSettings({ language })}
    />
  );
}
