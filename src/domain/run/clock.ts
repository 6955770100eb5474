/** The time source of a run. It shares its origin with the timestamps of touch events. */
export interface MonotonicClock {
  getMonotonicMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** Accumulates active time from a monotonic clock. */
export class Stopwatch {
  private accumulatedMs = 0;
  private startedAtMs: number | null = null;

  constructor(private readonly clock: MonotonicClock) {}

  start(): void {
    this.startedAtMs = this.clock.getMonotonicMs();
  }

  stop(): void {
    this.accumulatedMs = this.getElapsedMs();
    this.startedAtMs = null;
  }

  /** Returns the elapsed time at the monotonic time `timestampMs`, by default now. */
  getElapsedMs(timestampMs = this.clock.getMonotonicMs()): number {
    return this.accumulatedMs + (this.startedAtMs === null ? 0 : timestampMs - this.startedAtMs);
  }
}
