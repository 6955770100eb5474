import type { DrillId } from '@/domain/drill';

import type { DrillSolver } from '../solver';
import { INHIBITION_SOLVERS } from './inhibition';
import { MEMORY_SOLVERS } from './memory';
import { RECOVERY_SOLVERS } from './recovery';
import { SUSTAINED_SOLVERS } from './sustained';

export const SOLVERS: Record<DrillId, DrillSolver> = {
  ...SUSTAINED_SOLVERS,
  ...INHIBITION_SOLVERS,
  ...MEMORY_SOLVERS,
  ...RECOVERY_SOLVERS,
};
