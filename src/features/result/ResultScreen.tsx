import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { navigateHome } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { getDrill } from '@/content/drills';
import { compareSession, isLimitedByErrors } from '@/domain/comparison';
import type { Session, Trial } from '@/domain/records';
import { NewMedals } from '@/features/medals/NewMedals';
import { DRILL_MODULES } from '@/features/run/views';
import { useData, useHaptics } from '@/state/AppProvider';

import { GoalCard } from './GoalCard';
import { ScoreSummary } from './ScoreSummary';
import { SessionFigures } from './SessionFigures';

function Result({ session, trials }: { session: Session; trials: readonly Trial[] }) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const drill = getDrill(session.drillId);
  const comparison = compareSession(
    useData((state) => state.history),
    session,
  );
  const cost = DRILL_MODULES[drill.id].task.computeCost?.(trials);

  useEffect(() => playHaptic('success'), [playHaptic]);

  return (
    <Screen
      testID="result-screen"
      footer={<Button testID="done-button" label={t('common.done')} onPress={navigateHome} />}
    >
      <ScoreSummary drill={drill} session={session} accuracyChange={comparison.accuracyChange} />
      <SessionFigures drill={drill} session={session} comparison={comparison} />
      <NewMedals sessionId={session.id} />
      <GoalCard />
      {isLimitedByErrors(session, trials) && (
        <Notice tone="brand" icon="bulb-outline" body={t('result.slowDown')} />
      )}
      {cost && (
        <Notice
          testID="result-cost"
          tone="neutral"
          icon="swap-horizontal"
          body={t(`result.costs.${cost.kind}`, { value: cost.valueMs })}
        />
      )}
    </Screen>
  );
}

export function ResultScreen() {
  const result = useData((state) => state.latestResult);
  return result ? <Result {...result} /> : <Redirect href="/" />;
}
