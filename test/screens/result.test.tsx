import { screen } from '@testing-library/react-native';

import type { DumpContents } from '../../dev/storageDump';
import { emitLifecycleEvent, launchSeededApp, pressControl } from '../support/app';
import { buildGoalSession } from '../support/records';
import { getViewProps, playRun, skipToResult, startRun } from '../support/run';
import { readStoredTables } from '../support/storage';

/** Answers 20 Flanker trials 500 ms after onset, the first `errorCount` of them wrongly. */
async function finishFlanker(
  errorCount: number,
  contents: DumpContents = {},
  isFailingWrites = false,
) {
  const services = await launchSeededApp('/drill/flanker', contents);
  services.storage.isFailingWrites = isFailingWrites;
  await startRun(services);
  let trialCount = 0;
  await playRun(services, 'flanker', {
    rtMs: 516,
    selectResponse(response, index) {
      trialCount = index + 1;
      return index < errorCount ? { left: 'right', right: 'left' }[response]! : response;
    },
    isDone: () => trialCount === 20 && getViewProps('flanker').state.phase === 'feedback',
  });
  await skipToResult(services);
  return services;
}

const AT_LEVEL_3 = {
  sessions: [buildGoalSession('2027-01-09', { level: 3, accuracy: 0.75, meanRtMs: 540 })],
};

test.each([
  [3, '85%', 'Up to level 4'],
  [8, '60%', 'Staying at level 3'],
  [9, '55%', 'Next time: level 2'],
])(
  '%i errors in 20 trials show %s and "%s"',
  async (errorCount, expectedAccuracy, expectedHeading) => {
    await finishFlanker(errorCount, AT_LEVEL_3);
    expect(screen.getByTestId('result-accuracy')).toHaveTextContent(expectedAccuracy);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  },
);

test('Result shows the change against the earlier sessions and their count', async () => {
  await finishFlanker(2, AT_LEVEL_3);
  expect(screen.getByTestId('result-screen')).toHaveTextContent(
    /↑ 15 points.*500 ms40 ms faster.*Compared with your last session(?!,)/,
  );
});

test('Result says when the earlier sessions were at another level', async () => {
  await finishFlanker(0, { sessions: [buildGoalSession('2027-01-09', { accuracy: 0.9 })] });
  expect(screen.getByText('Compared with your last session, at another level')).toBeOnTheScreen();
});

test('Result suggests slowing down when errors kept accuracy under 85%', async () => {
  await finishFlanker(5);
  expect(screen.getByText(/Try slowing down a little/)).toBeOnTheScreen();
});

test('Result shows the interference cost', async () => {
  await finishFlanker(0);
  expect(screen.getByTestId('result-cost')).toHaveTextContent(/Interference cost: 0 ms/);
});

test.each([
  [true, ['success']],
  [false, []],
])('with hapticsOn %p Result plays %p', async (hapticsOn, expectedPatterns) => {
  const { haptics } = await finishFlanker(0, { ...AT_LEVEL_3, settings: { hapticsOn } });
  expect(haptics.playedPatterns).toEqual(expectedPatterns);
});

test('a breathing Result has breaths but no accuracy or reaction time', async () => {
  const services = await launchSeededApp('/run/breathing?minutes=10');
  await startRun(services, 'ready-button');
  await skipToResult(services);
  expect(screen.getByTestId('result-metric')).toHaveTextContent('55');
  expect(screen.queryByTestId(/result-(accuracy|mean-rt)/)).toBeNull();
});

test('ten minutes of breathing meet the daily goal', async () => {
  const services = await launchSeededApp('/run/breathing?minutes=10');
  await startRun(services, 'ready-button');
  await skipToResult(services);
  expect(screen.getByTestId('goal-card')).toHaveTextContent(/10 of 10 minutes · 1-day streak/);
});

describe('a failed write', () => {
  test('opens Result with "Could not save"', async () => {
    await finishFlanker(0, {}, true);
    expect(screen.getByTestId('result-screen')).toHaveTextContent(/Could not save.*100%/);
  });

  test('is completed by the retry button', async () => {
    const { storage } = await finishFlanker(0, {}, true);
    storage.isFailingWrites = false;
    await pressControl('retry-save-button');
    expect(screen.queryByText('Could not save')).toBeNull();
    expect(readStoredTables(storage).trials).toHaveLength(20);
  });

  test('is retried on foreground', async () => {
    const services = await finishFlanker(0, {}, true);
    services.storage.isFailingWrites = false;
    await emitLifecycleEvent(services, 'foreground');
    expect(readStoredTables(services.storage).sessions).toMatchObject([{ status: 'completed' }]);
  });
});
