import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { ThemeProvider } from '@/components/theme';
import { findDrill } from '@/content/drills';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useRuntime } from '@/state/AppProvider';

import { RunController } from './RunController';
import { createRunPlan, type RunParams } from './runRoute';

export function RunScreen() {
  const params = useLocalSearchParams<RunParams>();
  const { dataStore } = useRuntime();
  // The plan is fixed at mount, because the run's own checkpoints change the history.
  const [plan] = useState(() => {
    const drill = findDrill(params.id);
    return drill && createRunPlan(drill, params, dataStore.getState());
  });

  if (!plan) return <NotFoundScreen />;
  return (
    <ThemeProvider isAlwaysDark>
      <StatusBar style="light" />
      <RunController plan={plan} />
    </ThemeProvider>
  );
}
