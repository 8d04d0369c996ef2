import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns true on small phones and with large text, where labels take priority over decoration. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
