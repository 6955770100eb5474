import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ArticleThumbnail } from '@/components/artwork/articlePictures';
import { Card } from '@/components/Card';
import { SPACING, useLanguage } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import type { Article } from '@/content/articles';
import { computeReadingMin } from '@/content/articles/readingTime';

const MIN_TEXT_WIDTH = 160;

/** The text moves below the picture when it is too large to fit beside it. */
export const ArticleCard = memo(function ArticleCard({ article }: { article: Article }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      testID={`article-card-${article.id}`}
      role="link"
      onPress={() => router.navigate(`/library/${article.id}`)}
    >
      <Card style={styles.card}>
        <ArticleThumbnail article={article} />
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{article.title[language]}</AppText>
          <AppText variant="caption" tone="neutral">
            {article.summary[language]}
          </AppText>
          <AppText variant="captionStrong" tone={article.pillar}>
            {t('library.readingTime', { minutes: computeReadingMin(article, language) })}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', padding: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
