import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useData, useRuntime } from './AppProvider';
import type { DataState } from './dataStore';

/**
 * Like `useData`, but keeps its last selection while the screen is unfocused. A tab stays mounted
 * behind a run, and a render at each checkpoint would delay the run's stimuli.
 */
export function useFocusedData<Selection>(selector: (state: DataState) => Selection): Selection {
  const { dataStore } = useRuntime();
  const isFocused = useIsFocused();
  const [lastSelection, setLastSelection] = useState(() => selector(dataStore.getState()));
  const selection = useData((state) => (isFocused ? selector(state) : lastSelection));
  if (!Object.is(selection, lastSelection)) setLastSelection(selection);
  return selection;
}
