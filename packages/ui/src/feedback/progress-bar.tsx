import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-provider';
import { radii } from '../theme/tokens';

interface ProgressBarProps {
  /** The completed fraction, clamped to the range from 0 to 1. */
  progress: number;
  'aria-label': string;
}

export function ProgressBar({ progress, 'aria-label': accessibleName }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibleName}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
}));
