import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextLink } from '@/components/TextLink';
import { SPACING } from '@/components/theme';
import {
  countMissingSessions,
  MIN_TREND_SESSION_COUNT,
  TREND_DAY_COUNT,
  type Trend,
} from '@/domain/trend';

import { TREND_STYLES } from './trendStyles';

const METHOD_TOPICS = ['climb', 'comparison', 'chance', 'scope'] as const;

export function TrendCard({ trend }: { trend: Trend }) {
  const { t } = useTranslation();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const { status, sessionCount } = trend;
  const { icon, tone } = TREND_STYLES[status];
  const methodTitle = t('progress.trend.method.title');
  return (
    <View>
      <Notice
        testID="trend-card"
        tone={tone}
        icon={icon}
        title={t(`progress.trend.${status}.title`, { count: countMissingSessions(trend) })}
        body={t(`progress.trend.${status}.body`, {
          sessionCount,
          minSessionCount: MIN_TREND_SESSION_COUNT,
          dayCount: TREND_DAY_COUNT,
        })}
      >
        <TextLink
          testID="trend-method-button"
          tone={tone}
          label={methodTitle}
          onPress={() => setIsMethodOpen(true)}
        />
      </Notice>
      <Sheet isOpen={isMethodOpen} title={methodTitle} onClose={() => setIsMethodOpen(false)}>
        {METHOD_TOPICS.map((topic) => (
          <View key={topic} accessible style={styles.topic}>
            <AppText variant="bodyStrong">{t(`progress.trend.method.${topic}.title`)}</AppText>
            <AppText tone="neutral">
              {t(`progress.trend.method.${topic}.body`, { dayCount: TREND_DAY_COUNT })}
            </AppText>
          </View>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.xs },
});
