import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { navigateBack } from '@/components/navigation';
import { useSoundLoop } from '@/features/sound/useSoundLoop';
import { useServices } from '@/state/AppProvider';

import { DrillStage } from './DrillStage';
import { CountdownPanel, ReadyPanel } from './panels/startPanels';
import { PracticeFinishedPanel } from './panels/practicePanels';
import { PausePanel, QuitPanel, TimeUpPanel } from './panels/stopPanels';
import { SoundCheckPanel } from './panels/SoundCheckPanel';
import { RunFrame } from './RunFrame';
import { RunHeader } from './RunHeader';
import { createRunHref, type RunPlan } from './runRoute';
import { useCuePlayback } from './useCuePlayback';
import { useDrillRun } from './useDrillRun';
import { DRILL_MODULES } from './views';

/** Done lies where the response buttons were, so a last tap must land before Result opens. */
const RESULT_DELAY_MS = 700;

/** Shows the panel or the drill view for the run's status, and navigates when the run ends. */
export function RunController({ plan }: { plan: RunPlan }) {
  const { drill, isPractice } = plan;
  const { task } = DRILL_MODULES[drill.id];
  const { run, snapshot, isLive } = useDrillRun(plan, task);
  const { status, variant, drillState } = snapshot;
  const { clock } = useServices();
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);
  const [hasClipFailed, setHasClipFailed] = useState(false);

  const isAudible = variant !== undefined && variant === drill.audibleVariant;
  const clipIds = useMemo(() => task.listClipIds?.(variant) ?? [], [task, variant]);
  const hasEnded = status === 'completed' || status === 'abandoned';
  const hasUnfinishedSession = !isPractice && drillState !== null && !hasEnded;

  function selectSilentVariant() {
    run.setVariant(drill.variants?.[0]);
  }

  function handleClipError() {
    if (!isAudible) return;
    setHasClipFailed(true);
    selectSilentVariant();
  }

  const requestQuit = useCallback(() => {
    if (!hasUnfinishedSession) return navigateBack();
    run.pause();
    setIsConfirmingQuit(true);
  }, [hasUnfinishedSession, run]);

  function resumeRun() {
    setIsConfirmingQuit(false);
    run.start();
  }

  useSoundLoop(plan.sound, isLive);
  useCuePlayback(run, clipIds, isLive, handleClipError);
  usePreventRemove(hasUnfinishedSession, requestQuit);

  useEffect(() => {
    if (status === 'ready' && !isAudible && !plan.isFirstPlay) run.start();
  }, [isAudible, plan.isFirstPlay, run, status]);

  useEffect(() => {
    if (status === 'abandoned') navigateBack();
    if (status === 'completed' && !isPractice) {
      return clock.startTimer(() => router.replace('/result'), RESULT_DELAY_MS);
    }
  }, [clock, isPractice, status]);

  function renderBody() {
    switch (status) {
      case 'ready':
        if (isAudible) {
          return (
            <SoundCheckPanel
              clipIds={clipIds}
              onConfirm={resumeRun}
              onDecline={selectSilentVariant}
              onClipError={handleClipError}
            />
          );
        }
        return plan.isFirstPlay && <ReadyPanel plan={plan} onReady={resumeRun} />;
      case 'countdown':
        return (
          <CountdownPanel
            plan={plan}
            countdownSec={snapshot.countdownSec}
            hasClipFailed={hasClipFailed}
          />
        );
      case 'running':
      case 'explaining':
        return <DrillStage drillId={drill.id} run={run} snapshot={snapshot} />;
      case 'paused':
        return isConfirmingQuit ? (
          <QuitPanel activeMs={run.getActiveMs()} onResume={resumeRun} onQuit={() => run.quit()} />
        ) : (
          <PausePanel onResume={resumeRun} onQuit={requestQuit} />
        );
      case 'completed': {
        const href = createRunHref(drill.id, { ...plan, variant, isPractice: false });
        return isPractice ? (
          <PracticeFinishedPanel onStart={() => router.replace(href)} />
        ) : (
          <TimeUpPanel />
        );
      }
      case 'abandoned':
        return null;
    }
  }

  const practiceFraction = isPractice ? snapshot.scoredRoundCount / task.practiceRoundCount : 0;
  return (
    <RunFrame
      header={
        <RunHeader
          plan={plan}
          run={run}
          status={status}
          isCountdownHidden={snapshot.isCountdownHidden}
          practiceFraction={practiceFraction}
          onQuit={requestQuit}
        />
      }
    >
      {renderBody()}
    </RunFrame>
  );
}
