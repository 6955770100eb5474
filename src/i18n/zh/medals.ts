import type { medals as source } from '../en/medals';
import type { Translation } from '../translation';

export const medals: Translation<typeof source> = {};
