import { useWindowDimensions } from 'react-native';

/** Below this width, in points at normal text size, a long word no longer fits beside a picture. */
const MIN_REGULAR_WIDTH = 240;

/** True when the text is so large for the window that rows omit their leading picture. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
