import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { navigateHome } from '@/components/navigation';
import { FONT_SOURCES, ThemeProvider, usePalette } from '@/components/theme';
import { RecoveryScreen } from '@/features/backup/RecoveryScreen';
import { useData, useServices } from '@/state/AppProvider';

function Navigator() {
  const palette = usePalette();
  const { reminders } = useServices();
  const isSetUp = useData((state) => state.settings.disclaimerAcceptedAt !== null);

  useEffect(() => reminders.addTapListener(navigateHome), [reminders]);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
      <Stack.Protected guard={isSetUp}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="drill/[id]" />
        <Stack.Screen name="run/[id]" options={{ gestureEnabled: false, animation: 'fade' }} />
        <Stack.Screen name="result" options={{ gestureEnabled: false, animation: 'fade' }} />
        <Stack.Screen name="settings" />
        <Stack.Screen name="library/index" />
        <Stack.Screen name="library/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={!isSetUp}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const status = useData((state) => state.status);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      {status === 'unreadable' ? <RecoveryScreen /> : <Navigator />}
    </ThemeProvider>
  );
}
