import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { RadioRow } from '@/components/RadioRow';
import { LANGUAGES } from '@/domain/records';
import { useData } from '@/state/AppProvider';

export function LanguageCard() {
  const { t } = useTranslation();
  const selectedLanguage = useData((state) => state.settings.language);
  const updateSettings = useData((state) => state.updateSettings);
  return (
    <Card isList role="radiogroup" aria-label={t('common.language')}>
      {LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          testID={`language-${language}`}
          title={t(`common.languages.${language}`)}
          isSelected={language === selectedLanguage}
          onPress={() => updateSettings({ language })}
        />
      ))}
    </Card>
  );
}
