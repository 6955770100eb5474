import { screen } from '@testing-library/react-native';

import type { DrillId } from '@/domain/drill';

import { SOLVERS } from '../participants/solvers';
import {
  advanceToOnset,
  advanceToPhase,
  getViewProps,
  startDrill,
  touchAfter,
} from '../support/run';

function findCorrectResponse(drillId: DrillId): string {
  return SOLVERS[drillId].findCorrectResponse(getViewProps(drillId).state)!.response;
}

/** A cell that renders again passes a new style array to its view. */
function listCellStyles() {
  return screen.getAllByTestId(/^response-/).map((cell) => cell.props.style);
}

function countChangedCells(previousStyles: unknown[]): number {
  return listCellStyles().filter((style, index) => style !== previousStyles[index]).length;
}

describe('focus lock', () => {
  test('marks 3 of 8 discs at level 1', async () => {
    await startDrill('focus-lock');
    expect(screen.getAllByTestId('disc-marked')).toHaveLength(3);
    expect(screen.getAllByTestId('disc-plain')).toHaveLength(5);
  });

  test.each(['tracking', 'selection'])('draws 8 identical discs in %s', async (phase) => {
    await advanceToPhase(await startDrill('focus-lock'), 'focus-lock', phase);
    expect(screen.getAllByTestId('disc-plain')).toHaveLength(8);
  });

  test('reveals hits, false alarms and misses after the last selection', async () => {
    const services = await startDrill('focus-lock');
    await advanceToPhase(services, 'focus-lock', 'selection');
    const { targetIndexes } = getViewProps('focus-lock').state;
    const distractorIndex = [0, 1, 2, 3].find((index) => !targetIndexes.includes(index));
    for (const index of [distractorIndex, targetIndexes[0], targetIndexes[1]]) {
      expect(screen.queryByTestId(/^disc-(hit|falseAlarm|miss)$/)).toBeNull();
      await touchAfter(services, 400, index);
    }
    expect(screen.getAllByTestId('disc-hit')).toHaveLength(2);
    expect(screen.getAllByTestId('disc-falseAlarm')).toHaveLength(1);
    expect(screen.getAllByTestId('disc-miss')).toHaveLength(1);
  });
});

describe('number grid', () => {
  test('shows the next number after a correct tap', async () => {
    await touchAfter(await startDrill('number-grid'), 500, 1);
    expect(screen.getByTestId('target-number')).toHaveTextContent('2');
  });

  test('renders only the tapped cell again', async () => {
    const services = await startDrill('number-grid');
    const previousStyles = listCellStyles();
    await touchAfter(services, 500, 1);
    expect(countChangedCells(previousStyles)).toBe(1);
  });

  test('points out the missed number and crosses the tapped one', async () => {
    await touchAfter(await startDrill('number-grid'), 500, 9);
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('1');
    expect(screen.getByTestId('response-9')).toContainElement(
      screen.getByTestId('badge-incorrect'),
    );
  });
});

describe('letter cancellation', () => {
  test('counts a hit in the header', async () => {
    const services = await startDrill('letter-cancellation');
    await touchAfter(services, 500, findCorrectResponse('letter-cancellation'));
    expect(screen.getByTestId('hit-count')).toHaveTextContent('1 / 12');
  });

  test('renders only the marked cell again', async () => {
    const services = await startDrill('letter-cancellation');
    const previousStyles = listCellStyles();
    await touchAfter(services, 500, findCorrectResponse('letter-cancellation'));
    expect(countChangedCells(previousStyles)).toBe(1);
  });
});

describe('vigilance', () => {
  test.each([
    [284, '284 ms', 'feedback-correct'],
    [900, '900 ms', 'feedback-timeout'],
  ])('shows a tap after %i ms as %s with %s', async (rtMs, expectedText, expectedTestID) => {
    const services = await startDrill('vigilance');
    await advanceToOnset(services);
    await touchAfter(services, rtMs, 'tap');
    expect(screen.getByTestId('reaction-time')).toHaveTextContent(expectedText);
    expect(screen.getByTestId(expectedTestID)).toBeOnTheScreen();
  });

  test('shows a false start without a time', async () => {
    await touchAfter(await startDrill('vigilance'), 500, 'tap');
    expect(screen.getByText('Too early')).toBeOnTheScreen();
    expect(screen.queryByTestId('reaction-time')).toBeNull();
  });
});
