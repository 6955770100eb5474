import { buildSession, buildTestHistory } from '@test/support/records';

import { getDrill } from '@/content/drills';

import { getLastChoices, resolveChoices } from './runChoices';

const BREATHING = getDrill('breathing');

test('getLastChoices returns the minimum and the default for a drill never played', () => {
  expect(getLastChoices(BREATHING, buildTestHistory([]))).toEqual({
    durationMin: 3,
    variant: 'coherent',
  });
});

test('getLastChoices returns the duration and variant of the latest session', () => {
  const session = buildSession({ drillId: 'breathing', plannedSec: 420, variant: 'downshift' });
  expect(getLastChoices(BREATHING, buildTestHistory([session]))).toEqual({
    durationMin: 7,
    variant: 'downshift',
  });
});

test.each([2, 16, 4.5, NaN])('resolveChoices replaces a duration of %d minutes', (durationMin) => {
  expect(
    resolveChoices(BREATHING, { durationMin }, { durationMin: 5, variant: 'coherent' }).durationMin,
  ).toBe(5);
});

test('resolveChoices replaces the variant of another drill', () => {
  expect(
    resolveChoices(BREATHING, { variant: 'spoken' }, { durationMin: 5, variant: 'coherent' })
      .variant,
  ).toBe('coherent');
});
