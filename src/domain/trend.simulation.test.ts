import { drawNormal } from '@test/participants/participants';
import { buildSession } from '@test/support/records';

import { createRange } from './arrays';
import { listDates } from './calendar';
import { computeNextLevel, MIN_LEVEL } from './level';
import { createRandomGenerator, drawFloat } from './random';
import type { Session } from './records';
import { computeTrend } from './trend';

const PARTICIPANT_COUNT = 2000;
const TRIAL_COUNT = 100;
const SLOPE = 0.5;
const SKILL_NOISE_SD = 0.4;
const SESSION_DATES = listDates('2026-12-17', 25);
const TODAY = '2027-01-10';

function computeCorrectProbability(skill: number, level: number): number {
  const logit = Math.log(0.75 / 0.25) + SLOPE * (skill - level);
  return 0.98 / (1 + Math.exp(-logit));
}

/** `skillGain` is in levels, and accrues linearly from the first session to the last. */
function simulateSessions(seed: number, skillGain: number): Session[] {
  const generator = createRandomGenerator(seed);
  const initialSkill = drawFloat(generator, 2, 7);
  let level = MIN_LEVEL;
  return SESSION_DATES.map((date, index) => {
    const gain = (skillGain * index) / (SESSION_DATES.length - 1);
    const skill = initialSkill + gain + SKILL_NOISE_SD * drawNormal(generator);
    const probability = computeCorrectProbability(skill, level);
    const correctTrials = createRange(TRIAL_COUNT).filter(
      () => drawFloat(generator, 0, 1) < probability,
    );
    const accuracy = correctTrials.length / TRIAL_COUNT;
    const session = buildSession({ startedAt: `${date}T08:00:00.000+08:00`, level, accuracy });
    level = computeNextLevel(level, accuracy);
    return session;
  });
}

function computeImprovingShare(skillGain: number): number {
  const improvingSeeds = createRange(PARTICIPANT_COUNT).filter(
    (seed) => computeTrend(simulateSessions(seed, skillGain), TODAY).status === 'improving',
  );
  return improvingSeeds.length / PARTICIPANT_COUNT;
}

test('computeTrend returns improving for at most 10% of participants of constant skill', () => {
  expect(computeImprovingShare(0)).toBeLessThanOrEqual(0.1);
});

test('computeTrend returns improving for at least 55% of participants who gain two levels', () => {
  expect(computeImprovingShare(2)).toBeGreaterThanOrEqual(0.55);
});
