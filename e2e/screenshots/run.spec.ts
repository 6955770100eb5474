import type { Page } from '@playwright/test';

import { SOLVERS } from '../../test/participants/solvers';
import { buildGoalSession, buildSession } from '../../test/support/records';
import { freezeClock, test } from '../support/fixtures';
import { advanceClock, readDrillView, touchTarget } from '../support/run';

/** Answers `trialCount` Flanker trials, every `errorPeriod`-th wrongly, then skips to the end. */
async function playFlanker(page: Page, trialCount: number, errorPeriod: number) {
  await freezeClock(page);
  await advanceClock(page, 3000);
  for (let trialNumber = 1; trialNumber <= trialCount;) {
    await page.clock.runFor(100);
    const view = await readDrillView(page);
    const answer = view && SOLVERS.flanker.findCorrectResponse(view.state);
    if (!answer) continue;
    await advanceClock(page, view.state.stimulus.flankers === answer.response ? 380 : 420, 200);
    const wrongResponse = answer.response === 'left' ? 'right' : 'left';
    await touchTarget(page, trialNumber++ % errorPeriod === 0 ? wrongResponse : answer.response);
  }
  await skipToResult(page);
}

async function skipToResult(page: Page) {
  await page.clock.fastForward('15:00');
  await page.clock.resume();
  await page.getByTestId('result-screen').waitFor();
}

test('start, pause and quit', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/run/stroop', { contents: {} });
  await freezeClock(page);
  await saveScreenshot('run-ready');
  await page.getByTestId('ready-button').click();
  await advanceClock(page, 1500);
  await saveScreenshot('run-countdown');
  await advanceClock(page, 4000);
  await page.getByTestId('pause-button').click();
  await saveScreenshot('run-paused');
  await page.getByTestId('quit-button').click();
  await saveScreenshot('run-quit');
});

test('sound check', async ({ openApp, saveScreenshot }) => {
  await openApp('/run/dual-n-back?variant=spoken', { contents: {} });
  await saveScreenshot('run-sound-check');
});

test('sound sheet', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/drill/breathing', { contents: {} });
  await saveScreenshot('intro-variants', { isFullHeight: true });
  await page.getByTestId('sound-row').click();
  await page.getByTestId('sound-rain').click();
  await saveScreenshot('intro-sound-sheet');
});

test('practice finished', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/run/breathing?mode=practice', { contents: {} });
  await page.getByTestId('ready-button').click();
  while (!(await page.getByTestId('practice-finished-panel').isVisible()))
    await page.clock.fastForward(3000);
  await saveScreenshot('run-practice-finished');
});

test('result with a higher level', async ({ page, openApp, saveScreenshot }) => {
  const sessions = [4, 5, 6, 7, 8, 9].map((day) =>
    buildGoalSession(`2027-01-0${day}`, { level: 4, accuracy: 0.82, metricValue: 2 }),
  );
  await openApp('/run/flanker?minutes=10', { contents: { sessions } });
  await playFlanker(page, 36, 12);
  await saveScreenshot('result-level-up', { isFullHeight: true });
});

test('result with a lower level and a failed save', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/run/flanker', { contents: { sessions: [buildSession({ level: 4 })] } });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('injected write failure');
    };
  });
  await playFlanker(page, 8, 2);
  await saveScreenshot('result-level-down-unsaved', { isFullHeight: true });
});

test('result of a first breathing session', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/run/breathing', { contents: {} });
  await page.getByTestId('ready-button').click();
  await page.getByTestId('breathing-guide').waitFor();
  await skipToResult(page);
  await saveScreenshot('result-breathing');
});

test('the end of a downshift breathing run', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/run/breathing?variant=downshift', { contents: {} });
  await freezeClock(page);
  await page.getByTestId('ready-button').click();
  await advanceClock(page, 3100);
  await page.clock.fastForward(176_000);
  await advanceClock(page, 100);
  await saveScreenshot('drill-breathing-1-rest');
  await advanceClock(page, 4000, 500);
  await saveScreenshot('run-time-up');
});

test('spoken letters', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/run/dual-n-back?variant=spoken', { contents: {} });
  await freezeClock(page);
  await page.getByTestId('ready-button').click();
  await advanceClock(page, 4700);
  await saveScreenshot('drill-dual-n-back-1-spoken');
});
