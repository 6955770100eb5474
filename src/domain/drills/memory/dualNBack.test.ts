import { idleParticipant, perfectParticipant } from '@test/participants/participants';
import { simulateRun, startSimulation } from '@test/participants/simulation';
import * as fc from 'fast-check';

import { createRange } from '../../arrays';
import { createRandomGenerator } from '../../random';
import { isTarget } from './dualNBack';
import { createNBackSequences, type NBackSequences } from './nBackSequence';

function listMatchIndexes(sequence: readonly number[], lag: number): number[] {
  return createRange(sequence.length).filter(
    (index) => lag > 0 && sequence[index] === sequence[index - lag],
  );
}

function countLures(sequence: readonly number[], n: number): number {
  const nearIndexes = new Set([
    ...listMatchIndexes(sequence, n - 1),
    ...listMatchIndexes(sequence, n + 1),
  ]);
  return [...nearIndexes].filter((index) => !listMatchIndexes(sequence, n).includes(index)).length;
}

describe.each(createRange(10).map((index) => index + 1))('a block at n = %i', (n) => {
  function assertBlocks(assertion: (sequences: NBackSequences) => void) {
    fc.assert(
      fc.property(fc.nat(), (seed) =>
        assertion(createNBackSequences(createRandomGenerator(seed), n)),
      ),
      { seed: n },
    );
  }

  test('has 20 + n steps', () => {
    assertBlocks(({ position, letter }) =>
      expect([position.length, letter.length]).toEqual([20 + n, 20 + n]),
    );
  });

  test('has 6 targets per channel, 2 of them shared', () => {
    assertBlocks(({ position, letter }) => {
      const positionTargets = listMatchIndexes(position, n);
      const letterTargets = listMatchIndexes(letter, n);
      const sharedTargets = positionTargets.filter((index) => letterTargets.includes(index));
      expect([positionTargets.length, letterTargets.length, sharedTargets.length]).toEqual([
        6, 6, 2,
      ]);
    });
  });

  test(`has ${n === 1 ? 0 : 2} lures per channel`, () => {
    assertBlocks(({ position, letter }) => {
      expect([countLures(position, n), countLures(letter, n)]).toEqual(n === 1 ? [0, 0] : [2, 2]);
    });
  });

  test('gives a perfect participant 12 hits', () => {
    expect(simulateRun('dual-n-back', perfectParticipant, { level: n }).rounds[0]).toHaveLength(12);
  });
});

/** Advances to the onset of the first step that satisfies `isMatch`. */
function startAtStep(isMatch: (state: any) => boolean) {
  const simulation = startSimulation('dual-n-back');
  const { run, getState, advanceUntil } = simulation;
  advanceUntil(
    () =>
      getState()?.phase === 'stimulus' && !run.getSnapshot().isOnsetPending && isMatch(getState()),
  );
  const listResponses = () => getState().trials.filter((trial: any) => trial.response !== null);
  return { ...simulation, listResponses, onsetMs: simulation.clock.getMonotonicMs() };
}

test('an idle participant scores 0, because correct rejections are unscored', () => {
  expect(simulateRun('dual-n-back', idleParticipant).accuracy).toBe(0);
});

test('a press in the first n steps is unscored', () => {
  const { run, onsetMs, listResponses } = startAtStep(() => true);
  run.submitResponse('position', onsetMs);
  expect(listResponses()).toEqual([]);
});

test('a press without a target is one false alarm, however often it is repeated', () => {
  const { run, clock, onsetMs, listResponses } = startAtStep(
    (state) => state.stepIndex > 0 && !isTarget(state, 'letter'),
  );
  clock.advance(900);
  run.submitResponse('letter', onsetMs + 700);
  run.submitResponse('letter', onsetMs + 850);
  expect(listResponses()).toMatchObject([{ correct: false, correctResponse: 'none', rtMs: 700 }]);
});

test('a press delivered after the next onset belongs to the step of its timestamp', () => {
  const { run, clock, onsetMs, listResponses } = startAtStep((state) =>
    isTarget(state, 'position'),
  );
  clock.advance(3050);
  run.submitResponse('position', onsetMs + 2950);
  expect(listResponses()).toMatchObject([{ correct: true, rtMs: 2950 }]);
});

test('a late press leaves the onset of the following step unchanged', () => {
  const { run, clock, onsetMs, listResponses } = startAtStep((state) =>
    isTarget(state, 'position'),
  );
  clock.advance(3050);
  run.submitResponse('position', onsetMs + 2950);
  clock.advance(550);
  run.submitResponse('letter', onsetMs + 3600);
  expect(listResponses()[1].rtMs).toBe(600);
});

test('the onsets of steps 0 and 20 are exactly 60 s apart', () => {
  expect(
    startAtStep((state) => state.stepIndex === 20).onsetMs - startAtStep(() => true).onsetMs,
  ).toBe(60_000);
});

test('the metric is n', () => {
  expect(simulateRun('dual-n-back', perfectParticipant, { level: 3 }).metricValue).toBe(3);
});
