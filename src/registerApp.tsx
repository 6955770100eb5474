import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services';
import { AppProvider } from '@/state/AppProvider';

export function registerApp(services: Services): void {
  // RootLayout hides the splash screen once the fonts and the data have loaded.
  void preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(function App() {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  });
}
