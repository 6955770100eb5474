import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme';

import { RunText } from './RunText';

interface DrillLayoutProps {
  hint?: string;
  /** The response buttons, under the thumbs. */
  controls?: ReactNode;
  /** The stimulus, centred in the remaining space. */
  children: ReactNode;
}

export function DrillLayout({ hint, controls, children }: DrillLayoutProps) {
  return (
    <View style={styles.layout}>
      <View style={styles.stage}>{children}</View>
      {hint !== undefined && (
        <RunText variant="caption" tone="neutral">
          {hint}
        </RunText>
      )}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: SPACING.md },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
