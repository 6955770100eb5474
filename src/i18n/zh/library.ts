import type { library as source } from '../en/library';
import type { Translation } from '../translation';

export const library: Translation<typeof source> = {};
