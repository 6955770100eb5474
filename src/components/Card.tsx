import { View, type ViewProps } from 'react-native';

import { createStylesHook, RADIUS, SPACING } from './theme';

interface CardProps extends ViewProps {
  /** Reduces the vertical spacing, for children that are rows with a height of their own. */
  isList?: boolean;
}

export function Card({ isList, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isList && styles.list, style]} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
    boxShadow: palette.cardShadow,
  },
  list: { paddingVertical: SPACING.sm, gap: 0 },
}));
