import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { History } from '@/domain/history';
import { useRuntime } from '@/state/AppProvider';

/**
 * Returns the history, subscribed only while the screen is focused. A tab stays mounted behind a
 * run, whose checkpoints would otherwise render it while reaction times are being measured.
 */
export function useFocusedHistory(): History {
  const { dataStore } = useRuntime();
  const [history, setHistory] = useState(() => dataStore.getState().history);
  useFocusEffect(
    useCallback(() => {
      setHistory(dataStore.getState().history);
      return dataStore.subscribe((state) => setHistory(state.history));
    }, [dataStore]),
  );
  return history;
}
