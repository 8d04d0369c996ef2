import { type ReactNode, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ListCard } from '../lists/list-card';
import { RowContent } from '../lists/row-content';
import { useTheme } from '../theme/theme-provider';
import { ROW_THUMBNAIL_SIZE, radii, spacing } from '../theme/tokens';
import { useUiLabels } from '../ui-labels';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height = 16, radius = radii.small, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its skeletons together and exposes them to screen readers as one loading indicator. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const labels = useUiLabels();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={labels.loading}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonRowProps {
  hasThumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonRow({ hasThumbnail = false, style }: SkeletonRowProps) {
  const leading = hasThumbnail ? (
    <Skeleton width={ROW_THUMBNAIL_SIZE} height={ROW_THUMBNAIL_SIZE} radius={radii.thumbnail} />
  ) : (
    <Skeleton width={44} height={44} radius={radii.full} />
  );
  const lines = (
    <View style={styles.lines}>
      <Skeleton width="62%" height={14} />
      <Skeleton width="38%" height={10} />
    </View>
  );
  return <RowContent leading={leading} title={lines} style={style} />;
}

interface SkeletonListProps {
  rowCount?: number;
  hasTitle?: boolean;
  hasThumbnails?: boolean;
}

export function SkeletonList({ rowCount = 4, hasTitle, hasThumbnails }: SkeletonListProps) {
  const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <SkeletonGroup style={styles.list}>
      {hasTitle && <Skeleton width={72} height={22} />}
      <ListCard>
        {rowIndexes.map((rowIndex) => (
          <SkeletonRow key={rowIndex} hasThumbnail={hasThumbnails} />
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  list: { gap: spacing.md },
  lines: { gap: spacing.sm },
});
