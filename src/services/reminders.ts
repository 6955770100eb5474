import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export interface ReminderSchedule {
  /** Absolute instants, all in the future. */
  epochsMs: readonly number[];
  title: string;
  body: string;
}

export interface RemindersService {
  hasPermission(): Promise<boolean>;
  /** `channelName` labels the reminders in Android's notification settings. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Cancels every pending reminder, then schedules `schedule`. */
  replaceSchedule(schedule: ReminderSchedule, channelName: string): Promise<void>;
  /** Returns a function that removes the listener. */
  addTapListener(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}

const CHANNEL_ID = 'daily-reminder';

/** Creates the Android channel, or renames it. */
async function setChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

/** On Android `granted` can be true while the app's notifications are off; `status` is not. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

/** No notification handler is set, so a reminder that is due while the app is open stays silent. */
export function createRemindersAdapter(): RemindersService {
  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await setChannel(channelName);
      const request = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
      return isGranted(await Notifications.requestPermissionsAsync(request));
    },

    async replaceSchedule({ epochsMs, title, body }, channelName) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (epochsMs.length === 0) return;
      await setChannel(channelName);
      for (const date of epochsMs) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date,
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    addTapListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
