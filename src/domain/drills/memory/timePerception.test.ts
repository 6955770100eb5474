import { perfectParticipant } from '@test/participants/participants';
import {
  simulateRun,
  startSimulation,
  type SimulationOptions,
} from '@test/participants/simulation';
import * as fc from 'fast-check';

import { timePerceptionTask } from './timePerception';

const TARGETS_MS: [number[], number[]][] = [
  [
    [1, 2, 3],
    [2000, 3000, 4000, 5000, 6000],
  ],
  [
    [4, 5],
    [2000, 3250, 4500, 5750, 7000],
  ],
  [
    [6, 7],
    [3000, 4000, 5000, 6000, 7000],
  ],
  [
    [8, 9, 10],
    [3000, 4250, 5500, 6750, 8000],
  ],
];

/** Starts a run whose first target is 3,000 ms. */
function startRound(options: SimulationOptions = {}) {
  for (let seed = 1; ; seed += 1) {
    const simulation = startSimulation('time-perception', { ...options, seed });
    const { run, clock, getState } = simulation;
    clock.advance(3000);
    if (getState().targetMs !== 3000) continue;
    function tapAfter(...delaysMs: number[]) {
      for (const delayMs of delaysMs) {
        clock.advance(delayMs);
        run.submitResponse('tap', clock.getMonotonicMs());
      }
    }
    return { ...simulation, tapAfter };
  }
}

test.each(TARGETS_MS)('at levels %p every five trials use the targets %p', (levels, expected) => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      for (const level of levels) {
        const { trials } = simulateRun('time-perception', perfectParticipant, { seed, level });
        const targetsMs = trials.map((trial) => Number(trial.correctResponse));
        for (const index of [0, 5, 10]) {
          expect(targetsMs.slice(index, index + 5).sort((left, right) => left - right)).toEqual(
            expected,
          );
        }
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a trial stores the target and the produced duration', () => {
  const { tapAfter, finishRun } = startRound();
  tapAfter(800, 3120.4);
  expect(finishRun()).toEqual([
    {
      stimulus: 'target:3000',
      correctResponse: '3000',
      response: '3120',
      correct: true,
      rtMs: null,
    },
  ]);
});

test.each([
  [1, 2400, true],
  [1, 2399, false],
  [1, 3600, true],
  [1, 3601, false],
  [10, 3090, true],
  [10, 3091, false],
])(
  'at level %i a production of %i ms for 3,000 ms has correct = %p',
  (level, producedMs, correct) => {
    const { tapAfter, finishRun } = startRound({ level });
    tapAfter(800, producedMs);
    expect(finishRun()).toMatchObject([{ correct }]);
  },
);

test.each([
  ['ready', 10_000, []],
  ['timing', 6000, [800]],
  ['feedback', 2000, [800, 3000]],
])('the %s phase times out after %i ms', (phase, timeoutMs, delaysMs) => {
  const { tapAfter, clock, getState } = startRound();
  tapAfter(...delaysMs);
  clock.advance(timeoutMs - 1);
  expect(getState().phase).toBe(phase);
  clock.advance(1);
  expect(getState().phase).not.toBe(phase);
});

test('a timeout is an incorrect trial without a response', () => {
  const { clock, finishRun } = startRound();
  clock.advance(10_000);
  expect(finishRun()).toMatchObject([{ response: null, correct: false }]);
});

test('a double tap neither stops the timing nor starts the next round', () => {
  const { tapAfter, clock, getState, finishRun } = startRound();
  tapAfter(800, 250, 2750, 250);
  clock.advance(2000);
  expect(getState().phase).toBe('ready');
  expect(finishRun()).toMatchObject([{ response: '3000' }]);
});

test('the countdown is hidden only between the start and the stop', () => {
  const { tapAfter, run } = startRound();
  const hiddenFlags = [[], [800], [100], [2900]].map((delaysMs) => {
    tapAfter(...delaysMs);
    return run.getSnapshot().isCountdownHidden;
  });
  expect(hiddenFlags).toEqual([false, true, true, false]);
});

test('the round after a pause repeats the dropped target', () => {
  const { tapAfter, run, clock, getState } = startRound();
  tapAfter(800);
  run.pause();
  run.start();
  clock.advance(3000);
  expect(getState()).toMatchObject({ phase: 'ready', targetMs: 3000 });
});

test.each([
  ['early', [800, 2000]],
  ['late', [800, 4000]],
  ['notStarted', []],
  ['notStopped', [800]],
])('practice explains %s', (expected, delaysMs) => {
  const { tapAfter, run, clock } = startRound({ plannedSec: null });
  tapAfter(...delaysMs);
  clock.advance(10_000);
  expect(run.getSnapshot().errorKind).toBe(expected);
});

test.each([
  [0.375, ['3000', '6000']],
  [0.5, ['4000', null]],
  [null, []],
])('computeMetric returns %p for productions %p of 4,000 ms', (expected, responses) => {
  const rounds = responses.map((response) => [
    { stimulus: 'target:4000', correctResponse: '4000', response, correct: false, rtMs: null },
  ]);
  expect(timePerceptionTask.computeMetric(rounds, { level: 1, activeMs: 180_000 })).toBe(expected);
});
