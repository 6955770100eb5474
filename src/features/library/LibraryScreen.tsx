import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { BackHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/components/theme';
import { ARTICLES } from '@/content/articles';
import { PILLARS, type Pillar } from '@/domain/drill';

import { ArticleCard } from './ArticleCard';

type PillarFilter = Pillar | 'all';

export function LibraryScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<PillarFilter>('all');
  const shownPillars = filter === 'all' ? PILLARS : [filter];
  return (
    <Screen testID="library-screen" header={<BackHeader title={t('settings.library')} />}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filter}
        contentContainerStyle={styles.filterContent}
      >
        <ChipGroup<PillarFilter>
          testIdPrefix="pillar-filter"
          label={t('library.filter')}
          options={[
            { value: 'all', label: t('library.all') },
            ...PILLARS.map((pillar) => ({ value: pillar, label: t(`drills.pillars.${pillar}`) })),
          ]}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </ScrollView>
      {shownPillars.map((pillar) => (
        <Fragment key={pillar}>
          <SectionLabel title={t(`drills.pillars.${pillar}`)} tone={pillar} />
          {ARTICLES.filter((article) => article.pillar === pillar).map((article) => (
            <ArticleCard key={article.id} article={article} />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll to the edges of the screen.
  filter: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  filterContent: { paddingHorizontal: SPACING.lg },
});
