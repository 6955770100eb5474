import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createRemindersAdapter } from './reminders';

const mockSystem = {
  calls: [] as string[],
  pending: [] as any[],
  permission: { status: 'granted', granted: true },
};

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => mockSystem.permission,
  async requestPermissionsAsync() {
    mockSystem.calls.push('requestPermissions');
    return mockSystem.permission;
  },
  setNotificationChannelAsync: async (id: string) => mockSystem.calls.push(`setChannel ${id}`),
  cancelAllScheduledNotificationsAsync: async () => (mockSystem.pending = []),
  scheduleNotificationAsync: async (request: unknown) => mockSystem.pending.push(request),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

beforeEach(() => {
  Object.assign(mockSystem, {
    calls: [],
    pending: [],
    permission: { status: 'granted', granted: true },
  });
});

test('hasPermission is false when notifications are off although the permission is granted', async () => {
  mockSystem.permission = { status: 'denied', granted: true };
  expect(await createRemindersAdapter().hasPermission()).toBe(false);
});

test('requestPermission creates the channel first, on Android only', async () => {
  await createRemindersAdapter().requestPermission('Daily reminders');
  expect(mockSystem.calls).toEqual(
    Platform.select({
      android: ['setChannel daily-reminder', 'requestPermissions'],
      ios: ['requestPermissions'],
    }),
  );
});

test('replaceSchedule leaves only the new dated reminders pending', async () => {
  const adapter = createRemindersAdapter();
  await adapter.replaceSchedule(
    { epochsMs: [1000, 2000], title: 'old', body: '' },
    'Daily reminders',
  );
  await adapter.replaceSchedule(
    { epochsMs: [3000], title: 'new', body: 'text' },
    'Daily reminders',
  );
  expect(mockSystem.pending).toEqual([
    {
      content: { title: 'new', body: 'text', sound: true },
      trigger: { type: 'date', date: 3000, channelId: 'daily-reminder' },
    },
  ]);
});

test('addTapListener reports a notification response', () => {
  const listener = jest.fn();
  createRemindersAdapter().addTapListener(listener);
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall![0]({} as any);
  expect(listener).toHaveBeenCalledTimes(1);
});
