import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { createRandomGenerator } from '@/domain/random';
import { DrillRun } from '@/domain/run/drillRun';
import type { DrillTask } from '@/domain/run/task';
import { useRuntime } from '@/state/AppProvider';
import { createSessionRecorder } from '@/state/sessionRecorder';

import type { RunPlan } from './runRoute';

/** Creates the engine of one run, and connects it to the frame clock, storage and lifecycle. */
export function useDrillRun(plan: RunPlan, task: DrillTask<unknown>) {
  const { services, dataStore } = useRuntime();
  const { clock, device, lifecycle } = services;

  const [run] = useState(() => {
    const { drill, level, variant, sound, isPractice } = plan;
    const plannedSec = plan.durationMin * 60;
    const sessionPlan = { drillId: drill.id, plannedSec, level, sound };
    const { saveSession } = dataStore.getState();
    return new DrillRun({
      task,
      level,
      variant,
      clock,
      plannedSec: isPractice ? null : plannedSec,
      randomGenerator: createRandomGenerator(device.createRandomSeed()),
      onCheckpoint: isPractice
        ? undefined
        : createSessionRecorder(services, saveSession, task, sessionPlan),
    });
  });
  const snapshot = useSyncExternalStore(run.subscribe, run.getSnapshot);

  // The first frame after the stimulus is committed is its onset.
  useLayoutEffect(() => {
    if (snapshot.isOnsetPending) return clock.requestFrame(() => run.markOnset());
  }, [clock, run, snapshot.isOnsetPending]);

  useEffect(() => {
    const removeListener = lifecycle.addListener('interruption', () => run.pause());
    return () => {
      removeListener();
      run.pause();
    };
  }, [lifecycle, run]);

  const isLive = ['countdown', 'running', 'explaining'].includes(snapshot.status);
  useEffect(() => (isLive ? device.acquireWakeLock() : undefined), [device, isLive]);

  return { run, snapshot, isLive };
}
