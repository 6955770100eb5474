import { breathingModule } from './breathing';

export const RECOVERY_MODULES = { breathing: breathingModule };
