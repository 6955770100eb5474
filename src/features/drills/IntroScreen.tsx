import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/headers';
import { Icon } from '@/components/Icon';
import { LabeledSlider } from '@/components/LabeledSlider';
import { ListRow } from '@/components/ListRow';
import { RadioRow } from '@/components/RadioRow';
import { Screen } from '@/components/Screen';
import { SPACING, useLanguage } from '@/components/theme';
import { findArticle } from '@/content/articles';
import { findDrill } from '@/content/drills';
import { isScoredDrill, type Drill } from '@/domain/drill';
import { getLastChoices } from '@/domain/runChoices';
import { createRunHref } from '@/features/run/runRoute';
import { WorkedExample } from '@/features/run/WorkedExample';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { SoundPicker } from '@/features/sound/SoundPicker';
import { useRuntime } from '@/state/AppProvider';

import { LevelSummary } from './LevelSummary';
import { RulesCard } from './RulesCard';

function ArticleLinks({ drill }: { drill: Drill }) {
  const language = useLanguage();
  const articles = drill.articleIds.flatMap((articleId) => findArticle(articleId) ?? []);
  return (
    <Card isList>
      {articles.map(({ id, title }) => (
        <ListRow
          key={id}
          testID={`article-link-${id}`}
          role="link"
          title={title[language]}
          leading={<Icon name="book-outline" tone="brand" />}
          onPress={() => router.push(`/library/${id}`)}
        />
      ))}
    </Card>
  );
}

function Intro({ drill }: { drill: Drill }) {
  const { t } = useTranslation();
  const { dataStore } = useRuntime();
  const [choices, setChoices] = useState(() => {
    const { history, settings } = dataStore.getState();
    return { ...getLastChoices(drill, history), sound: settings.defaultSound };
  });

  return (
    <Screen
      testID="intro-screen"
      header={
        <BackHeader
          title={t(`drills.names.${drill.id}`)}
          label={t(`drills.pillars.${drill.pillar}`)}
          labelTone={drill.pillar}
        />
      }
      footer={
        <View style={styles.actions}>
          <Button
            testID="practice-button"
            emphasis="tinted"
            label={t('drills.intro.practice')}
            onPress={() =>
              router.navigate(createRunHref(drill.id, { ...choices, isPractice: true }))
            }
          />
          <Button
            testID="start-button"
            label={t('drills.intro.start')}
            onPress={() => router.navigate(createRunHref(drill.id, choices))}
            style={styles.startButton}
          />
        </View>
      }
    >
      <WorkedExample drillId={drill.id} />
      <RulesCard drill={drill} />
      <Card style={styles.options}>
        {isScoredDrill(drill) && <LevelSummary drill={drill} />}
        <LabeledSlider
          testID="duration-slider"
          label={t('drills.intro.duration')}
          formatValue={(value) => t('common.minutes', { value })}
          value={choices.durationMin}
          minimumValue={drill.minMin}
          maximumValue={drill.maxMin}
          step={1}
          onCommit={(durationMin) => setChoices({ ...choices, durationMin })}
        />
        <SoundPicker
          title={t('common.sound')}
          sound={choices.sound}
          onSelect={(sound) => setChoices({ ...choices, sound })}
        />
      </Card>
      {drill.variants && (
        <Card isList role="radiogroup" aria-label={t('drills.intro.variant')}>
          {drill.variants.map((variant) => (
            <RadioRow
              key={variant}
              testID={`variant-${variant}`}
              title={t(`drills.variants.${variant}.name`)}
              subtitle={t(`drills.variants.${variant}.description`)}
              isSelected={variant === choices.variant}
              onPress={() => setChoices({ ...choices, variant })}
            />
          ))}
        </Card>
      )}
      <ArticleLinks drill={drill} />
    </Screen>
  );
}

export function IntroScreen() {
  const drill = findDrill(useLocalSearchParams<{ id: string }>().id);
  return drill ? <Intro key={drill.id} drill={drill} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  startButton: { flex: 1 },
  options: { gap: 0, paddingBottom: SPACING.sm },
});
