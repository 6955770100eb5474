import type { DrillTask, ScoredRound, Step, StepContext } from './task';

/** Bounds how many expired phases a late touch can reach back through. */
const MAX_EXPIRED_PHASE_COUNT = 8;

export interface Phase<State> {
  state: State;
  scheduledAtMs: number;
  /** When the phase reached the screen; null while its stimulus onset is unmeasured. */
  visibleAtMs: number | null;
  onsetMs: number;
  timeoutAtMs: number;
  isCountdownHidden: boolean;
  isRoundScored: boolean;
  scoredRoundCount: number;
}

type ContextFactory = (activeMs: number, onsetMs: number) => StepContext;

/**
 * Steps a task through its phases in active time, without timers. Expired phases are retained so
 * that a touch is judged by the phase that was on screen at its timestamp, however late it arrives.
 */
export class Timeline<State> {
  readonly rounds: ScoredRound[] = [];
  phase: Phase<State> | null = null;
  private expiredPhases: Phase<State>[] = [];
  /** The phase that the latest late touch displaced; timeouts up to it are replays. */
  private displacedPhase: Phase<State> | null = null;

  constructor(
    private readonly task: DrillTask<State>,
    private readonly createContext: ContextFactory,
    private readonly onStep: (step: Step<State>) => void,
  ) {}

  /** Returns Infinity while the phase waits for its onset. */
  getTimeoutAtMs(): number {
    return this.phase && this.phase.visibleAtMs !== null ? this.phase.timeoutAtMs : Infinity;
  }

  /** Starts a new round and drops an unfinished one. */
  startRound(activeMs: number): void {
    this.expiredPhases = [];
    this.displacedPhase = null;
    const context = this.createContext(activeMs, activeMs);
    const step = this.task.startRound(this.phase?.state ?? null, context);
    this.enterPhase(step, context, Infinity);
    this.onStep(step);
  }

  expirePhase(): void {
    const { phase, displacedPhase } = this;
    if (!phase) return;
    const context = this.createContext(phase.timeoutAtMs, phase.onsetMs);
    const step = phase.isRoundScored
      ? this.task.startRound(phase.state, context)
      : this.task.handleTimeout(phase.state, context);
    this.expiredPhases = [...this.expiredPhases, phase].slice(-MAX_EXPIRED_PHASE_COUNT);
    this.enterPhase(step, context, Infinity);

    // A replayed phase has already played its cues and had its onset measured.
    if (!displacedPhase || context.activeMs > displacedPhase.scheduledAtMs) {
      this.onStep(step);
    } else if (context.activeMs === displacedPhase.scheduledAtMs && displacedPhase.visibleAtMs) {
      this.markOnset(displacedPhase.visibleAtMs);
    }
  }

  markOnset(activeMs: number): void {
    const { phase } = this;
    if (!phase || phase.visibleAtMs !== null) return;
    const timeoutAtMs = phase.timeoutAtMs + (activeMs - phase.scheduledAtMs);
    this.phase = { ...phase, visibleAtMs: activeMs, onsetMs: activeMs, timeoutAtMs };
  }

  applyResponse(response: string, activeMs: number): void {
    if (!this.phase) return;
    const visiblePhase = [...this.expiredPhases, this.phase].findLast(
      ({ visibleAtMs }) => visibleAtMs !== null && visibleAtMs <= activeMs,
    );
    if (!visiblePhase || visiblePhase.isRoundScored) return;
    const context = this.createContext(activeMs, visiblePhase.onsetMs);
    const step = this.task.handleResponse(visiblePhase.state, response, context);
    if (!step) return;

    if (visiblePhase !== this.phase) this.displacedPhase = this.phase;
    this.rounds.length = visiblePhase.scoredRoundCount;
    this.expiredPhases = [];
    this.enterPhase(step, context, visiblePhase.timeoutAtMs);
    this.onStep(step);
  }

  private enterPhase(step: Step<State>, context: StepContext, defaultTimeoutAtMs: number): void {
    if (step.trials) this.rounds.push(step.trials);
    this.phase = {
      state: step.state,
      scheduledAtMs: context.activeMs,
      visibleAtMs: step.isStimulusOnset ? null : context.activeMs,
      onsetMs: context.onsetMs,
      timeoutAtMs: step.timeoutAtMs ?? defaultTimeoutAtMs,
      isCountdownHidden: step.isCountdownHidden ?? false,
      isRoundScored: step.trials !== undefined,
      scoredRoundCount: this.rounds.length,
    };
  }
}
