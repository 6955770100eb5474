import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ArticleHeaderPicture } from '@/components/artwork/articlePictures';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING, useLanguage } from '@/components/theme';
import { findArticle, type Article } from '@/content/articles';
import { computeReadingMin } from '@/content/articles/readingTime';
import { DRILLS } from '@/content/drills';
import { DrillRow } from '@/features/drills/DrillRow';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';

import { ArticleBody } from './ArticleBody';

function RelatedDrills({ article }: { article: Article }) {
  const { t } = useTranslation();
  return (
    <Card isList>
      {DRILLS.filter((drill) => drill.articleIds.includes(article.id)).map((drill) => (
        <DrillRow
          key={drill.id}
          drillId={drill.id}
          subtitle={t('common.minuteRange', { min: drill.minMin, max: drill.maxMin })}
          testIdPrefix="related"
        />
      ))}
    </Card>
  );
}

function ArticlePage({ article }: { article: Article }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen testID="article-screen" header={<BackHeader title={t('settings.library')} />}>
      <ArticleHeaderPicture article={article} />
      <View style={styles.article}>
        <View style={styles.titleBlock}>
          <AppText variant="label" tone={article.pillar}>
            {t(`drills.pillars.${article.pillar}`)}
          </AppText>
          <AppText testID="article-title" role="heading" variant="title">
            {article.title[language]}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {t('library.readingTime', { minutes: computeReadingMin(article, language) })}
          </AppText>
        </View>
        <ArticleBody markdown={article.body[language]} />
      </View>
      <SectionLabel title={t('library.relatedDrills')} />
      <RelatedDrills article={article} />
      <SectionLabel title={t('library.sources')} />
      <Card>
        {article.sources.map((source) => (
          <AppText key={source} variant="caption" tone="neutral" selectable>
            {source}
          </AppText>
        ))}
      </Card>
    </Screen>
  );
}

export function ArticleScreen() {
  const article = findArticle(useLocalSearchParams<{ id: string }>().id);
  return article ? <ArticlePage key={article.id} article={article} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  titleBlock: { gap: SPACING.xs },
});
