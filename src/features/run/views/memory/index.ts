import { dualNBackModule } from './dualNBack';

export const MEMORY_MODULES = {
  'dual-n-back': dualNBackModule,
};
