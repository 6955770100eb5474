import { createAudioAdapter, type AudioService } from './audio';
import { createClockAdapter, type ClockService } from './clock';
import { createDeviceAdapter, type DeviceService } from './device';
import { createFilesAdapter, type FilesService } from './files';
import { createHapticsAdapter, type HapticsService } from './haptics';
import { createLifecycleAdapter, type LifecycleService } from './lifecycle';
import { createRemindersAdapter, type RemindersService } from './reminders';
import { createStorageAdapter, type StorageService } from './storage';
import { createTimePickerAdapter, type TimePickerService } from './timePicker';

/** Everything that the app takes from the device. The entry point injects an implementation. */
export interface Services {
  audio: AudioService;
  clock: ClockService;
  device: DeviceService;
  files: FilesService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  reminders: RemindersService;
  storage: StorageService;
  timePicker: TimePickerService;
}

export function createDeviceServices(): Services {
  return {
    audio: createAudioAdapter(),
    clock: createClockAdapter(),
    device: createDeviceAdapter(),
    files: createFilesAdapter(),
    haptics: createHapticsAdapter(),
    lifecycle: createLifecycleAdapter(),
    reminders: createRemindersAdapter(),
    storage: createStorageAdapter(),
    timePicker: createTimePickerAdapter(),
  };
}
