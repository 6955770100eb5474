import type { sustainedTasks as source } from '../../en/tasks/sustained';
import type { Translation } from '../../translation';

export const sustainedTasks: Translation<typeof source> = {};
