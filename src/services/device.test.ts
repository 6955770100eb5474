import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';

import { createDeviceAdapter } from './device';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test.each([
  ['zh', 'zh'],
  ['en', 'en'],
  ['fr', 'en'],
  [null, 'en'],
])('getPreferredLanguage maps the language code %p to %s', (languageCode, expectedLanguage) => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode }] as any);
  expect(createDeviceAdapter().getPreferredLanguage()).toBe(expectedLanguage);
});

test('a wake lock is released under the tag with which it was acquired', () => {
  createDeviceAdapter().acquireWakeLock()();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('drill-run');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('drill-run');
});
