import { buildGoalSession } from '../../test/support/records';
import { test, TODAY } from '../support/fixtures';

test('settings with defaults', async ({ openApp, saveScreenshot }) => {
  await openApp('/settings', { contents: {} });
  await saveScreenshot('settings', { isFullHeight: true });
});

test('settings with reminders and a goal that starts tomorrow', async ({
  page,
  openApp,
  saveScreenshot,
}) => {
  const settings = { remindersOn: true, reminderTimes: ['20:00', '08:00'] };
  await openApp('/settings', { contents: { settings, sessions: [buildGoalSession(TODAY)] } });
  await page.getByTestId('goal-slider').click();
  await saveScreenshot('settings-reminders');
});

test('settings with notifications denied', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/settings', { contents: {} });
  await page.evaluate(() => localStorage.setItem('preview:notifications', 'denied'));
  await page.getByTestId('reminders-switch').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('settings-notifications-denied');
});
