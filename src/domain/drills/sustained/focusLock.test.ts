import { startSimulation } from '@test/participants/simulation';
import { assertAtEveryLevel, createPhaseDriver } from '@test/participants/phaseDriver';

import { createRange } from '../../arrays';
import type { ScoredTrial } from '../../records';
import type { DiscPath } from './discMotion';
import { focusLockTask, type FocusLockState } from './focusLock';

const TOLERANCE = 1e-9;

function startInPhase(phase: FocusLockState['phase'], options = {}) {
  const drill = createPhaseDriver<FocusLockState>(startSimulation('focus-lock', options));
  drill.advanceToPhase(phase);
  const { targetIndexes, points } = drill.getState();
  const distractorIndexes = createRange(points.length).filter(
    (index) => !targetIndexes.includes(index),
  );
  return { ...drill, targetIndexes, distractorIndexes };
}

function interpolatePoint({ timesMs, xs, ys }: DiscPath, timeMs: number) {
  const end = Math.max(
    1,
    timesMs.findIndex((keyframeMs) => keyframeMs >= timeMs),
  );
  const fraction = (timeMs - timesMs[end - 1]!) / (timesMs[end]! - timesMs[end - 1]!);
  const interpolate = (values: number[]) =>
    values[end - 1]! + (values[end]! - values[end - 1]!) * fraction;
  return { x: interpolate(xs), y: interpolate(ys) };
}

/** Between two keyframes the offset of a pair is a segment; this is its distance from the origin. */
function computeMinDistance(first: DiscPath, second: DiscPath): number {
  const timesMs = [...new Set([...first.timesMs, ...second.timesMs])].sort((a, b) => a - b);
  const offsets = timesMs.map((timeMs) => {
    const [a, b] = [interpolatePoint(first, timeMs), interpolatePoint(second, timeMs)];
    return { x: a.x - b.x, y: a.y - b.y };
  });
  const distances = offsets.slice(1).map((end, index) => {
    const start = offsets[index]!;
    const [x, y] = [end.x - start.x, end.y - start.y];
    const nearestFraction = -(start.x * x + start.y * y) / (x * x + y * y) || 0;
    const fraction = Math.min(1, Math.max(0, nearestFraction));
    return Math.hypot(start.x + x * fraction, start.y + y * fraction);
  });
  return Math.min(...distances);
}

