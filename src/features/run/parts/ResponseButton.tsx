import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';

import { TouchTarget, type TouchTargetProps } from '../TouchSurface';
import { RunText } from './RunText';

interface ResponseButtonProps extends TouchTargetProps {
  height: number;
  icon?: ReactNode;
  /** For a phase in which the task ignores responses. */
  isDimmed?: boolean;
}

/** Draws `icon` and `label`, or `children` in their place. */
export function ResponseButton({
  height,
  icon,
  isDimmed,
  style,
  children,
  ...targetProps
}: ResponseButtonProps) {
  return (
    <TouchTarget
      {...targetProps}
      style={[styles.button, { height }, isDimmed && styles.dimmed, style]}
      pressedStyle={styles.pressed}
    >
      {icon}
      {children ?? <RunText variant="subheading">{targetProps.label}</RunText>}
    </TouchTarget>
  );
}

export function ResponseRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: RUN_COLORS.border,
    backgroundColor: RUN_COLORS.surface,
  },
  dimmed: { opacity: 0.4 },
  pressed: { backgroundColor: RUN_COLORS.pressedSurface },
});
