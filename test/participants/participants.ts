import { drawFloat, drawInteger, drawItem, type RandomGenerator } from '@/domain/random';

import type { Participant, Simulation } from './simulation';

const PERFECT_RT_MS = 250;
const SKILLED_RT_VARIATION = 0.15;
const SKILLED_ERROR_SHARE = 0.02;

type Answer = NonNullable<ReturnType<Simulation['solver']['findCorrectResponse']>>;

/** Draws from the standard normal distribution by the Box-Muller transform. */
export function drawNormal(generator: RandomGenerator): number {
  const radius = Math.sqrt(-2 * Math.log(1 - drawFloat(generator, 0, 1)));
  return radius * Math.cos(drawFloat(generator, 0, 2 * Math.PI));
}

/** Creates a participant that knows each correct answer; `planResponse` decides what it does. */
export function createInformedParticipant(
  planResponse: (answer: Answer, simulation: Simulation) => { response: string; atMs: number },
): Participant {
  return (simulation) => {
    const { run, clock, solver } = simulation;
    let cancelResponse: (() => void) | undefined;
    run.subscribe(() => {
      cancelResponse?.();
      const { status, drillState, isOnsetPending } = run.getSnapshot();
      const answer =
        status === 'running' && !isOnsetPending && solver.findCorrectResponse(drillState);
      if (!answer) return;
      const { response, atMs } = planResponse(answer, simulation);
      cancelResponse = clock.startTimer(
        () => run.submitResponse(response, clock.getMonotonicMs()),
        atMs - run.getActiveMs(),
      );
    });
  };
}

export const perfectParticipant = createInformedParticipant(({ response, atMs }, { run }) => ({
  response,
  atMs: atMs ?? run.getActiveMs() + PERFECT_RT_MS,
}));

/** Responds with log-normal human reaction times and timing noise, and guesses 2% of the time. */
export const skilledParticipant: Participant = (simulation) => {
  const { run, solver, generator } = simulation;
  // One error is drawn per expected time, however often the state changes before it.
  const timingErrorsMs = new Map<number, number>();
  createInformedParticipant(({ response, atMs }) => {
    const state = run.getSnapshot().drillState;
    if (atMs !== undefined) {
      const sdMs = solver.getSkilledTimingSdMs?.(state) ?? 0;
      if (!timingErrorsMs.has(atMs)) timingErrorsMs.set(atMs, sdMs * drawNormal(generator));
      return { response, atMs: atMs + timingErrorsMs.get(atMs)! };
    }
    const isGuess = drawFloat(generator, 0, 1) < SKILLED_ERROR_SHARE;
    const rtMs = solver.skilledRtMs * Math.exp(SKILLED_RT_VARIATION * drawNormal(generator));
    return {
      response: isGuess ? drawItem(generator, solver.listResponses(state)) : response,
      atMs: run.getActiveMs() + rtMs,
    };
  })(simulation);
};

export const idleParticipant: Participant = () => {};

/** Taps at intervals without looking at the stimulus. */
function tapBlindly(
  { run, clock, solver }: Simulation,
  drawIntervalMs: () => number,
  selectResponse: (responses: readonly string[]) => string,
  afterTap?: () => void,
) {
  clock.startTimer(function tapTarget() {
    const { status, drillState } = run.getSnapshot();
    const responses = status === 'running' ? solver.listResponses(drillState) : [];
    if (responses.length > 0) {
      run.submitResponse(selectResponse(responses), clock.getMonotonicMs());
      afterTap?.();
    }
    if (status !== 'completed') clock.startTimer(tapTarget, drawIntervalMs());
  }, drawIntervalMs());
}

function createRandomTapper(
  minIntervalMs: number,
  maxIntervalMs: number,
  isPausing = false,
): Participant {
  return (simulation) => {
    const { run, generator } = simulation;
    tapBlindly(
      simulation,
      () => drawInteger(generator, minIntervalMs, maxIntervalMs),
      (responses) => drawItem(generator, responses),
      () => {
        if (!isPausing) return;
        run.pause();
        run.start();
      },
    );
  };
}

/** The strategies that ignore the stimulus, none of which may earn a level. */
export const BLIND_PARTICIPANTS: Record<string, Participant> = {
  constant(simulation) {
    const intervalMs = drawInteger(simulation.generator, 300, 900);
    tapBlindly(
      simulation,
      () => intervalMs,
      (responses) => responses[0]!,
    );
  },
  random: createRandomTapper(200, 2500),
  'rapid-tapping': createRandomTapper(90, 160),
  'answer-once-then-pause': createRandomTapper(800, 4000, true),
};
