import { dimensionalShiftingModule } from './dimensionalShifting';
import { flankerModule } from './flanker';
import { goNoGoModule } from './goNoGo';
import { stroopModule } from './stroop';

export const INHIBITION_MODULES = {
  'go-no-go': goNoGoModule,
  stroop: stroopModule,
  flanker: flankerModule,
  'dimensional-shifting': dimensionalShiftingModule,
};
