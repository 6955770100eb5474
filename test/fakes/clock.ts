import type { ClockService } from '@/services/clock';

const FRAME_MS = 16;

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** A clock that moves only when a test advances it. The wall clock can be set apart. */
export class FakeClock implements ClockService {
  private monotonicMs = 5000;
  private epochOffsetMs = 0;
  private timers: Timer[] = [];

  constructor(
    wallClock = '2027-01-10T09:00:00+08:00',
    public timeZone = 'Asia/Shanghai',
  ) {
    this.setWallClock(wallClock);
  }

  getMonotonicMs = () => this.monotonicMs;
  getEpochMs = () => Math.round(this.monotonicMs + this.epochOffsetMs);
  getTimeZone = () => this.timeZone;
  requestFrame = (callback: () => void) => this.startTimer(callback, FRAME_MS);

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueAtMs: this.monotonicMs + Math.max(0, delayMs), callback };
    const index = this.timers.findLastIndex((other) => other.dueAtMs <= timer.dueAtMs) + 1;
    this.timers.splice(index, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  setWallClock(isoTimestamp: string): void {
    this.epochOffsetMs = Date.parse(isoTimestamp) - this.monotonicMs;
  }

  /** Runs the next timer due by `limitMs` and returns true, or moves to `limitMs`. */
  runNextTimer(limitMs: number): boolean {
    const timer = this.timers[0];
    if (!timer || timer.dueAtMs > limitMs) {
      this.monotonicMs = Math.max(this.monotonicMs, limitMs);
      return false;
    }
    this.timers.shift();
    this.monotonicMs = Math.max(this.monotonicMs, timer.dueAtMs);
    timer.callback();
    return true;
  }

  advance(durationMs: number): void {
    const limitMs = this.monotonicMs + durationMs;
    while (this.runNextTimer(limitMs));
  }

  /** Simulates a busy JS thread: time passes and no timer runs. */
  block(durationMs: number): void {
    this.monotonicMs += durationMs;
  }
}
