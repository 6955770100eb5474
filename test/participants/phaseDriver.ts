import * as fc from 'fast-check';

import type { startSimulation } from './simulation';

/** Adds shorthands for stepping `simulation` through the phases of its drill. */
export function createPhaseDriver<State extends { phase: string }>(
  simulation: ReturnType<typeof startSimulation>,
) {
  const { run, clock } = simulation;
  const getState = (): State => simulation.getState();

  /** Advances to the frame that shows `phase`. */
  function advanceToPhase(phase: State['phase']): void {
    simulation.advanceUntil(() => getState()?.phase === phase && !run.getSnapshot().isOnsetPending);
  }

  return {
    ...simulation,
    getState,
    advanceToPhase,
    /** Touches after `delayMs`; a blocked JS thread delivers the touch `latencyMs` later. */
    submitAfter(delayMs: number, response: string | number, latencyMs = 0): void {
      clock.advance(delayMs);
      const timestampMs = clock.getMonotonicMs();
      clock.block(latencyMs);
      // Timers that came due in the meantime run before the touch handler.
      if (latencyMs > 0) clock.advance(0);
      run.submitResponse(String(response), timestampMs);
    },
    /** Returns the active time from the first frame of `phase` to its timeout. */
    measurePhaseMs(phase: State['phase']): number {
      advanceToPhase(phase);
      const startMs = run.getActiveMs();
      simulation.advanceUntil(() => getState().phase !== phase);
      return run.getActiveMs() - startMs;
    },
  };
}

/** Asserts `predicate` at each of the ten levels, for a fixed sample of seeds. */
export function assertAtEveryLevel(predicate: (options: { level: number; seed: number }) => void) {
  for (let level = 1; level <= 10; level += 1) {
    fc.assert(
      fc.property(fc.integer(), (seed) => predicate({ level, seed })),
      { seed: level, numRuns: 25 },
    );
  }
}
