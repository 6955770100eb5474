import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceClock, flushUpdates } from '../support/app';
import {
  advanceToOnset,
  advanceToPhase,
  advanceUntil,
  getViewProps,
  startDrill,
  touchAfter,
} from '../support/run';

function getBallStyle(): any {
  return getAnimatedStyle(screen.getByTestId('rhythm-ball', { includeHiddenElements: true }));
}

test('span feedback numbers the right order and marks each position', async () => {
  const services = await startDrill('spatial-span');
  const [first, second, third] = (await advanceToPhase(services, 'spatial-span', 'recall'))
    .sequence;
  for (const block of [first, third, second]) await touchAfter(services, 500, block);
  expect(screen.getByTestId(`response-${second}`)).toHaveAccessibleName(/tap 2$/);
  expect(screen.getAllByTestId('tile-correct')).toHaveLength(1);
  expect(screen.getAllByTestId('tile-incorrect')).toHaveLength(2);
});

test('paired associates opens the right box after a wrong answer', async () => {
  const services = await startDrill('paired-associates');
  await advanceToOnset(services);
  const [probedPair, otherPair] = getViewProps('paired-associates').state.pairs;
  await touchAfter(services, 500, otherPair.box);
  expect(screen.getByTestId(`response-${probedPair.box}`)).toHaveAccessibleName(/Pattern/);
  expect(screen.getByTestId(`response-${otherPair.box}`)).toHaveAccessibleName(/^Box \d$/);
});

test('the rhythm ball is at the floor on a beat and at the top half a period later', async () => {
  await startDrill('rhythm');
  const { periodMs } = getViewProps('rhythm').state;
  const topOffset = getBallStyle().transform[0].translateY;
  await flushUpdates(1200 + 4 * periodMs);
  expect(getBallStyle().transform[0].translateY / topOffset).toBeLessThan(0.2);
  await flushUpdates(periodMs / 2);
  expect(getBallStyle().transform[0].translateY / topOffset).toBeGreaterThan(0.98);
});

test('rhythm plays a click on each count-in beat', async () => {
  const services = await startDrill('rhythm');
  advanceUntil(services, () => screen.queryByText('Start in 1') !== null);
  expect(services.audio.playedClipIds).toEqual(['click', 'click', 'click', 'click']);
});

test('time perception shows no clock or progress bar while timing', async () => {
  const services = await startDrill('time-perception');
  await touchAfter(services, 500, 'tap');
  expect(screen.queryByTestId('run-clock')).toBeNull();
  expect(screen.queryByTestId('run-progress')).toBeNull();
  await touchAfter(services, 2000, 'tap');
  expect(screen.getByTestId('run-clock')).toBeOnTheScreen();
  expect(screen.getByTestId('run-progress')).toBeOnTheScreen();
});

test('time perception changes nothing on the screen while timing', async () => {
  const services = await startDrill('time-perception');
  await touchAfter(services, 500, 'tap');
  const serializeScreen = () =>
    JSON.stringify(screen.toJSON(), (key, value) => (key.startsWith('_') ? undefined : value));
  const screenAtStart = serializeScreen();
  await advanceClock(services, 3500);
  expect(serializeScreen()).toBe(screenAtStart);
});

test('time perception says how early the stop was', async () => {
  const services = await startDrill('time-perception');
  await touchAfter(services, 500, 'tap');
  await touchAfter(services, getViewProps('time-perception').state.targetMs - 250, 'tap');
  expect(screen.getByText('0.25 s early')).toBeOnTheScreen();
});
