import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RipplePicture } from '@/components/artwork/RipplePicture';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ThemeProvider } from '@/components/theme';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <Screen testID="crash-screen" isCentered>
        <EmptyState
          picture={<RipplePicture icon="build-outline" tone="caution" />}
          message={t('common.crash.body')}
          actionLabel={t('common.retry')}
          onAction={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
