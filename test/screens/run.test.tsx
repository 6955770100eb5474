import { screen } from '@testing-library/react-native';

import { launchSeededApp, pressControl } from '../support/app';
import { playRun, startRun } from '../support/run';

test('a finished run opens Result, and Done returns to Home', async () => {
  const services = await launchSeededApp('/drills');
  await pressControl('drill-row-flanker');
  await pressControl('sound-row');
  await pressControl('sound-rain');
  await pressControl('sheet-close-button');
  await startRun(services);
  await playRun(services, 'flanker');
  expect(screen.getByTestId('result-accuracy')).toHaveTextContent('100%');
  await pressControl('done-button');
  expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
});
