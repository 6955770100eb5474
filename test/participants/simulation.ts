import { getDrill } from '@/content/drills';
import type { DrillId } from '@/domain/drill';
import { createRandomGenerator, type RandomGenerator } from '@/domain/random';
import { DrillRun, type RunOptions, type RunProgress } from '@/domain/run/drillRun';
import { computeAccuracy } from '@/domain/scoring';

import { FakeClock } from '../fakes/clock';
import type { DrillSolver } from './solver';
import { SOLVERS } from './solvers';

export interface Simulation {
  run: DrillRun<any>;
  clock: FakeClock;
  solver: DrillSolver;
  generator: RandomGenerator;
}

/** Installs the subscriptions and timers with which it responds. */
export type Participant = (simulation: Simulation) => void;

export interface SimulationOptions extends Partial<
  Pick<RunOptions<any>, 'level' | 'variant' | 'plannedSec' | 'onCheckpoint'>
> {
  seed?: number;
  clock?: FakeClock;
}

/** Starts the real engine on a fake clock, with a view that draws each stimulus one frame later. */
export function startSimulation(drillId: DrillId, options: SimulationOptions = {}) {
  const { minMin, variants } = getDrill(drillId);
  const { seed = 1, clock = new FakeClock(), onCheckpoint, ...runOptions } = options;
  const solver = SOLVERS[drillId];
  const checkpoints: RunProgress[] = [];
  const run = new DrillRun({
    task: solver.task,
    level: 1,
    variant: variants?.[0],
    plannedSec: minMin * 60,
    ...runOptions,
    clock,
    randomGenerator: createRandomGenerator(seed),
    onCheckpoint(progress) {
      checkpoints.push(progress);
      onCheckpoint?.(progress);
    },
  });

  let cancelFrame: (() => void) | undefined;
  run.subscribe(() => {
    cancelFrame?.();
    cancelFrame = run.getSnapshot().isOnsetPending
      ? clock.requestFrame(() => run.markOnset())
      : undefined;
  });
  run.start();

  return {
    run,
    clock,
    solver,
    checkpoints,
    generator: createRandomGenerator(-seed),
    getState: (): any => run.getSnapshot().drillState,
    /** Runs timers until `isDone`; throws if none is left before that. */
    advanceUntil(isDone: () => boolean) {
      while (!isDone()) {
        if (!clock.runNextTimer(Infinity))
          throw new Error('no timer is left and the condition is unmet');
      }
    },
    /** Quits a run that has not ended, and returns its trials. */
    finishRun() {
      run.quit();
      return checkpoints.at(-1)!.rounds.flat();
    },
  };
}

/** Lets `participant` play a whole run. */
export function simulateRun(
  drillId: DrillId,
  participant: Participant,
  options: SimulationOptions = {},
) {
  const simulation = startSimulation(drillId, options);
  const { run, solver, checkpoints } = simulation;
  participant(simulation);
  simulation.advanceUntil(() => run.getSnapshot().status === 'completed');
  const { rounds, activeMs } = checkpoints.at(-1)!;
  const trials = rounds.flat();
  const metricValue = solver.task.computeMetric(rounds, { level: options.level ?? 1, activeMs });
  return { rounds, trials, activeMs, metricValue, accuracy: computeAccuracy(trials) };
}
