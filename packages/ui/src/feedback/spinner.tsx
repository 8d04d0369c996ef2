import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  color?: ColorName;
}

/** A decorative activity indicator. The enclosing element reports the busy state. */
export function Spinner({ color = 'accent', ...indicatorProps }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} {...indicatorProps} />;
}
