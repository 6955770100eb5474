import { perfectParticipant } from '@test/participants/participants';
import {
  simulateRun,
  startSimulation,
  type SimulationOptions,
} from '@test/participants/simulation';
import * as fc from 'fast-check';

import { pairedAssociatesTask, PATTERN_IDS, type Pair } from './pairedAssociates';

const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** Stops at the onset of the first probe. */
function startProbe(options: SimulationOptions = {}) {
  const simulation = startSimulation('paired-associates', options);
  const { run, clock, getState, advanceUntil } = simulation;
  advanceUntil(() => getState()?.phase === 'probe' && !run.getSnapshot().isOnsetPending);
  function tapBox(box: string, delayMs: number) {
    clock.advance(delayMs);
    run.submitResponse(box, clock.getMonotonicMs());
  }
  return { ...simulation, tapBox, pairs: getState().pairs as [Pair, Pair, Pair] };
}

test('there are 24 distinct pattern ids', () => {
  expect(new Set(PATTERN_IDS).size).toBe(24);
});

test('each level has its counts of distinct patterns, filled boxes and opened boxes', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const states = LEVELS.map((level) => startProbe({ seed, level }).getState());
      for (const key of ['patternId', 'box'] as const) {
        const counts = states.map(
          ({ pairs }) => new Set(pairs.map((pair: Pair) => pair[key])).size,
        );
        expect(counts).toEqual([3, 3, 4, 4, 5, 6, 7, 8, 9, 10]);
      }
      expect(states.map(({ studyOrder }) => new Set(studyOrder).size)).toEqual([
        6, 6, 6, 6, 9, 9, 9, 12, 12, 12,
      ]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('no round reuses a pattern of the previous round', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      for (const level of LEVELS) {
        const { rounds } = simulateRun('paired-associates', perfectParticipant, { seed, level });
        const reusedTrials = rounds.flatMap((trials, index) =>
          trials.filter(({ stimulus }) =>
            rounds[index - 1]?.some((trial) => trial.stimulus === stimulus),
          ),
        );
        expect(rounds.length).toBeGreaterThan(1);
        expect(reusedTrials).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('an idle level 1 round opens each box for 2 s and times each probe out after 8 s', () => {
  const { run, getState, advanceUntil } = startSimulation('paired-associates');
  const phaseStarts = Array.from({ length: 15 }, () => {
    const previousState = getState();
    advanceUntil(() => getState() !== previousState);
    return `${getState().phase} ${run.getActiveMs()}`;
  });
  // A probe's timeout runs from its onset, one 16 ms frame later.
  expect(phaseStarts).toEqual([
    'leadIn 0',
    'study 1000',
    'study 3000',
    'study 5000',
    'study 7000',
    'study 9000',
    'study 11000',
    'probe 13000',
    'reveal 21016',
    'probe 22616',
    'reveal 30632',
    'probe 32232',
    'reveal 40248',
    'feedback 41848',
    'leadIn 43848',
  ]);
});

test('level 10 opens each of its 12 boxes for 1.2 s', () => {
  expect(startProbe({ level: 10 }).run.getActiveMs()).toBe(15_416);
});

test('a round stores a correct answer, a wrong box and a timeout', () => {
  const { pairs, tapBox, getState, advanceUntil, finishRun } = startProbe();
  const [first, second, third] = pairs;
  tapBox(first.box, 900);
  tapBox(third.box, 716 + 1200);
  advanceUntil(() => getState().phase === 'feedback');
  expect(finishRun()).toEqual([
    {
      stimulus: first.patternId,
      correctResponse: first.box,
      response: first.box,
      correct: true,
      rtMs: 900,
    },
    {
      stimulus: second.patternId,
      correctResponse: second.box,
      response: third.box,
      correct: false,
      rtMs: 1200,
    },
    {
      stimulus: third.patternId,
      correctResponse: third.box,
      response: null,
      correct: false,
      rtMs: null,
    },
  ]);
});

test('a double tap does not answer the next probe', () => {
  const { pairs, tapBox, clock, getState } = startProbe();
  tapBox(pairs[0].box, 900);
  tapBox(pairs[0].box, 300);
  clock.advance(1000);
  expect(getState()).toMatchObject({ phase: 'probe', trials: [{ correct: true }] });
});

test('a tap while the boxes open is ignored', () => {
  const { run, clock, getState, advanceUntil } = startSimulation('paired-associates');
  advanceUntil(() => getState()?.phase === 'study');
  run.submitResponse('0', clock.getMonotonicMs());
  expect(getState()).toMatchObject({ phase: 'study', trials: [] });
});

test('practice explains a wrong box at once', () => {
  const { pairs, tapBox, run } = startProbe({ plannedSec: null });
  tapBox(pairs[1].box, 900);
  expect(run.getSnapshot().errorKind).toBe('incorrect');
});

test.each([
  [
    2,
    [
      [true, false, false],
      [true, false, true],
    ],
  ],
  [null, []],
])('computeMetric returns %p as the most correct answers in a round', (expected, outcomes) => {
  const rounds = outcomes.map((round) =>
    round.map((correct) => ({
      stimulus: 'fan',
      correctResponse: '0',
      response: '0',
      correct,
      rtMs: 900,
    })),
  );
  expect(pairedAssociatesTask.computeMetric(rounds, { level: 1, activeMs: 180_000 })).toBe(
    expected,
  );
});
