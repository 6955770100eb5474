import type { DrillTask } from '@/domain/run/task';

/** What the simulated participants need to know about a drill. States must be plain JSON. */
export interface DrillSolver<State = any> {
  task: DrillTask<State>;
  /** Every response that the view offers in `state`. */
  listResponses(state: State): readonly string[];
  /**
   * The next correct response, or null when waiting is correct. `atMs` is the active time at which
   * a timing drill expects it; without it the participant responds after its reaction time.
   */
  findCorrectResponse(state: State): { response: string; atMs?: number } | null;
  /** The mean reaction time of a skilled adult. */
  skilledRtMs: number;
  /** The standard deviation of a skilled adult's response around `atMs`. */
  getSkilledTimingSdMs?(state: State): number;
}
