import { Card, MIN_TOUCH_TARGET, radii, Skeleton, SkeletonGroup, spacing } from '@kalitka/ui';
import { StyleSheet, View } from 'react-native';

const THUMBNAIL_HEIGHT = 92;

export function AddressCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="35%" height={20} />
        <Skeleton width="55%" height={12} />
        <View style={styles.row}>
          <Skeleton width="48%" height={THUMBNAIL_HEIGHT} radius={radii.thumbnail} />
          <Skeleton width="48%" height={THUMBNAIL_HEIGHT} radius={radii.thumbnail} />
        </View>
        <DoorRowSkeleton />
        <DoorRowSkeleton />
      </Card>
    </SkeletonGroup>
  );
}

function DoorRowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} radius={radii.full} />
      <View style={styles.doorName}>
        <Skeleton width="70%" height={16} />
      </View>
      <Skeleton width="32%" height={MIN_TOUCH_TARGET} radius={radii.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  doorName: { flex: 1, paddingHorizontal: spacing.md },
});
