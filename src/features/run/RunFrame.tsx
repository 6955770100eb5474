import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RUN_COLORS, SPACING } from '@/components/theme';

const HEADER_HEIGHT = 80;
const MARGIN = SPACING.lg;

/** The size of the frame's body, known before layout so that a stimulus needs one render. */
export function useDrillArea() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * MARGIN,
      height: height - top - bottom - HEADER_HEIGHT - MARGIN,
    }),
    [width, height, top, bottom],
  );
}

export function RunFrame({ header, children }: { header: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      testID="run-screen"
      colors={RUN_COLORS.gradient}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom + MARGIN }]}
    >
      <View style={styles.column}>
        <View style={styles.header}>{header}</View>
        <View style={styles.body}>{children}</View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: MARGIN },
  header: { height: HEADER_HEIGHT, paddingTop: SPACING.md, gap: SPACING.md },
  body: { flex: 1 },
});
