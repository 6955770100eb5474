import type { DrillId } from '@/domain/drill';

import type { DrillModule } from '../drillModule';
import { INHIBITION_MODULES } from './inhibition';
import { MEMORY_MODULES } from './memory';
import { RECOVERY_MODULES } from './recovery';
import { SUSTAINED_MODULES } from './sustained';

export const DRILL_MODULES: Record<DrillId, DrillModule> = {
  ...SUSTAINED_MODULES,
  ...INHIBITION_MODULES,
  ...MEMORY_MODULES,
  ...RECOVERY_MODULES,
};
