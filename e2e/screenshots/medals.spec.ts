import type { Page } from '@playwright/test';

import { MEDALS } from '@/content/medals';
import { addDays, listDates } from '@/domain/calendar';

import { createSampleSessions } from '../../dev/sampleHistory';
import { buildGoalSession } from '../../test/support/records';
import { test, TODAY } from '../support/fixtures';

const DRILL_MEDALS = MEDALS.filter((medal) => medal.drillId !== null);

/** 300 goal days in a row, each with a session at the threshold of one drill medal. */
function buildSessionsForAllMedals() {
  return listDates(addDays(TODAY, -299), 300).map((date, index) => {
    const { drillId, threshold } = DRILL_MEDALS[index % DRILL_MEDALS.length]!;
    const accuracy = drillId === 'breathing' ? null : 0.9;
    return buildGoalSession(date, { drillId, accuracy, metricValue: threshold });
  });
}

async function openSheet(page: Page, medalId: string) {
  await page.getByTestId(`medal-${medalId}`).click();
  await page.getByTestId('sheet-close-button').click({ trial: true });
}

async function closeSheet(page: Page) {
  await page.getByTestId('sheet-close-button').click();
  await page.getByTestId('sheet-close-button').waitFor({ state: 'detached' });
}

test('medals on a fresh install', async ({ openApp, saveScreenshot }) => {
  await openApp('/medals', { contents: {} });
  await saveScreenshot('medals-empty', { isFullHeight: true });
});

test('medals after two sessions', async ({ openApp, saveScreenshot }) => {
  const sessions = createSampleSessions({ lastDate: TODAY, dayCount: 1, sessionsPerDay: 2 });
  await openApp('/medals', { contents: { sessions } });
  await saveScreenshot('medals-two-sessions');
});

test('medals after 90 days', async ({ page, openApp, saveScreenshot }) => {
  const sessions = createSampleSessions({ lastDate: TODAY, dayCount: 90, lapseShare: 0.1 });
  await openApp('/medals', { contents: { sessions } });
  await saveScreenshot('medals-90-days', { isFullHeight: true });
  await openSheet(page, 'streak-3');
  await saveScreenshot('medals-sheet-earned');
  await closeSheet(page);
  await openSheet(page, 'rhythm');
  await saveScreenshot('medals-sheet-locked');
});

test('all medals earned', async ({ openApp, saveScreenshot }) => {
  await openApp('/medals', { contents: { sessions: buildSessionsForAllMedals() } });
  await saveScreenshot('medals-all-earned', { isFullHeight: true });
});

test('result with a new medal', async ({ page, openApp, saveScreenshot }) => {
  const sessions = listDates(addDays(TODAY, -6), 6).map((date) => buildGoalSession(date));
  await openApp('/run/breathing?minutes=10', { contents: { sessions } });
  await page.getByTestId('ready-button').click();
  await page.getByTestId('breathing-guide').waitFor();
  await page.clock.fastForward('15:00');
  await page.getByTestId('new-medal-streak-7').waitFor();
  await saveScreenshot('result-medal', { isFullHeight: true });
});
