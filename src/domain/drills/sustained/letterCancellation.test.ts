import { startSimulation } from '@test/participants/simulation';
import { assertAtEveryLevel, createPhaseDriver } from '@test/participants/phaseDriver';

import { createRange } from '../../arrays';
import type { ScoredTrial } from '../../records';
import { classifyGlyph } from './glyphPage';
import { letterCancellationTask, type LetterCancellationState } from './letterCancellation';

function startPage(options = {}) {
  const drill = createPhaseDriver<LetterCancellationState>(
    startSimulation('letter-cancellation', options),
  );
  drill.advanceToPhase('search');
  const { glyphs, target } = drill.getState();
  const listIndexes = (hasSameLetter: boolean, hasSameDots: boolean) =>
    createRange(glyphs.length).filter(
      (index) =>
        (glyphs[index]!.letter === target.letter) === hasSameLetter &&
        (glyphs[index]!.dotCount === target.dotCount) === hasSameDots,
    );
  const indexes = {
    target: listIndexes(true, true),
    sameLetter: listIndexes(true, false),
    sameDots: listIndexes(false, true),
    neither: listIndexes(false, false),
  };
  return { ...drill, indexes };
}

test.each([
  ['d', 2, 'target'],
  ['d', 3, 'same-letter'],
  ['b', 2, 'same-dots'],
  ['q', 1, 'neither'],
] as const)('classifyGlyph returns for %s%i against d2: %s', (letter, dotCount, expected) => {
  expect(classifyGlyph({ letter, dotCount }, { letter: 'd', dotCount: 2 })).toBe(expected);
});

describe('letter cancellation pages', () => {
  test('have 12 targets and 10 distractors of each condition', () => {
    assertAtEveryLevel((options) => {
      const counts = Object.values(startPage(options).indexes).map((indexes) => indexes.length);
      expect(counts).toEqual([12, 10, 10, 10]);
    });
  });

  test('keep the target through the next page and a pause', () => {
    assertAtEveryLevel((options) => {
      const drill = startPage(options);
      const { target } = drill.getState();
      drill.advanceToPhase('feedback');
      drill.advanceToPhase('search');
      drill.run.pause();
      drill.run.start();
      drill.clock.advance(3100);
      expect(drill.getState().target).toEqual(target);
    });
  });

  test.each([
    [1, 'search', 40_000],
    [10, 'search', 10_000],
    [1, 'feedback', 1500],
  ] as const)('at level %i time out of %s after %i ms', (level, phase, expectedMs) => {
    expect(startPage({ level }).measurePhaseMs(phase)).toBe(expectedMs);
  });

  test('end at the twelfth hit', () => {
    const drill = startPage();
    drill.indexes.target.forEach((index) => drill.submitAfter(500, index));
    expect(drill.getState().phase).toBe('feedback');
  });
});

describe('letter cancellation marks', () => {
  test('store a hit, a false alarm and 11 misses, timed from the previous mark', () => {
    const drill = startPage();
    drill.submitAfter(800, drill.indexes.target[0]!);
    drill.submitAfter(650, drill.indexes.neither[0]!);
    drill.advanceToPhase('feedback');
    const target = {
      stimulus: expect.stringMatching(/^target:[bdpq][123]$/),
      correctResponse: 'mark',
    };
    const distractor = { stimulus: expect.stringMatching(/^neither:/), correctResponse: 'none' };
    expect(drill.finishRun()).toEqual([
      { ...target, response: 'mark', correct: true, rtMs: 800 },
      { ...distractor, response: 'mark', correct: false, rtMs: 650 },
      ...createRange(11).map(() => ({ ...target, response: null, correct: false, rtMs: null })),
    ]);
  });

  test.each(['target', 'neither'] as const)(
    'score a double tap on a %s glyph once',
    (condition) => {
      const drill = startPage();
      drill.submitAfter(800, drill.indexes[condition][0]!);
      drill.submitAfter(120, drill.indexes[condition][0]!);
      expect(drill.getState().trials).toHaveLength(1);
    },
  );

  test.each([0, 40, 100])('store the same rtMs at a latency of %i ms', (latencyMs) => {
    const drill = startPage({ level: 10 });
    drill.submitAfter(600, drill.indexes.target[0]!, latencyMs);
    // This touch precedes the timeout by 10 ms.
    drill.submitAfter(9390 - latencyMs, drill.indexes.target[1]!, latencyMs);
    drill.advanceToPhase('feedback');
    expect(drill.finishRun().flatMap((trial) => trial.rtMs ?? [])).toEqual([600, 9390]);
  });

  test.each([
    ['sameLetter', 'wrongDots'],
    ['sameDots', 'wrongLetter'],
    ['neither', 'wrongLetter'],
  ] as const)('explain a %s glyph in practice as %s', (condition, expectedKind) => {
    const drill = startPage({ plannedSec: null });
    drill.submitAfter(800, drill.indexes[condition][0]!);
    expect(drill.run.getSnapshot().errorKind).toBe(expectedKind);
  });

  test('explain an unmarked target in practice as a miss', () => {
    const drill = startPage({ plannedSec: null });
    drill.advanceToPhase('feedback');
    expect(drill.run.getSnapshot().errorKind).toBe('miss');
  });
});

describe('letterCancellationTask.computeMetric', () => {
  const hit = { correctResponse: 'mark', correct: true } as ScoredTrial;
  const miss = { correctResponse: 'mark', correct: false } as ScoredTrial;
  const falseAlarm = { correctResponse: 'none', correct: false } as ScoredTrial;
  const context = { level: 1, activeMs: 30_000 };

  test('returns 4 for 3 hits, a false alarm and a miss in 30 s', () => {
    const rounds = [[hit, hit, falseAlarm, hit, miss]];
    expect(letterCancellationTask.computeMetric(rounds, context)).toBe(4);
  });

  test('returns 0 for more false alarms than hits', () => {
    expect(letterCancellationTask.computeMetric([[hit, falseAlarm, falseAlarm]], context)).toBe(0);
  });
});
