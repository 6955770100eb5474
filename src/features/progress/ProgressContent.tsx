import { Fragment, memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { getDrill } from '@/content/drills';
import { isScoredDrill, type Drill, type DrillId } from '@/domain/drill';
import { getCompletedSessions, getCurrentLevel, type History } from '@/domain/history';
import { summarizeProgress, type ProgressQuery, type ProgressSummary } from '@/domain/progress';
import { MIN_SERIES_POINT_COUNT } from '@/domain/series';
import { computeLongestStreak } from '@/domain/streak';
import { computeTrend } from '@/domain/trend';

import { MinutesChart } from './charts/MinutesChart';
import { SessionCharts } from './charts/SessionCharts';
import { DrillTrends } from './DrillTrends';
import { GoalDaysCard } from './GoalDaysCard';
import { TooFewSessions } from './placeholders';
import { SessionHistory } from './SessionHistory';
import { Totals } from './Totals';
import { TrendCard } from './TrendCard';

interface ProgressContentProps {
  history: History;
  query: ProgressQuery;
  onSelectDrill: (drillId: DrillId) => void;
}

type SectionProps = ProgressContentProps & { summary: ProgressSummary };

function AllDrillsSection({ history, query, summary, onSelectDrill }: SectionProps) {
  const { t } = useTranslation();
  return (
    <>
      {summary.completedSessions.length < MIN_SERIES_POINT_COUNT && (
        <Notice
          tone="brand"
          icon="analytics-outline"
          title={t('progress.playMore.title')}
          body={t('progress.playMore.allDrills')}
        />
      )}
      <Totals summary={summary} />
      <MinutesChart summary={summary} hasGoal />
      <GoalDaysCard summary={summary} bestStreak={computeLongestStreak(history.dayLogs)} />
      <DrillTrends history={history} today={query.today} onSelect={onSelectDrill} />
    </>
  );
}

function DrillSection({ drill, history, query, summary }: SectionProps & { drill: Drill }) {
  const isScored = isScoredDrill(drill);
  const hasCharts = isScored && summary.completedSessions.length >= MIN_SERIES_POINT_COUNT;
  return (
    <>
      {hasCharts && (
        <>
          <TrendCard trend={computeTrend(getCompletedSessions(history, drill.id), query.today)} />
          <SessionCharts
            drill={drill}
            sessions={summary.completedSessions}
            nextLevel={getCurrentLevel(history, drill.id)}
          />
        </>
      )}
      {isScored && !hasCharts && <TooFewSessions drillId={drill.id} dayCount={query.dayCount} />}
      {(!isScored || summary.totalMinutes > 0) && (
        <>
          <Totals summary={summary} />
          <MinutesChart summary={summary} />
        </>
      )}
    </>
  );
}

/** Memoised, so that a change of focus or an opening sheet does not redraw the charts. */
export const ProgressContent = memo(function ProgressContent(props: ProgressContentProps) {
  const { history, query } = props;
  const summary = useMemo(() => summarizeProgress(history, query), [history, query]);
  // The key resets the selected points and the history's page count when the range changes.
  return (
    <Fragment key={`${query.today}:${query.dayCount}`}>
      {query.drillId ? (
        <DrillSection {...props} summary={summary} drill={getDrill(query.drillId)} />
      ) : (
        <AllDrillsSection {...props} summary={summary} />
      )}
      <SessionHistory sessions={summary.endedSessions} dayCount={query.dayCount} />
    </Fragment>
  );
});
