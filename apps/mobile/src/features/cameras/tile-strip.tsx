import { radii, Skeleton, SkeletonGroup, spacing } from '@kalitka/ui';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

export const STRIP_TILE_SIZE = { width: 140, height: 92 };

/** A row of tiles that scrolls across its parent's horizontal padding. */
export function TileStrip({
  parentPadding,
  children,
}: PropsWithChildren<{ parentPadding: number }>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -parentPadding }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: parentPadding }}
    >
      {children}
    </ScrollView>
  );
}

export function TileStripSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton {...STRIP_TILE_SIZE} radius={radii.thumbnail} />
      <Skeleton {...STRIP_TILE_SIZE} radius={radii.thumbnail} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', gap: spacing.sm, overflow: 'hidden' },
});
