import { EventEmitter } from 'node:events';

import { AppState, Platform } from 'react-native';

import { createLifecycleAdapter } from './lifecycle';

function listenToEvents() {
  const appState = new EventEmitter();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    appState.on(type, listener);
    return { remove: () => appState.off(type, listener) };
  });
  const events: string[] = [];
  const removeFunctions = (['foreground', 'interruption'] as const).map((event) =>
    createLifecycleAdapter().addListener(event, () => events.push(event)),
  );
  return { appState, events, removeFunctions };
}

test.each([
  ['active', 'foreground'],
  ['inactive', 'interruption'],
  ['background', 'interruption'],
])('the app state %s is reported as %s', (state, expectedEvent) => {
  const { appState, events } = listenToEvents();
  appState.emit('change', state);
  expect(events).toEqual([expectedEvent]);
});

test('blur is an interruption on Android only', () => {
  const { appState, events } = listenToEvents();
  appState.emit('blur');
  expect(events).toEqual(Platform.select({ android: ['interruption'], ios: [] }));
});

test('removing the listeners ends every subscription', () => {
  const { appState, removeFunctions } = listenToEvents();
  removeFunctions.forEach((remove) => remove());
  expect(appState.eventNames()).toEqual([]);
});
