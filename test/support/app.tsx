import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProvider } from '@/state/AppProvider';

import type { DumpContents } from '../../dev/storageDump';
import { createFakeServices, type FakeServices } from '../fakes';
import { createSeededStorage } from './storage';

/** Lets promises, navigation and animations run. It does not move the app's `FakeClock`. */
export async function flushUpdates(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on the real router, with `services` handed in. */
export async function launchApp(services: FakeServices, initialUrl = '/', onCommit?: () => void) {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => {
      const app = <AppProvider services={services}>{children}</AppProvider>;
      return onCommit ? (
        <Profiler id="app" onRender={onCommit}>
          {app}
        </Profiler>
      ) : (
        app
      );
    },
  });
  await flushUpdates();
  return services;
}

/** Launches an app that has finished first launch and holds `contents`. */
export function launchSeededApp(
  initialUrl = '/',
  contents: DumpContents = {},
  overrides: Partial<FakeServices> = {},
) {
  return launchApp(
    createFakeServices({ storage: createSeededStorage(contents), ...overrides }),
    initialUrl,
  );
}

/** Kills the app without any cleanup reaching storage, and launches it again. */
export function relaunchApp(services: FakeServices, initialUrl = '/') {
  const storage = services.storage.clone();
  screen.unmount();
  return launchApp(createFakeServices({ storage, clock: services.clock }), initialUrl);
}

export async function pressControl(testID: string): Promise<void> {
  fireEvent.press(screen.getByTestId(testID));
  await flushUpdates();
}

export async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

export async function moveSlider(testID: string, value: number): Promise<void> {
  fireEvent(screen.getByTestId(testID), 'slidingStart', value);
  fireEvent(screen.getByTestId(testID), 'slidingComplete', value);
  await flushUpdates();
}

/** Advances the app's clock, and renders after each timer as a device would. */
export async function advanceClock({ clock }: FakeServices, durationMs: number): Promise<void> {
  const limitMs = clock.getMonotonicMs() + durationMs;
  let hasRunTimer = true;
  while (hasRunTimer) act(() => void (hasRunTimer = clock.runNextTimer(limitMs)));
  await flushUpdates();
}

export async function emitLifecycleEvent(
  { lifecycle }: FakeServices,
  event: 'foreground' | 'interruption',
) {
  act(() => lifecycle.emitEvent(event));
  await flushUpdates();
}
