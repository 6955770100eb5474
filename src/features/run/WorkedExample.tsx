import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, RUN_COLORS, SPACING, ThemeProvider } from '@/components/theme';
import type { DrillId } from '@/domain/drill';

import { DRILL_MODULES } from './views';

export function WorkedExample({ drillId }: { drillId: DrillId }) {
  const { t } = useTranslation();
  const { Example } = DRILL_MODULES[drillId];
  return (
    <ThemeProvider isAlwaysDark>
      <LinearGradient colors={RUN_COLORS.gradient} style={styles.panel}>
        <View aria-hidden style={styles.picture}>
          <Example />
        </View>
        <AppText variant="captionStrong" isCentered>
          {t(`tasks.${drillId}.example`)}
        </AppText>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.hero,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: RUN_COLORS.border,
  },
  picture: { minHeight: 76, alignItems: 'center', justifyContent: 'center' },
});
