import type { Services } from '@/services';

import { createBrowserFiles } from './files';
import { ignorePlaybackRejections } from './mediaErrors';
import { createBrowserReminders } from './reminders';
import { createBrowserTimePicker } from './timePicker';

/** Replaces the services that a browser lacks. Storage, clock and audio keep the real adapters. */
export function createBrowserServices(deviceServices: Services): Services {
  ignorePlaybackRejections();
  return {
    ...deviceServices,
    files: createBrowserFiles(),
    reminders: createBrowserReminders(),
    timePicker: createBrowserTimePicker(),
  };
}
