import { FakeAudio } from './audio';
import { FakeClock } from './clock';
import { FakeDevice } from './device';
import { FakeFiles } from './files';
import { FakeHaptics } from './haptics';
import { FakeLifecycle } from './lifecycle';
import { FakeReminders } from './reminders';
import { FakeStorage } from './storage';
import { FakeTimePicker } from './timePicker';

function createDefaultServices() {
  return {
    audio: new FakeAudio(),
    clock: new FakeClock(),
    device: new FakeDevice(),
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    lifecycle: new FakeLifecycle(),
    reminders: new FakeReminders(),
    storage: new FakeStorage(),
    timePicker: new FakeTimePicker(),
  };
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultServices(), ...overrides };
}
