import {
  createInformedParticipant,
  idleParticipant,
  perfectParticipant,
} from '@test/participants/participants';
import { assertAtEveryLevel, createPhaseDriver } from '@test/participants/phaseDriver';
import { simulateRun, startSimulation } from '@test/participants/simulation';

import type { DrillId } from '../../drill';
import { stroopTask } from './stroop';

/** Asserts on the stored stimuli of a run, over seeds and all ten levels. */
function assertStimuli(drillId: DrillId, assertion: (stimuli: string[]) => void) {
  assertAtEveryLevel((options) => {
    assertion(
      simulateRun(drillId, perfectParticipant, options).trials.map((trial) => trial.stimulus),
    );
  });
}

function countMatches(stimuli: string[], pattern: RegExp): number {
  return stimuli.filter((stimulus) => pattern.test(stimulus)).length;
}

function measurePhaseMs(drillId: DrillId, level: number, phase: string): number {
  return createPhaseDriver(startSimulation(drillId, { level })).measurePhaseMs(phase);
}

test.each([
  ['go-no-go', 'stimulus', 800, 370],
  ['stroop', 'stimulus', 2000, 700],
  ['flanker', 'stimulus', 1100, 480],
  ['dimensional-shifting', 'stimulus', 2500, 950],
  ['dimensional-shifting', 'cue', 900, 100],
] as const)(
  'the %s %s phase lasts %i ms at level 1 and %i ms at level 10',
  (drillId, phase, ...expectedMs) => {
    expect([1, 10].map((level) => measurePhaseMs(drillId, level, phase))).toEqual(expectedMs);
  },
);

test.each([
  [149, 0],
  [150, 1],
])('the right response after %i ms gives an accuracy of %i', (rtMs, expectedAccuracy) => {
  const participant = createInformedParticipant(({ response }, { run }) => ({
    response,
    atMs: run.getActiveMs() + rtMs,
  }));
  expect(simulateRun('flanker', participant).accuracy).toBe(expectedAccuracy);
});

test('a tap during the cue is ignored', () => {
  const { run, clock, getState, advanceUntil, finishRun } = startSimulation('dimensional-shifting');
  advanceUntil(() => getState()?.phase === 'cue');
  run.submitResponse('left', clock.getMonotonicMs());
  expect(finishRun()).toEqual([]);
});

describe('go-no-go', () => {
  test.each([
    ['go:circle', false],
    ['no-go:square', true],
  ])('a withheld %s has correct %p', (stimulus, correct) => {
    const { trials } = simulateRun('go-no-go', idleParticipant);
    expect(trials.find((trial) => trial.stimulus === stimulus)).toMatchObject({
      correct,
      response: null,
      rtMs: null,
    });
  });

  test('each block of 20 has 5 no-go trials', () => {
    assertStimuli('go-no-go', (stimuli) => {
      expect(
        [0, 20, 40].map((start) => countMatches(stimuli.slice(start, start + 20), /^no-go/)),
      ).toEqual([5, 5, 5]);
    });
  });

  test('no three no-go trials are consecutive', () => {
    assertStimuli('go-no-go', (stimuli) =>
      expect(stimuli.join()).not.toMatch(/(no-go:square,?){3}/),
    );
  });

  test('a run starts with three go trials', () => {
    assertStimuli('go-no-go', (stimuli) =>
      expect(countMatches(stimuli.slice(0, 3), /^go/)).toBe(3),
    );
  });

  test('the metric is 1 when every no-go is withheld', () => {
    expect(simulateRun('go-no-go', idleParticipant).metricValue).toBe(1);
  });
});

describe('stroop', () => {
  const createTrial = (stimulus: string, rtMs: number, correct = true) => ({
    stimulus,
    correctResponse: 'red',
    response: 'red',
    correct,
    rtMs,
  });

  test('a quarter of the trials are congruent', () => {
    assertStimuli('stroop', (stimuli) =>
      expect(countMatches(stimuli.slice(0, 64), /^congruent/)).toBe(16),
    );
  });

  test('no word-and-ink pair appears twice in a row', () => {
    assertStimuli('stroop', (stimuli) =>
      expect(stimuli.filter((stimulus, index) => stimulus === stimuli[index + 1])).toEqual([]),
    );
  });

  test('the metric is correct minus incorrect per minute', () => {
    const rounds = [true, true, true, true, false].map((correct) => [
      createTrial('congruent:x', 500, correct),
    ]);
    expect(stroopTask.computeMetric(rounds, { level: 1, activeMs: 30_000 })).toBe(6);
  });

  test('the interference cost can be negative', () => {
    const trials = [createTrial('congruent:x', 520), createTrial('incongruent:x', 500)];
    expect(stroopTask.computeCost!(trials)).toEqual({ kind: 'interference', valueMs: -20 });
  });
});

test('flanker balances congruency and direction', () => {
  const patterns = [
    /^congruent:left/,
    /^congruent:right/,
    /^incongruent:left/,
    /^incongruent:right/,
  ];
  assertStimuli('flanker', (stimuli) => {
    expect(patterns.map((pattern) => countMatches(stimuli.slice(0, 64), pattern))).toEqual([
      16, 16, 16, 16,
    ]);
  });
});

describe('dimensional-shifting', () => {
  test('75% of the cards conflict between the rules', () => {
    assertStimuli('dimensional-shifting', (stimuli) => {
      expect(countMatches(stimuli.slice(0, 60), /blue-triangle|yellow-circle/)).toBe(45);
    });
  });

  test('40% of the trials are labelled as switches', () => {
    assertStimuli('dimensional-shifting', (stimuli) =>
      expect(countMatches(stimuli.slice(0, 60), /^switch/)).toBe(24),
    );
  });

  test('a trial is labelled as a switch exactly when its rule differs from the previous one', () => {
    assertStimuli('dimensional-shifting', (stimuli) => {
      const rules = stimuli.map((stimulus) => stimulus.split(':')[1]);
      expect(stimuli.map((stimulus) => stimulus.startsWith('switch'))).toEqual(
        rules.map((rule, index) => index > 0 && rule !== rules[index - 1]),
      );
    });
  });

  test('the answer is left exactly for a blue card by colour or a circle by shape', () => {
    const { trials } = simulateRun('dimensional-shifting', perfectParticipant);
    expect(trials.map((trial) => trial.correctResponse === 'left')).toEqual(
      trials.map((trial) => /color:blue|shape:\w+-circle/.test(trial.stimulus)),
    );
  });
});
