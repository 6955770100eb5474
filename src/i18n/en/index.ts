import { backup } from './backup';
import { coaching } from './coaching';
import { common } from './common';
import { drills } from './drills';
import { home } from './home';
import { library } from './library';
import { medals } from './medals';
import { onboarding } from './onboarding';
import { progress } from './progress';
import { result } from './result';
import { run } from './run';
import { settings } from './settings';
import { inhibitionTasks } from './tasks/inhibition';
import { memoryTasks } from './tasks/memory';
import { recoveryTasks } from './tasks/recovery';
import { sustainedTasks } from './tasks/sustained';

export const en = {
  backup,
  coaching,
  common,
  drills,
  home,
  library,
  medals,
  onboarding,
  progress,
  result,
  run,
  settings,
  tasks: { ...sustainedTasks, ...inhibitionTasks, ...memoryTasks, ...recoveryTasks },
};
