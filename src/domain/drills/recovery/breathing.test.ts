import { idleParticipant } from '@test/participants/participants';
import { simulateRun, startSimulation } from '@test/participants/simulation';

test.each([
  [180, 16],
  [600, 55],
  [900, 82],
])('%i s of breathing count %i breaths', (plannedSec, expectedCount) => {
  expect(simulateRun('breathing', idleParticipant, { plannedSec }).metricValue).toBe(expectedCount);
});

test('ten minutes mark 110 turns with a haptic', () => {
  let cueCount = 0;
  simulateRun('breathing', ({ run }) => run.addCueListener(() => (cueCount += 1)), {
    plannedSec: 600,
  });
  expect(cueCount).toBe(110);
});

test('breathing has a null accuracy', () => {
  expect(simulateRun('breathing', idleParticipant).accuracy).toBeNull();
});

test.each([
  ['coherent', 5455],
  ['downshift', 4364],
] as const)('the first %s inhale lasts %i ms', (variant, expectedMs) => {
  const { run, getState, advanceUntil } = startSimulation('breathing', { variant });
  advanceUntil(() => getState()?.phase === 'exhale');
  expect(run.getActiveMs()).toBe(expectedMs);
});

test('a last partial breath becomes the rest phase', () => {
  const { clock, getState } = startSimulation('breathing');
  clock.advance(3000 + 175_000);
  expect(getState().phase).toBe('rest');
});

test('a resumed run continues in the phase of its active time', () => {
  const { run, clock, getState } = startSimulation('breathing');
  clock.advance(3000 + 7000);
  run.pause();
  run.start();
  clock.advance(3000);
  expect(getState()).toMatchObject({ phase: 'exhale', startMs: 5455, endMs: 10_910 });
});
