import { startSimulation } from '@test/participants/simulation';
import { assertAtEveryLevel, createPhaseDriver } from '@test/participants/phaseDriver';

import { createRange } from '../../arrays';
import type { ScoredTrial } from '../../records';
import { vigilanceTask, type VigilanceState } from './vigilance';

function startInPhase(phase: VigilanceState['phase'], options = {}) {
  const drill = createPhaseDriver<VigilanceState>(startSimulation('vigilance', options));
  drill.advanceToPhase(phase);
  return drill;
}

describe('vigilance rounds', () => {
  test('wait from 1 s to the maximum foreperiod of their level', () => {
    const maxForeperiodsMs = [4000, 4444, 4889, 5333, 5778, 6222, 6667, 7111, 7556, 8000];
    assertAtEveryLevel((options) => {
      const foreperiodMs = startInPhase('foreperiod', options).measurePhaseMs('foreperiod');
      expect(foreperiodMs).toBeGreaterThanOrEqual(1000);
      expect(foreperiodMs).toBeLessThanOrEqual(maxForeperiodsMs[options.level - 1]!);
    });
  });

  test.each([
    ['signal', 3000],
    ['feedback', 1000],
  ] as const)('time out of %s after %i ms', (phase, expectedMs) => {
    expect(startInPhase('foreperiod').measurePhaseMs(phase)).toBe(expectedMs);
  });

  test('keep the last 12 reaction times', () => {
    const drill = startInPhase('signal');
    for (const index of createRange(13)) {
      drill.advanceToPhase('signal');
      drill.submitAfter(300 + index, 'tap');
    }
    expect(drill.getState().recentRtsMs).toEqual([
      301, 302, 303, 304, 305, 306, 307, 308, 309, 310, 311, 312,
    ]);
  });
});

describe('vigilance responses', () => {
  test.each([
    [1, 99, false],
    [1, 100, true],
    [1, 700, true],
    [1, 701, false],
    [1, 2999, false],
    [10, 320, true],
    [10, 321, false],
  ])('at level %i store a tap after %i ms with correct = %s', (level, rtMs, correct) => {
    const drill = startInPhase('signal', { level });
    const stimulus = `signal:${drill.getState().foreperiodMs}`;
    drill.submitAfter(rtMs, 'tap');
    expect(drill.finishRun()).toEqual([
      { stimulus, correctResponse: 'tap', response: 'tap', correct, rtMs },
    ]);
  });

  test('store a tap in the foreperiod as incorrect, without rtMs', () => {
    const drill = startInPhase('foreperiod');
    const stimulus = `foreperiod:${drill.getState().foreperiodMs}`;
    drill.submitAfter(500, 'tap');
    expect(drill.finishRun()).toEqual([
      { stimulus, correctResponse: 'none', response: 'tap', correct: false, rtMs: null },
    ]);
  });

  test('restart the foreperiod after the feedback on a false start', () => {
    const drill = startInPhase('foreperiod');
    drill.submitAfter(500, 'tap');
    drill.clock.advance(1000);
    expect(drill.getState().phase).toBe('foreperiod');
  });

  test('store an omission as incorrect, without a response', () => {
    expect(startInPhase('feedback').finishRun()).toMatchObject([
      { correctResponse: 'tap', response: null, correct: false, rtMs: null },
    ]);
  });

  test('score a double tap once', () => {
    const drill = startInPhase('signal');
    drill.submitAfter(300, 'tap');
    drill.submitAfter(150, 'tap');
    expect(drill.finishRun()).toHaveLength(1);
  });

  test.each([
    [300, 40, true],
    [690, 100, true],
    [2990, 100, false],
  ])('store rtMs %i at a latency of %i ms', (rtMs, latencyMs, correct) => {
    const drill = startInPhase('signal');
    drill.submitAfter(rtMs, 'tap', latencyMs);
    expect(drill.finishRun()).toMatchObject([{ response: 'tap', correct, rtMs }]);
  });

  test('store a false start that is delivered after the signal was due', () => {
    const drill = startInPhase('foreperiod');
    drill.submitAfter(drill.getState().foreperiodMs - 10, 'tap', 100);
    expect(drill.finishRun()).toMatchObject([{ correctResponse: 'none', rtMs: null }]);
  });

  test.each([
    [50, 'anticipation'],
    [900, 'slow'],
    [3000, 'timeout'],
  ])('explain a tap after %i ms in practice as %s', (delayMs, expectedKind) => {
    const drill = startInPhase('signal', { plannedSec: null });
    drill.submitAfter(delayMs, 'tap');
    expect(drill.run.getSnapshot().errorKind).toBe(expectedKind);
  });
});

describe('vigilanceTask.computeMetric', () => {
  const createTap = (rtMs: number | null) => ({ response: 'tap', rtMs }) as ScoredTrial;
  const omission = { response: null, rtMs: null } as ScoredTrial;
  const computeMetric = (trials: ScoredTrial[]) =>
    vigilanceTask.computeMetric(
      trials.map((trial) => [trial]),
      { level: 1, activeMs: 180_000 },
    );
  const TEN_TAPS = [1200, 210, 290, 220, 280, 230, 270, 240, 260, 250].map(createTap);

  test('returns the 9th fastest of 10 times', () => {
    expect(computeMetric(TEN_TAPS)).toBe(290);
  });

  test('returns the 10th fastest of 11 times', () => {
    expect(computeMetric([...TEN_TAPS, createTap(900)])).toBe(900);
  });

  test('counts an omission as 3,000 ms', () => {
    expect(computeMetric([createTap(250), omission])).toBe(3000);
  });

  test('returns null when every trial is a false start', () => {
    expect(computeMetric([createTap(null), createTap(99)])).toBeNull();
  });
});
