import { createInformedParticipant, perfectParticipant } from '@test/participants/participants';
import {
  simulateRun,
  startSimulation,
  type SimulationOptions,
} from '@test/participants/simulation';
import * as fc from 'fast-check';

import { createRange, repeatItem } from '../../arrays';
import { rhythmTask } from './rhythm';

const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const BEAT_NUMBERS = createRange(25).map((index) => index + 1);

/** Starts a run whose first round has a period of 600 ms, so that beat 0 is at 3,000 ms. */
function startRound(options: SimulationOptions = {}) {
  for (let seed = 1; ; seed += 1) {
    const simulation = startSimulation('rhythm', { ...options, seed });
    simulation.clock.advance(3000);
    if (simulation.getState().periodMs === 600) return simulation;
  }
}

/** Taps at each of `beats`, which may be fractional, and returns the round's trials. */
function playRound(beats: number[], options: SimulationOptions = {}) {
  const { run, clock, getState, advanceUntil, finishRun } = startRound(options);
  for (const beat of beats) {
    clock.advance(3000 + Math.round(beat * 600) - run.getActiveMs());
    run.submitResponse('tap', clock.getMonotonicMs());
  }
  advanceUntil(() => getState().phase === 'feedback');
  return { errorKind: run.getSnapshot().errorKind, trials: finishRun() };
}

function countCorrect({ trials }: ReturnType<typeof playRound>): number {
  return trials.filter((trial) => trial.correct).length;
}

function recordClickTimes(level: number): number[] {
  const { run, getState, advanceUntil } = startRound({ level });
  const clickTimesMs: number[] = [];
  run.addCueListener(() => clickTimesMs.push(run.getActiveMs()));
  advanceUntil(() => getState().phase === 'feedback');
  return clickTimesMs;
}

test('every three rounds use each period once, with 24 trials a round', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      for (const level of LEVELS) {
        const { rounds } = simulateRun('rhythm', perfectParticipant, { seed, level });
        const periods = rounds.map((trials) => trials[0]!.correctResponse);
        expect(periods.slice(0, 3).sort()).toEqual(['500', '600', '750']);
        expect(periods.slice(3, 6).sort()).toEqual(['500', '600', '750']);
        expect(new Set(rounds.map((trials) => trials.length))).toEqual(new Set([24]));
      }
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('each level clicks for 4 count-in beats and its paced beats', () => {
  expect(LEVELS.map((level) => recordClickTimes(level).length)).toEqual([
    29, 27, 25, 24, 22, 20, 18, 17, 15, 13,
  ]);
});

test('a late timer does not shift the following beats', () => {
  const { run, clock } = startRound();
  const clickTimesMs: number[] = [];
  run.addCueListener(() => clickTimesMs.push(run.getActiveMs()));
  clock.block(1280);
  clock.advance(1720);
  expect(clickTimesMs).toEqual([1280, 1800, 2400, 3000]);
});

test('an idle level 10 round ends one period after beat 25', () => {
  const { run, getState, advanceUntil } = startRound({ level: 10 });
  const phaseStarts = createRange(5).map(() => {
    const previousPhase = getState().phase;
    advanceUntil(() => getState().phase !== previousPhase);
    return `${getState().phase} ${run.getActiveMs()}`;
  });
  expect(phaseStarts).toEqual([
    'countIn 1200',
    'paced 3600',
    'unpaced 8400',
    'feedback 18600',
    'leadIn 22100',
  ]);
});

test('a trial stores the period and the interval, and a missing interval is a miss', () => {
  expect(playRound([1, 2.05]).trials.slice(0, 2)).toEqual([
    { stimulus: 'paced:600', correctResponse: '600', response: '630', correct: true, rtMs: null },
    { stimulus: 'paced:600', correctResponse: '600', response: null, correct: false, rtMs: null },
  ]);
});

test.each([
  [1, 510, true],
  [1, 509, false],
  [1, 690, true],
  [1, 691, false],
  [10, 621, true],
  [10, 622, false],
])(
  'at level %i an interval of %i ms for a 600 ms period has correct = %p',
  (level, intervalMs, correct) => {
    expect(playRound([1, 1 + intervalMs / 600], { level }).trials[0]!.correct).toBe(correct);
  },
);

test.each([
  [200, 24],
  [201, 0],
])('even taps %i ms after each paced beat have %i correct intervals', (delayMs, expected) => {
  expect(countCorrect(playRound(BEAT_NUMBERS.map((beat) => beat + delayMs / 600)))).toBe(expected);
});

test('even taps between the beats are correct in the 16 unpaced beats of level 10', () => {
  const { trials } = playRound(
    BEAT_NUMBERS.map((beat) => beat + 0.4),
    { level: 10 },
  );
  expect(trials.map(({ stimulus, correct }) => `${stimulus} ${correct}`)).toEqual([
    ...repeatItem('paced:600 false', 8),
    ...repeatItem('unpaced:600 true', 16),
  ]);
});

test.each([
  ['taps during the count-in', [-3, -2, -1, 0.2, ...BEAT_NUMBERS]],
  ['double taps', BEAT_NUMBERS.flatMap((beat) => [beat, beat + 0.3])],
  ['taps after the 25th', [...BEAT_NUMBERS, 25.6]],
])('%s are ignored', (_name, beats) => {
  expect(playRound(beats).trials.map((trial) => trial.response)).toEqual(repeatItem('600', 24));
});

test('a constant 100 ms added to every tap changes no trial', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 25, maxLength: 25 }),
      (errorsMs) => {
        for (const level of LEVELS) {
          const [baseline, delayed] = [0, 100].map((latencyMs) => {
            const participant = createInformedParticipant(({ response, atMs }, { run }) => {
              const tapIndex = run.getSnapshot().drillState.tapTimesMs.length;
              return { response, atMs: atMs! + errorsMs[tapIndex]! + latencyMs };
            });
            return simulateRun('rhythm', participant, { level });
          });
          expect(delayed).toEqual(baseline);
        }
      },
    ),
    { seed: 1, numRuns: 5 },
  );
});

test.each([
  [null, BEAT_NUMBERS],
  ['missing', []],
  ['short', BEAT_NUMBERS.map((beat) => beat * 0.8)],
  ['long', createRange(20).map((index) => 1 + index * 1.25)],
  ['offBeat', BEAT_NUMBERS.map((beat) => beat + 0.4)],
])('practice ends a round with its most frequent error, %p', (expected, beats) => {
  expect(playRound(beats, { plannedSec: null }).errorKind).toBe(expected);
});

test.each([
  [45, [1, 2.05, 2.95]],
  [null, []],
])('computeMetric returns %p, leaving out missing intervals', (expected, beats) => {
  const rounds = [playRound(beats).trials];
  expect(rhythmTask.computeMetric(rounds, { level: 1, activeMs: 180_000 })).toBe(expected);
});
