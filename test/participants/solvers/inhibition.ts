import {
  NO_RESPONSE,
  type ChoiceState,
  type ChoiceStimulus,
} from '@/domain/drills/inhibition/choiceTask';
import { dimensionalShiftingTask } from '@/domain/drills/inhibition/dimensionalShifting';
import { DIRECTIONS, flankerTask } from '@/domain/drills/inhibition/flanker';
import { goNoGoTask } from '@/domain/drills/inhibition/goNoGo';
import { STROOP_COLORS, stroopTask } from '@/domain/drills/inhibition/stroop';

import type { DrillSolver } from '../solver';

function createChoiceSolver(
  task: DrillSolver['task'],
  responses: readonly string[],
  skilledRtMs: number,
): DrillSolver<ChoiceState<ChoiceStimulus>> {
  return {
    task,
    skilledRtMs,
    listResponses: () => responses,
    findCorrectResponse: ({ phase, stimulus }) =>
      phase === 'stimulus' && stimulus.correctResponse !== NO_RESPONSE
        ? { response: stimulus.correctResponse }
        : null,
  };
}

export const INHIBITION_SOLVERS = {
  'go-no-go': createChoiceSolver(goNoGoTask, ['go'], 340),
  stroop: createChoiceSolver(stroopTask, STROOP_COLORS, 650),
  flanker: createChoiceSolver(flankerTask, DIRECTIONS, 440),
  'dimensional-shifting': createChoiceSolver(dimensionalShiftingTask, DIRECTIONS, 680),
};
