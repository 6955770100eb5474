import type { RemindersService } from '@/services/reminders';

/**
 * A browser cannot deliver a dated local notification, so this logs the schedule instead. The
 * permission is granted unless the localStorage key `preview:notifications` is `denied`.
 */
export function createBrowserReminders(): RemindersService {
  const hasPermission = async () => localStorage.getItem('preview:notifications') !== 'denied';
  return {
    hasPermission,
    requestPermission: hasPermission,
    async replaceSchedule({ epochsMs }) {
      console.info(
        'Reminders:',
        epochsMs.map((epochMs) => new Date(epochMs).toString()),
      );
    },
    addTapListener: () => () => undefined,
    openSystemSettings: async () => localStorage.removeItem('preview:notifications'),
  };
}
