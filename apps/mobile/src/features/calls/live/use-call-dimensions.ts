import { spacing } from '@kalitka/ui';
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

const REGULAR_DIMENSIONS = { gap: spacing.xl, padding: spacing.xxxl, buttonSize: 72 };
const COMPACT_DIMENSIONS = { gap: spacing.md, padding: spacing.md, buttonSize: 56 };

export function useCallDimensions() {
  const { width, height } = useWindowDimensions();
  const dimensions = height < MIN_REGULAR_WINDOW_HEIGHT ? COMPACT_DIMENSIONS : REGULAR_DIMENSIONS;
  return { ...dimensions, isLandscape: width > height };
}
