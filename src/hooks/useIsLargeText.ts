import { useWindowDimensions } from 'react-native';

// A window of 390 points is below this from a font scale of 1.45, and one of 320 from 1.2.
const MIN_SCALED_WIDTH = 270;

/** True when the text is so large for the window that a row must stack or drop its decoration. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
