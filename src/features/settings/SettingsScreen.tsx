import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/headers';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { DataSection } from '@/features/backup/DataSection';
import { useServices } from '@/state/AppProvider';

import { FeedbackCard } from './FeedbackCard';
import { GoalSettingCard } from './GoalSettingCard';
import { LanguageCard } from './LanguageCard';
import { RemindersCard } from './RemindersCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen testID="settings-screen" header={<BackHeader title={t('common.settings')} />}>
      <SectionLabel title={t('settings.sections.training')} />
      <GoalSettingCard />
      <RemindersCard />
      <SectionLabel title={t('settings.sections.feedback')} />
      <FeedbackCard />
      <SectionLabel title={t('common.language')} />
      <LanguageCard />
      <SectionLabel title={t('settings.sections.data')} />
      <DataSection />
      <SectionLabel title={t('settings.sections.about')} />
      <Card isList>
        <ListRow
          testID="library-row"
          title={t('settings.library')}
          subtitle={t('settings.librarySubtitle')}
          leading={<IconBadge name="book-outline" size={40} />}
          onPress={() => router.push('/library')}
        />
      </Card>
      <Card accessible>
        <AppText variant="bodyStrong">{t('common.disclaimer.title')}</AppText>
        <AppText tone="neutral">{t('common.disclaimer.body')}</AppText>
      </Card>
      <AppText variant="caption" tone="neutral" isCentered>
        {t('settings.version', { version: device.getAppVersion() })}
      </AppText>
    </Screen>
  );
}
