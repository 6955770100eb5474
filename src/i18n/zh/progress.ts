import type { progress as source } from '../en/progress';
import type { Translation } from '../translation';

export const progress: Translation<typeof source> = {};
