import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/components/theme';

/** The inner width of a card. It is derived from the window, so that a chart needs no layout pass. */
export function useChartWidth(): number {
  const screenPadding = SPACING.lg;
  const cardPadding = SPACING.lg;
  const columnWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  return columnWidth - 2 * (screenPadding + cardPadding);
}
