import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { TabHeader } from '@/components/headers';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { TextLink } from '@/components/TextLink';
import { useLanguage } from '@/components/theme';
import { DRILLS } from '@/content/drills';
import { isScoredDrill, type Drill } from '@/domain/drill';
import { getCurrentLevel } from '@/domain/history';
import { getLastChoices } from '@/domain/runChoices';
import { suggestDrills } from '@/domain/suggestions';
import { DrillRow } from '@/features/drills/DrillRow';
import { formatDate } from '@/i18n/format';
import { useTime } from '@/state/AppProvider';
import { useFocusedData } from '@/state/useFocusedData';

import { CoachingCard } from './CoachingCard';
import { GoalHero } from './GoalHero';

export function HomeScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTime((state) => state.today);
  const slot = useTime((state) => state.slot);
  const history = useFocusedData((state) => state.history);

  function describeSuggestion(drill: Drill): string {
    const duration = t('common.minutes', { value: getLastChoices(drill, history).durationMin });
    const level = t('common.level', { level: getCurrentLevel(history, drill.id) });
    return isScoredDrill(drill) ? `${duration} · ${level}` : duration;
  }

  return (
    <Screen
      testID="home-screen"
      isTab
      header={
        <TabHeader
          title={t(`home.greetings.${slot}`)}
          caption={formatDate(today, language, 'weekday')}
        />
      }
    >
      <GoalHero />
      {history.sessions.length === 0 && (
        <Notice tone="brand" icon="footsteps-outline" body={t('home.empty')}>
          <TextLink label={t('home.emptyAction')} onPress={() => router.navigate('/drills')} />
        </Notice>
      )}
      <CoachingCard />
      <SectionLabel title={t('home.suggested')} />
      <Card isList testID="suggestions">
        {suggestDrills(DRILLS, history, slot).map((drill) => (
          <DrillRow
            key={drill.id}
            drillId={drill.id}
            subtitle={describeSuggestion(drill)}
            testIdPrefix="suggestion"
          />
        ))}
      </Card>
    </Screen>
  );
}