describe('focus lock rounds', () => {
  test('have the exact disc and target counts of their level', () => {
    assertAtEveryLevel((options) => {
      const { targetIndexes, distractorIndexes } = startInPhase('marking', options);
      expect(new Set(targetIndexes).size).toBe([3, 3, 3, 4, 4, 4, 4, 5, 5, 5][options.level - 1]);
      expect(distractorIndexes).toHaveLength([5, 5, 6, 5, 5, 6, 6, 5, 6, 6][options.level - 1]!);
    });
  });

  test('keep all centres 0.155 widths apart at every time, between keyframes too', () => {
    assertAtEveryLevel((options) => {
      const { paths } = startInPhase('tracking', options).getState();
      const distances = paths.flatMap((path, index) =>
        paths.slice(0, index).map((other) => computeMinDistance(path, other)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(0.155 - TOLERANCE);
    });
  });

  test('keep every disc inside the 1 × 1.3 field', () => {
    assertAtEveryLevel((options) => {
      const { paths } = startInPhase('tracking', options).getState();
      const edgeDistances = paths.flatMap(({ xs, ys }) => [
        ...xs.flatMap((x) => [x, 1 - x]),
        ...ys.flatMap((y) => [y, 1.3 - y]),
      ]);
      expect(Math.min(...edgeDistances)).toBeGreaterThan(0.155 / 2);
    });
  });

  test.each([
    [1, 0.15],
    [10, 0.55],
  ])('move at level %i at %d widths a second', (level, expectedSpeed) => {
    const { timesMs, xs, ys } = startInPhase('tracking', { level }).getState().paths[0]!;
    const distance = Math.hypot(xs[1]! - xs[0]!, ys[1]! - ys[0]!);
    expect((distance / timesMs[1]!) * 1000).toBeCloseTo(expectedSpeed, 6);
  });

  test('offer the discs for selection where their paths ended', () => {
    const drill = startInPhase('tracking');
    const endPoints = drill.getState().paths.map(({ xs, ys }) => ({ x: xs.at(-1), y: ys.at(-1) }));
    drill.advanceToPhase('selection');
    expect(drill.getState().points).toEqual(endPoints);
  });

  test.each([
    ['marking', 2000],
    ['tracking', 6000],
    ['selection', 8000],
    ['feedback', 1800],
  ] as const)('time out of %s after %i ms', (phase, expectedMs) => {
    expect(startInPhase('marking').measurePhaseMs(phase)).toBe(expectedMs);
  });
});

describe('focus lock selection', () => {
  test('stores a target, a distractor and an omission, timed from the previous selection', () => {
    const drill = startInPhase('selection');
    drill.submitAfter(700, drill.targetIndexes[0]!);
    drill.submitAfter(450.4, drill.distractorIndexes[0]!);
    drill.advanceToPhase('feedback');
    const common = { stimulus: 'targets:3/8', correctResponse: 'target' };
    expect(drill.finishRun()).toEqual([
      { ...common, response: 'target', correct: true, rtMs: 700 },
      { ...common, response: 'distractor', correct: false, rtMs: 450 },
      { ...common, response: null, correct: false, rtMs: null },
    ]);
  });

  test('ends after as many selections as there were targets', () => {
    const drill = startInPhase('selection');
    drill.distractorIndexes.slice(0, 4).forEach((index) => drill.submitAfter(300, index));
    expect(drill.finishRun()).toHaveLength(3);
  });

  test('ignores a second tap on a selected disc', () => {
    const drill = startInPhase('selection');
    drill.submitAfter(500, drill.targetIndexes[0]!);
    drill.submitAfter(80, drill.targetIndexes[0]!);
    expect(drill.getState().trials).toHaveLength(1);
  });

  test.each(['marking', 'tracking'] as const)('ignores a tap during %s', (phase) => {
    const drill = startInPhase(phase);
    drill.submitAfter(500, drill.targetIndexes[0]!);
    expect(drill.getState().trials).toEqual([]);
  });

  test.each([0, 40, 100])('stores the same rtMs at a latency of %i ms', (latencyMs) => {
    const drill = startInPhase('selection');
    drill.submitAfter(600, drill.targetIndexes[0]!, latencyMs);
    // This touch precedes the timeout by 10 ms.
    drill.submitAfter(7390 - latencyMs, drill.targetIndexes[1]!, latencyMs);
    drill.advanceToPhase('feedback');
    expect(drill.finishRun().map((trial) => trial.rtMs)).toEqual([600, 7390, null]);
  });

  test('explains a selected distractor in practice as incorrect', () => {
    const drill = startInPhase('selection', { plannedSec: null });
    drill.distractorIndexes.slice(0, 3).forEach((index) => drill.submitAfter(300, index));
    expect(drill.run.getSnapshot().errorKind).toBe('incorrect');
  });

  test('explains an omission in practice as a timeout', () => {
    const drill = startInPhase('feedback', { plannedSec: null });
    expect(drill.run.getSnapshot().errorKind).toBe('timeout');
  });
});

describe('focusLockTask.computeMetric', () => {
  const context = { level: 1, activeMs: 180_000 };
  const createRound = (...outcomes: boolean[]) =>
    outcomes.map((correct) => ({ correct }) as ScoredTrial);

  test('returns 2.5 for rounds with 3 and 2 tracked targets', () => {
    const rounds = [createRound(true, true, true), createRound(true, false, true)];
    expect(focusLockTask.computeMetric(rounds, context)).toBe(2.5);
  });

  test('returns null without a round', () => {
    expect(focusLockTask.computeMetric([], context)).toBeNull();
  });
});
