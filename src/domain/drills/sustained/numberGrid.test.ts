import { startSimulation } from '@test/participants/simulation';
import { assertAtEveryLevel, createPhaseDriver } from '@test/participants/phaseDriver';

import { createRange } from '../../arrays';
import type { ScoredTrial } from '../../records';
import { numberGridTask, type NumberGridState } from './numberGrid';

function startSearch(options = {}) {
  const drill = createPhaseDriver<NumberGridState>(startSimulation('number-grid', options));
  drill.advanceToPhase('search');
  return drill;
}

const listNumbers = (count: number) => createRange(count).map((index) => index + 1);

describe('number grid rounds', () => {
  test('hold each number of their level exactly once', () => {
    assertAtEveryLevel((options) => {
      const cellCount = [16, 16, 16, 25, 25, 25, 25, 36, 36, 36][options.level - 1]!;
      const { numbers } = startSearch(options).getState();
      expect([...numbers].sort((first, second) => first - second)).toEqual(listNumbers(cellCount));
    });
  });

  test.each([
    [1, 'search', 5000],
    [10, 'search', 2000],
    [1, 'correction', 800],
    [1, 'feedback', 1500],
  ] as const)('at level %i time out of %s after %i ms', (level, phase, expectedMs) => {
    expect(startSearch({ level }).measurePhaseMs(phase)).toBe(expectedMs);
  });

  test('restart the timeout at each correct tap', () => {
    const drill = startSearch();
    drill.submitAfter(4000, 1);
    expect(drill.measurePhaseMs('search')).toBe(5000);
  });

  test('are scored after the last number', () => {
    const drill = startSearch();
    listNumbers(16).forEach((number) => drill.submitAfter(500, number));
    expect(drill.finishRun()).toHaveLength(16);
  });

  test('point out a missed last number before they are scored', () => {
    const drill = startSearch();
    [...listNumbers(15), 3].forEach((number) => drill.submitAfter(500, number));
    expect(drill.getState()).toMatchObject({ phase: 'correction', targetNumber: 16 });
  });
});

describe('number grid search', () => {
  test('stores a correct tap, an incorrect tap and a timeout', () => {
    const drill = startSearch();
    drill.submitAfter(900, 1);
    drill.submitAfter(640, 7);
    drill.advanceToPhase('feedback');
    expect(drill.finishRun().slice(0, 3)).toEqual([
      { stimulus: 'number:1/16', correctResponse: '1', response: '1', correct: true, rtMs: 900 },
      { stimulus: 'number:2/16', correctResponse: '2', response: '7', correct: false, rtMs: 640 },
      { stimulus: 'number:3/16', correctResponse: '3', response: null, correct: false, rtMs: null },
    ]);
  });

  test('times the number after a correction from its own onset', () => {
    const drill = startSearch();
    drill.submitAfter(900, 7);
    drill.advanceToPhase('search');
    drill.submitAfter(520, 2);
    expect(drill.getState().trials[1]).toMatchObject({ correct: true, rtMs: 520 });
  });

  test.each([
    ['the correct number', 1],
    ['the following number', 2],
    ['another number', 9],
  ])('scores a double tap on %s once', (_name, number) => {
    const drill = startSearch();
    drill.submitAfter(900, number);
    drill.submitAfter(150, number);
    expect(drill.getState().trials).toHaveLength(1);
  });

  test('ignores a late tap on the number that was pointed out', () => {
    const drill = startSearch();
    drill.advanceToPhase('correction');
    drill.advanceToPhase('search');
    drill.submitAfter(100, 1);
    expect(drill.getState().trials).toHaveLength(1);
  });

  test.each([0, 40, 100])('stores the same rtMs at a latency of %i ms', (latencyMs) => {
    const drill = startSearch();
    drill.submitAfter(600, 1, latencyMs);
    // This touch precedes the timeout by 10 ms.
    drill.submitAfter(4990 - latencyMs, 2, latencyMs);
    expect(drill.getState().trials).toMatchObject([
      { correct: true, rtMs: 600 },
      { correct: true, rtMs: 4990 },
    ]);
  });

  test('explains another number in practice as incorrect', () => {
    const drill = startSearch({ plannedSec: null });
    drill.submitAfter(900, 7);
    expect(drill.run.getSnapshot().errorKind).toBe('incorrect');
  });

  test('explains an omission in practice as a timeout', () => {
    const drill = startSearch({ plannedSec: null });
    drill.advanceToPhase('correction');
    expect(drill.run.getSnapshot().errorKind).toBe('timeout');
  });
});

describe('numberGridTask.computeMetric', () => {
  const computeMetric = (level: number, rtsMs: (number | null)[]) =>
    numberGridTask.computeMetric([rtsMs.map((rtMs) => ({ rtMs }) as ScoredTrial)], {
      level,
      activeMs: 180_000,
    });

  test.each([
    [1, 1.125],
    [4, 0.72],
    [8, 0.5],
  ])('scales a mean of 720 ms at level %i to %d s', (level, expectedSec) => {
    expect(computeMetric(level, [700, 740])).toBe(expectedSec);
  });

  test('counts an omission at level 4 as its timeout of 4 s', () => {
    expect(computeMetric(4, [1000, null])).toBe(2.5);
  });

  test('returns null without a trial', () => {
    expect(computeMetric(1, [])).toBeNull();
  });
});
