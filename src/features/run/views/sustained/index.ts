import { focusLockModule } from './focusLock';
import { letterCancellationModule } from './letterCancellation';
import { numberGridModule } from './numberGrid';
import { vigilanceModule } from './vigilance';

export const SUSTAINED_MODULES = {
  'focus-lock': focusLockModule,
  'number-grid': numberGridModule,
  'letter-cancellation': letterCancellationModule,
  vigilance: vigilanceModule,
};
