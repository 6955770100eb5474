import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { MIN_TOUCH_SIZE, RUN_COLORS } from '@/components/theme';
import type { DrillRun, RunStatus } from '@/domain/run/drillRun';
import { formatClock } from '@/i18n/format';
import { useServices } from '@/state/AppProvider';

import { RunText } from './parts/RunText';
import type { RunPlan } from './runRoute';

/** Re-renders only its caller, once per second of active time. */
function useActiveSec(run: DrillRun<unknown>, isRunning: boolean): number {
  const { clock } = useServices();
  const [activeSec, setActiveSec] = useState(0);
  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function refreshActiveSec() {
      const activeMs = run.getActiveMs();
      setActiveSec(Math.floor(activeMs / 1000));
      if (!isRunning) return;
      cancelTimer = clock.startTimer(refreshActiveSec, Math.ceil(1000 - (activeMs % 1000)));
    }
    refreshActiveSec();
    return () => cancelTimer?.();
  }, [clock, isRunning, run]);
  return activeSec;
}

interface RunHeaderProps {
  plan: RunPlan;
  run: DrillRun<unknown>;
  status: RunStatus;
  isCountdownHidden: boolean;
  practiceFraction: number;
  onQuit: () => void;
}

/** Memoised, so that drawing a stimulus does not render it. */
export const RunHeader = memo(function RunHeader({
  plan,
  run,
  status,
  isCountdownHidden,
  ...props
}: RunHeaderProps) {
  const { t } = useTranslation();
  const activeSec = useActiveSec(run, status === 'running');
  const plannedSec = plan.durationMin * 60;
  const time = formatClock(plannedSec - activeSec);
  const canPause = status === 'running' || status === 'countdown';

  return (
    <>
      <View style={styles.row}>
        {status === 'completed' ? (
          <View style={styles.spacer} />
        ) : (
          <IconButton
            testID="quit-button"
            icon="close"
            label={t('run.quit')}
            onPress={props.onQuit}
            style={styles.button}
          />
        )}
        {plan.isPractice && <RunText variant="subheading">{t('run.practice.title')}</RunText>}
        {!plan.isPractice && !isCountdownHidden && (
          <RunText
            testID="run-clock"
            role="timer"
            aria-label={t('run.timeLeft', { time })}
            variant="subheading"
            isNumeric
          >
            {time}
          </RunText>
        )}
        {canPause ? (
          <IconButton
            testID="pause-button"
            icon="pause"
            label={t('run.pause')}
            onPress={() => run.pause()}
            style={styles.button}
          />
        ) : (
          <View style={styles.spacer} />
        )}
      </View>
      {!isCountdownHidden && (
        <View testID="run-progress">
          <ProgressBar
            tone={plan.drill.pillar}
            fraction={plan.isPractice ? props.practiceFraction : activeSec / plannedSec}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { backgroundColor: RUN_COLORS.surface },
  spacer: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
