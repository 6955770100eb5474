import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DrillTile } from '@/components/artwork/DrillTile';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowContent } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { createStylesHook, RADIUS, SPACING, useLanguage } from '@/components/theme';
import { getDrill } from '@/content/drills';
import { groupItems } from '@/domain/arrays';
import { getSessionDate } from '@/domain/dayLog';
import { isScoredDrill } from '@/domain/drill';
import type { Session } from '@/domain/records';
import { getLocalTime } from '@/domain/timestamp';
import { formatAccuracy, formatCount, formatDate } from '@/i18n/format';

import { formatMinutes } from './labels';

const PAGE_SIZE = 10;

const SessionRow = memo(function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drillId, activeSec, accuracy, level, status } = session;
  const details = [
    getLocalTime(session.startedAt),
    activeSec < 60 ? t('common.seconds', { value: activeSec }) : formatMinutes(t, activeSec / 60),
    ...(isScoredDrill(getDrill(drillId)) ? [t('common.level', { level })] : []),
  ];
  return (
    <View testID="session-row" accessible style={styles.row}>
      <RowContent
        title={t(`drills.names.${drillId}`)}
        subtitle={details.join(' · ')}
        leading={<DrillTile drillId={drillId} size={36} />}
        value={
          status === 'abandoned' ? (
            <View style={styles.badge}>
              <AppText variant="micro" tone="neutral">
                {t('progress.history.abandoned')}
              </AppText>
            </View>
          ) : (
            accuracy !== null && (
              <AppText variant="bodyStrong" isNumeric>
                {formatAccuracy(accuracy)}
              </AppText>
            )
          )
        }
      />
    </View>
  );
});

/** Lists `sessions`, given in start order, newest first and one page at a time. */
export function SessionHistory(props: { sessions: readonly Session[]; dayCount: number }) {
  const { sessions, dayCount } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const sessionsByDate = groupItems(sessions.slice(-shownCount).reverse(), getSessionDate);
  return (
    <>
      <SectionLabel title={t('progress.history.title')} />
      <Card isList testID="session-history">
        {sessions.length === 0 && (
          <AppText tone="neutral" style={styles.row}>
            {t('progress.history.empty', { dayCount })}
          </AppText>
        )}
        {[...sessionsByDate].map(([date, daySessions], index) => (
          <Fragment key={date}>
            {index > 0 && <View style={styles.divider} />}
            <AppText role="heading" variant="captionStrong" tone="neutral" style={styles.date}>
              {formatDate(date, language, 'weekday')}
            </AppText>
            {daySessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </Fragment>
        ))}
      </Card>
      {shownCount < sessions.length && (
        <>
          <Button
            testID="show-more-button"
            emphasis="tinted"
            label={t('progress.history.showMore')}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
          <AppText variant="caption" tone="neutral" isCentered>
            {t('progress.history.shownCount', {
              shownCount,
              totalCount: formatCount(sessions.length),
            })}
          </AppText>
        </>
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  date: { paddingTop: SPACING.sm },
  divider: { height: 1, marginVertical: SPACING.xs, backgroundColor: palette.inset },
  row: { paddingVertical: SPACING.sm },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    backgroundColor: palette.tones.neutral.tint,
  },
}));
