import type { Variant } from '../drill';
import type { RandomGenerator } from '../random';
import type { SessionStatus } from '../records';
import { Stopwatch, type MonotonicClock } from './clock';
import type { Cue, DrillTask, ScoredRound, Step } from './task';
import { Timeline } from './timeline';

export const START_COUNTDOWN_SEC = 3;
const CHECKPOINT_INTERVAL_MS = 10_000;

export type RunStatus = 'ready' | 'countdown' | 'explaining' | SessionStatus;

export interface RunProgress {
  status: SessionStatus;
  activeMs: number;
  variant: Variant | undefined;
  rounds: readonly ScoredRound[];
}

export interface RunOptions<State> {
  task: DrillTask<State>;
  level: number;
  variant: Variant | undefined;
  /** Null selects practice mode, which ends after `task.practiceRoundCount` rounds. */
  plannedSec: number | null;
  clock: MonotonicClock;
  randomGenerator: RandomGenerator;
  /** Called when active time first starts, at each pause, every 10 s and at the end. */
  onCheckpoint?(progress: RunProgress): void;
}

export interface RunSnapshot<State> {
  status: RunStatus;
  countdownSec: number;
  variant: Variant | undefined;
  /** Null until the first round starts. */
  drillState: State | null;
  /** The view must call `markOnset` in the frame that shows this snapshot. */
  isOnsetPending: boolean;
  isCountdownHidden: boolean;
  /** The error to explain while `status` is `explaining`. */
  errorKind: string | null;
  scoredRoundCount: number;
}

/** Owns the time of one run: start countdown, phase timers, pauses, checkpoints and completion. */
export class DrillRun<State> {
  private readonly stopwatch: Stopwatch;
  private readonly timeline: Timeline<State>;
  private readonly plannedMs: number;
  private readonly listeners = new Set<() => void>();
  private readonly cueListeners = new Set<(cue: Cue) => void>();
  private status: RunStatus = 'ready';
  private variant: Variant | undefined;
  private countdownSec = START_COUNTDOWN_SEC;
  private errorKind: string | null = null;
  private checkpointAtMs = 0;
  private cancelTimer: (() => void) | null = null;
  private snapshot: RunSnapshot<State>;

