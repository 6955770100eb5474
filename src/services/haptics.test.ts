import { impactAsync, notificationAsync } from 'expo-haptics';

import { createHapticsAdapter } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['success', notificationAsync, 'success'],
  ['tick', impactAsync, 'medium'],
  ['error', impactAsync, 'light'],
] as const)(
  'the %s pattern maps to its system feedback',
  (pattern, systemFunction, expectedArgument) => {
    createHapticsAdapter().playPattern(pattern);
    expect(systemFunction).toHaveBeenLastCalledWith(expectedArgument);
  },
);
