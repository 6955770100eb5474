import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import type { HapticPattern } from '@/domain/run/task';
import type { Services } from '@/services';

import { createAppRuntime, type AppRuntime } from './appRuntime';
import type { DataState } from './dataStore';
import type { TimeState } from './timeStore';

const RuntimeContext = createContext<AppRuntime | null>(null);

export function AppProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [runtime] = useState(() => createAppRuntime(services));
  useEffect(() => runtime.startRuntime(), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside AppProvider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useData<Selection>(selector: (state: DataState) => Selection): Selection {
  return useStore(useRuntime().dataStore, selector);
}

export function useTime<Selection>(selector: (state: TimeState) => Selection): Selection {
  return useStore(useRuntime().timeStore, selector);
}

/** Returns a function that plays a haptic pattern, unless haptics are off in Settings. */
export function useHaptics(): (pattern: HapticPattern) => void {
  const { services, dataStore } = useRuntime();
  return useCallback(
    (pattern) => {
      if (dataStore.getState().settings.hapticsOn) services.haptics.playPattern(pattern);
    },
    [services, dataStore],
  );
}
