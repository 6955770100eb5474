import { DRILLS } from '@/content/drills';
import { createRange } from '@/domain/arrays';
import { isScoredDrill } from '@/domain/drill';
import { en } from '@/i18n/en';

import { BLIND_PARTICIPANTS, idleParticipant, perfectParticipant } from './participants';
import { simulateRun, startSimulation } from './simulation';

const LEVELS = createRange(10).map((index) => index + 1);
const SEEDS = createRange(101).map((index) => index + 1);
const SCORED_DRILL_IDS = DRILLS.filter(isScoredDrill).map((drill) => drill.id);

describe.each(SCORED_DRILL_IDS)('%s', (drillId) => {
  test.each(LEVELS)('a perfect participant scores 100%% at level %i', (level) => {
    expect(simulateRun(drillId, perfectParticipant, { level, seed: level }).accuracy).toBe(1);
  });

  test.each(LEVELS)('an idle participant scores under 60%% at level %i', (level) => {
    expect(simulateRun(drillId, idleParticipant, { level, seed: level }).accuracy).toBeLessThan(
      0.6,
    );
  });

  test.each(Object.entries(BLIND_PARTICIPANTS))(
    'the %s participant reaches 85%% in under 1%% of runs at every level',
    (_name, participant) => {
      const passingShares = LEVELS.map((level) => {
        const passingSeeds = SEEDS.filter(
          (seed) => simulateRun(drillId, participant, { level, seed }).accuracy! >= 0.85,
        );
        return passingSeeds.length / SEEDS.length;
      });
      expect(Math.max(...passingShares)).toBeLessThan(0.01);
    },
  );

  test('practice explains each error with a text from the dictionary', () => {
    const errorKinds = new Set<string>();
    for (const participant of [idleParticipant, ...Object.values(BLIND_PARTICIPANTS).slice(0, 3)]) {
      const simulation = startSimulation(drillId, { plannedSec: null });
      const { run } = simulation;
      participant(simulation);
      simulation.advanceUntil(() => {
        while (run.getSnapshot().errorKind) {
          errorKinds.add(run.getSnapshot().errorKind!);
          run.dismissExplanation();
        }
        return run.getSnapshot().status === 'completed';
      });
    }
    expect(errorKinds.size).toBeGreaterThan(0);
    expect(Object.keys(en.tasks[drillId].errors)).toEqual(expect.arrayContaining([...errorKinds]));
  });

  test('a pause in any phase costs a perfect participant no accuracy', () => {
    const pausedPhases = new Set<string>();
    const { accuracy } = simulateRun(
      drillId,
      (simulation) => {
        const { run, clock } = simulation;
        perfectParticipant(simulation);
        run.subscribe(() => {
          const { status, drillState } = run.getSnapshot();
          if (status !== 'running' || pausedPhases.has(drillState.phase)) return;
          pausedPhases.add(drillState.phase);
          clock.startTimer(() => {
            run.pause();
            run.start();
          }, 1);
        });
      },
      { plannedSec: 600 },
    );
    expect(accuracy).toBe(1);
  });
});