  constructor(private readonly options: RunOptions<State>) {
    const { task, level, plannedSec, clock, randomGenerator } = options;
    this.variant = options.variant;
    this.plannedMs = plannedSec === null ? Infinity : plannedSec * 1000;
    this.stopwatch = new Stopwatch(clock);
    this.timeline = new Timeline(
      task,
      (activeMs, onsetMs) => {
        const remainingMs = this.plannedMs - activeMs;
        return { level, variant: this.variant, activeMs, onsetMs, remainingMs, randomGenerator };
      },
      (step) => this.applyStepEffects(step),
    );
    this.snapshot = this.createSnapshot();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getSnapshot = (): RunSnapshot<State> => this.snapshot;

  readonly getActiveMs = (): number => Math.min(this.stopwatch.getElapsedMs(), this.plannedMs);

  /** Returns a function that removes the listener. */
  addCueListener(listener: (cue: Cue) => void): () => void {
    this.cueListeners.add(listener);
    return () => this.cueListeners.delete(listener);
  }

  setVariant(variant: Variant | undefined): void {
    this.variant = variant;
    this.publishSnapshot();
  }

  /** Starts or resumes the run: the start countdown, then a new round. */
  start(): void {
    if (this.status !== 'ready' && this.status !== 'paused') return;
    this.status = 'countdown';
    this.showCountdown(START_COUNTDOWN_SEC);
  }

  pause(): void {
    this.expireDuePhases(this.getActiveMs());
    if (this.status === 'running' || this.status === 'countdown') this.stopAs('paused');
    this.publishSnapshot();
  }

  quit(): void {
    this.expireDuePhases(this.getActiveMs());
    if (this.status !== 'completed' && this.status !== 'abandoned') this.stopAs('abandoned');
    this.publishSnapshot();
  }

  /** `timestampMs` is the monotonic time of the touch-down, not of this call. */
  readonly submitResponse = (response: string, timestampMs: number): void => {
    if (this.status !== 'running') return;
    const touchMs = Math.min(this.stopwatch.getElapsedMs(timestampMs), this.getActiveMs());
    this.expireDuePhases(touchMs);
    if (this.status === 'running') this.timeline.applyResponse(response, touchMs);
    this.advance();
  };

  markOnset(): void {
    if (this.status !== 'running') return;
    this.timeline.markOnset(this.getActiveMs());
    this.advance();
  }

  /** Continues the practice round that an explanation stopped. */
  dismissExplanation(): void {
    if (this.status !== 'explaining') return;
    this.status = 'running';
    this.stopwatch.start();
    this.advance();
  }

  private showCountdown(countdownSec: number): void {
    this.countdownSec = countdownSec;
    this.setTimer(1000, () =>
      countdownSec > 1 ? this.showCountdown(countdownSec - 1) : this.startRunning(),
    );
    this.publishSnapshot();
  }

  private startRunning(): void {
    const activeMs = this.getActiveMs();
    this.status = 'running';
    this.reportCheckpoint('running');
    this.stopwatch.start();
    this.timeline.startRound(activeMs);
    this.advance();
  }

  /** Brings the run up to the current time, and arms the timer for the next timeout. */
  private advance(): void {
    const activeMs = this.getActiveMs();
    this.expireDuePhases(activeMs);
    if (this.status === 'running') {
      // A due checkpoint runs in a timer of its own, so that it never extends a touch handler.
      const isCheckpointDue = activeMs - this.checkpointAtMs >= CHECKPOINT_INTERVAL_MS;
      const timeoutAtMs = Math.min(this.timeline.getTimeoutAtMs(), this.plannedMs);
      const isOnsetPending = this.timeline.phase?.visibleAtMs === null;
      if (isCheckpointDue && !isOnsetPending) {
        this.setTimer(0, () => {
          this.reportCheckpoint('running');
          this.advance();
        });
      } else {
        this.setTimer(timeoutAtMs - activeMs, () => this.advance());
      }
    }
    this.publishSnapshot();
  }

  private expireDuePhases(activeMs: number): void {
    while (this.status === 'running' && this.timeline.getTimeoutAtMs() <= activeMs) {
      if (this.isPracticeFinished()) this.stopAs('completed');
      else this.timeline.expirePhase();
    }
    if (this.status === 'running' && activeMs >= this.plannedMs) this.stopAs('completed');
  }

  private isPracticeFinished(): boolean {
    const { plannedSec, task } = this.options;
    return plannedSec === null && this.timeline.rounds.length >= task.practiceRoundCount;
  }

  private applyStepEffects({ cues, errorKind }: Step<State>): void {
    cues?.forEach((cue) => this.cueListeners.forEach((listener) => listener(cue)));
    if (errorKind !== undefined && this.options.plannedSec === null) {
      this.errorKind = errorKind;
      this.stopAs('explaining');
    }
  }

  private stopAs(status: 'explaining' | 'paused' | 'completed' | 'abandoned'): void {
    this.cancelTimer?.();
    this.stopwatch.stop();
    this.status = status;
    const hasStarted = this.timeline.phase !== null;
    if (hasStarted && status !== 'explaining') this.reportCheckpoint(status);
  }

  private setTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer =
      delayMs === Infinity ? null : this.options.clock.startTimer(callback, Math.ceil(delayMs));
  }

  private reportCheckpoint(status: SessionStatus): void {
    const activeMs = this.getActiveMs();
    this.checkpointAtMs = activeMs;
    const rounds = [...this.timeline.rounds];
    this.options.onCheckpoint?.({ status, activeMs, variant: this.variant, rounds });
  }

  private createSnapshot(): RunSnapshot<State> {
    const { phase, rounds } = this.timeline;
    const isRunning = this.status === 'running';
    return {
      status: this.status,
      countdownSec: this.countdownSec,
      variant: this.variant,
      drillState: phase?.state ?? null,
      isOnsetPending: isRunning && phase?.visibleAtMs === null,
      isCountdownHidden: isRunning && phase?.isCountdownHidden === true,
      errorKind: this.status === 'explaining' ? this.errorKind : null,
      scoredRoundCount: rounds.length,
    };
  }

  private publishSnapshot(): void {
    const snapshot = this.createSnapshot();
    const keys = Object.keys(snapshot) as (keyof RunSnapshot<State>)[];
    if (keys.every((key) => snapshot[key] === this.snapshot[key])) return;
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
