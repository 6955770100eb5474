import { breathingTask } from '@/domain/drills/recovery/breathing';

import type { DrillSolver } from '../solver';

const breathingSolver: DrillSolver = {
  task: breathingTask,
  skilledRtMs: 0,
  listResponses: () => [],
  findCorrectResponse: () => null,
};

export const RECOVERY_SOLVERS = { breathing: breathingSolver };
