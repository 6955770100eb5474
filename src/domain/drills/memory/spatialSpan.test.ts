import { perfectParticipant } from '@test/participants/participants';
import { simulateRun, startSimulation } from '@test/participants/simulation';
import * as fc from 'fast-check';

import { BLOCKS, spatialSpanTask } from './spatialSpan';

const LENGTHS = [
  [3, 4],
  [4, 4],
  [4, 5],
  [5, 5],
  [5, 6],
  [6, 6],
  [6, 7],
  [7, 7],
  [7, 8],
  [8, 9],
];

/** Starts a level 1 run, whose first sequence has 3 blocks, and stops at the recall onset. */
function startRecall(
  drillId: 'spatial-span' | 'reverse-spatial-span' = 'spatial-span',
  plannedSec: number | null = 180,
) {
  const simulation = startSimulation(drillId, { plannedSec });
  const { run, clock, getState, advanceUntil } = simulation;
  advanceUntil(() => getState()?.phase === 'recall' && !run.getSnapshot().isOnsetPending);
  function tapBlocks(blocks: string[], delayMs = 400) {
    for (const block of blocks) {
      clock.advance(delayMs);
      run.submitResponse(block, clock.getMonotonicMs());
    }
  }
  return { ...simulation, tapBlocks, sequence: getState().sequence as [string, string, string] };
}

function createRound(...outcomes: boolean[]) {
  return outcomes.map((correct) => ({
    stimulus: '',
    correctResponse: '0',
    response: '0',
    correct,
    rtMs: 400,
  }));
}

test('each level alternates its lengths, and no sequence repeats a block', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      LENGTHS.forEach((lengths, index) => {
        const { rounds } = simulateRun('spatial-span', perfectParticipant, {
          seed,
          level: index + 1,
        });
        const blockCounts = rounds.map(
          (trials) => new Set(trials.map((trial) => trial.correctResponse)).size,
        );
        expect(rounds.slice(0, 4).map((trials) => trials.length)).toEqual([...lengths, ...lengths]);
        expect(blockCounts).toEqual(rounds.map((trials) => trials.length));
      });
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('an idle round has a 1 s lead-in, one block a second, a 5 s recall and 3 s of feedback', () => {
  const { run, getState, advanceUntil } = startSimulation('spatial-span');
  const phaseStarts = Array.from({ length: 9 }, () => {
    const previousState = getState();
    advanceUntil(() => getState() !== previousState);
    return `${getState().phase} ${run.getActiveMs()}`;
  });
  // The recall timeout runs from its onset, one 16 ms frame later.
  expect(phaseStarts).toEqual([
    'leadIn 0',
    'stimulus 1000',
    'gap 1700',
    'stimulus 2000',
    'gap 2700',
    'stimulus 3000',
    'recall 3700',
    'feedback 8716',
    'leadIn 11716',
  ]);
});

test('a trial stores the sequence, the position and the time since the previous tap', () => {
  const { sequence, tapBlocks, finishRun } = startRecall();
  const [first, second, third] = sequence;
  tapBlocks([first], 900);
  tapBlocks([third, second], 350.4);
  const prefix = `${first}-${second}-${third}`;
  expect(finishRun()).toEqual([
    { stimulus: `${prefix}:0`, correctResponse: first, response: first, correct: true, rtMs: 900 },
    {
      stimulus: `${prefix}:1`,
      correctResponse: second,
      response: third,
      correct: false,
      rtMs: 350,
    },
    {
      stimulus: `${prefix}:2`,
      correctResponse: third,
      response: second,
      correct: false,
      rtMs: 350,
    },
  ]);
});

test('the reverse span scores the reversed sequence as correct', () => {
  const { sequence, tapBlocks, finishRun } = startRecall('reverse-spatial-span');
  tapBlocks([sequence[2], sequence[1], sequence[0]]);
  expect(finishRun().map((trial) => trial.correct)).toEqual([true, true, true]);
});

test('reverse span practice explains a forward answer as notReversed', () => {
  const { sequence, tapBlocks, run } = startRecall('reverse-spatial-span', null);
  tapBlocks(sequence);
  expect(run.getSnapshot().errorKind).toBe('notReversed');
});

test('practice explains a wrong block only after the whole sequence', () => {
  const { sequence, tapBlocks, run } = startRecall('spatial-span', null);
  tapBlocks([BLOCKS.find((block) => !sequence.includes(block))!, sequence[1]]);
  expect(run.getSnapshot().errorKind).toBeNull();
  tapBlocks([sequence[2]]);
  expect(run.getSnapshot().errorKind).toBe('incorrect');
});

test('a double tap on each block scores it once', () => {
  const { sequence, tapBlocks, finishRun } = startRecall();
  tapBlocks(sequence.flatMap((block) => [block, block]));
  expect(finishRun().map((trial) => trial.correct)).toEqual([true, true, true]);
});

test('a tap during the presentation is ignored', () => {
  const { run, clock, getState, advanceUntil } = startSimulation('spatial-span');
  advanceUntil(() => getState()?.phase === 'stimulus');
  run.submitResponse(getState().sequence[0], clock.getMonotonicMs());
  expect(getState().trials).toEqual([]);
});

test('5 s after the latest tap the remaining positions fail', () => {
  const { sequence, tapBlocks, clock, getState, finishRun } = startRecall();
  tapBlocks([sequence[0]], 4000);
  clock.advance(4999);
  expect(getState().phase).toBe('recall');
  clock.advance(1);
  expect(finishRun()).toMatchObject([
    { correct: true, rtMs: 4000 },
    { correct: false, response: null, rtMs: null },
    { correct: false, response: null, rtMs: null },
  ]);
});

test('the round after a pause has the length of the dropped round', () => {
  const { run, clock, getState } = startRecall();
  run.pause();
  run.start();
  clock.advance(3000);
  expect(getState()).toMatchObject({ phase: 'leadIn', sequence: { length: 3 } });
});

test.each([
  [3, [createRound(true, true, true), createRound(true, true, true, false)]],
  [0, [createRound(true, false, true)]],
  [null, []],
])('computeMetric returns %p as the longest correct sequence', (expected, rounds) => {
  expect(spatialSpanTask.computeMetric(rounds, { level: 1, activeMs: 180_000 })).toBe(expected);
});
