import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../theme/tokens';

/** Returns the padding of scrolling content that reaches the bottom edge of a `Screen`. */
export function useListContentStyle() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: insets.bottom + spacing.xxl,
  };
}
