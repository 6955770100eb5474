import type { Page } from '@playwright/test';

import { createSampleSessions } from '../../dev/sampleHistory';
import { buildSession } from '../../test/support/records';
import { expect, test, TODAY } from '../support/fixtures';

const FULL_HEIGHT = { isFullHeight: true };

/** The sheet slides in on a spring, so this waits until its header is in view and at rest. */
async function waitForSheet(page: Page): Promise<void> {
  const closeButton = page.getByTestId('sheet-close-button');
  await expect(closeButton).toBeInViewport();
  await closeButton.click({ trial: true });
}

test('progress without sessions', async ({ openApp, saveScreenshot }) => {
  await openApp('/progress', { contents: {} });
  await saveScreenshot('progress-empty', FULL_HEIGHT);
});

test('progress after two equal sessions on one day', async ({ page, openApp, saveScreenshot }) => {
  const sessions = [
    buildSession({ startedAt: `${TODAY}T07:10:00.000+08:00` }),
    buildSession({ startedAt: `${TODAY}T07:30:00.000+08:00` }),
    buildSession({ drillId: 'stroop', status: 'abandoned', activeSec: 42 }),
  ];
  await openApp('/progress', { contents: { sessions } });
  await page.getByTestId('range-7').click();
  await saveScreenshot('progress-two-all', FULL_HEIGHT);
  await page.getByTestId('trend-row-flanker').click();
  await saveScreenshot('progress-two-flanker', FULL_HEIGHT);
  await page.getByTestId('drill-filter').click();
  await waitForSheet(page);
  await saveScreenshot('progress-filter-sheet');
  await page.getByTestId('filter-stroop').click();
  await page.getByTestId('sheet-close-button').waitFor({ state: 'hidden' });
  await saveScreenshot('progress-play-more', FULL_HEIGHT);
});

test('progress after 90 days', async ({ page, openApp, saveScreenshot }) => {
  const sessions = createSampleSessions({ lastDate: TODAY, dayCount: 90, lapseShare: 0.15 });
  await openApp('/progress', { contents: { sessions } });
  for (const dayCount of [7, 90, 30]) {
    await page.getByTestId(`range-${dayCount}`).click();
    await saveScreenshot(`progress-all-${dayCount}`, FULL_HEIGHT);
  }
  await page.getByTestId('trend-row-flanker').click();
  await saveScreenshot('progress-flanker-30', FULL_HEIGHT);
  const caption = page.getByTestId('accuracy-caption');
  const latestCaption = await caption.innerText();
  await page.getByTestId('accuracy-chart').tap();
  await expect(caption).not.toHaveText(latestCaption);
  await saveScreenshot('progress-selected-point');
  await page.getByTestId('trend-method-button').click();
  await waitForSheet(page);
  await saveScreenshot('progress-method-sheet');
});

test('progress of breathing', async ({ openApp, saveScreenshot }) => {
  const sessions = createSampleSessions({ lastDate: TODAY, dayCount: 30, sessionsPerDay: 8 });
  await openApp('/progress?drill=breathing', { contents: { sessions } });
  await saveScreenshot('progress-breathing');
});

test('progress with 500 points', async ({ page, openApp, saveScreenshot }) => {
  const sessions = createSampleSessions({
    lastDate: TODAY,
    dayCount: 84,
    sessionsPerDay: 6,
    drillIds: ['go-no-go'],
  }).slice(-500);
  await openApp('/progress?drill=go-no-go', { contents: { sessions } });
  await page.getByTestId('range-90').click();
  await saveScreenshot('progress-500-points', FULL_HEIGHT);
});
