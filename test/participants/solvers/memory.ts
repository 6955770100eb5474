import { dualNBackTask, isTarget, type NBackState } from '@/domain/drills/memory/dualNBack';
import { CHANNELS } from '@/domain/drills/memory/nBackSequence';

import type { DrillSolver } from '../solver';

const dualNBackSolver: DrillSolver<NBackState> = {
  task: dualNBackTask,
  skilledRtMs: 700,
  listResponses: () => CHANNELS,
  findCorrectResponse(state) {
    if (state.phase !== 'stimulus' && state.phase !== 'retention') return null;
    const response = CHANNELS.find(
      (channel) => isTarget(state, channel) && !state.outcomes[channel],
    );
    return response ? { response } : null;
  },
};

export const MEMORY_SOLVERS = {
  'dual-n-back': dualNBackSolver,
};
