import { computeRtMs, type StepContext } from '../../run/task';

/**
 * Returns the reaction time of one response in a series: the whole milliseconds since
 * `previousResponseAtMs`, or since the stimulus onset when that is null.
 */
export function computeSerialRtMs(previousResponseAtMs: number | null, context: StepContext) {
  return computeRtMs({ ...context, onsetMs: previousResponseAtMs ?? context.onsetMs });
}
