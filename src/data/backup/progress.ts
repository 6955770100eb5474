import type { MonotonicClock } from '@/domain/run/clock';

/** The longest that a transfer keeps the JS thread before it lets the UI render. */
const TIME_SLICE_MS = 32;

/** Awaited between the steps of a transfer, with the share done. Rejects after an abort. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Returns a reporter that calls `onProgress` and yields to the UI once per time slice. */
export function createProgressReporter(
  clock: MonotonicClock,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ProgressReporter {
  let sliceStartMs = clock.getMonotonicMs();
  return async function reportProgress(fraction) {
    if (!signal.aborted && clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(fraction);
      await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
      sliceStartMs = clock.getMonotonicMs();
    }
    if (signal.aborted) throw new Error(`transfer was aborted at fraction ${fraction}`);
  };
}
