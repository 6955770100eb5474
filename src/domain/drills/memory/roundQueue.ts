import { shuffleItems, type RandomGenerator } from '../../random';

interface QueuedRoundState {
  phase: string;
  /** The durations left in the current block, the round's own first. */
  queueMs: readonly number[];
}

/**
 * Returns the queue of the next round, refilled from `blockMs` when it is empty. A round dropped
 * before its feedback keeps its duration, so that the scored rounds use each duration equally.
 */
export function advanceRoundQueue(
  previousState: QueuedRoundState | null,
  blockMs: readonly number[],
  generator: RandomGenerator,
): readonly number[] {
  const queueMs = previousState?.queueMs.slice(previousState.phase === 'feedback' ? 1 : 0) ?? [];
  return queueMs.length > 0 ? queueMs : shuffleItems(generator, blockMs);
}
