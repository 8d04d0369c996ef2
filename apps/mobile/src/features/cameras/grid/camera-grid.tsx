import type { Camera } from '@kalitka/api-client';
import { radii, SectionHeader, Skeleton, SkeletonGroup, spacing } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CameraTile } from './camera-tile';

const CAMERA_GROUPS: Camera['group'][] = ['yard', 'floor', 'personal'];

interface CameraGridProps {
  cameras: Camera[];
  fetchedAtMs: number | undefined;
}

export function CameraGrid({ cameras, fetchedAtMs }: CameraGridProps) {
  const { t } = useTranslation('cameras');

  return CAMERA_GROUPS.map((group) => {
    const groupCameras = cameras.filter((camera) => camera.group === group);
    if (groupCameras.length === 0) return null;

    // The screen's first tile takes a whole row, and so does a last tile that has no pair.
    const pairedCameras = groupCameras.filter((camera) => camera !== cameras[0]);
    if (pairedCameras.length % 2 === 1) pairedCameras.pop();
    return (
      <View key={group} style={styles.section}>
        <SectionHeader title={t(`groups.${group}`)} />
        <View style={styles.tiles}>
          {groupCameras.map((camera) => (
            <CameraTile
              key={camera.id}
              camera={camera}
              fetchedAtMs={fetchedAtMs}
              radius={pairedCameras.includes(camera) ? radii.thumbnail : radii.card}
              style={pairedCameras.includes(camera) ? styles.halfTile : styles.wideTile}
            />
          ))}
        </View>
      </View>
    );
  });
}

export function CameraGridSkeleton() {
  return (
    <SkeletonGroup style={styles.section}>
      <Skeleton width={72} height={22} />
      <View style={styles.tiles}>
        <Skeleton height="auto" radius={radii.card} style={styles.wideTile} />
        <Skeleton height="auto" radius={radii.thumbnail} style={styles.halfTile} />
        <Skeleton height="auto" radius={radii.thumbnail} style={styles.halfTile} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  wideTile: { width: '100%', aspectRatio: 16 / 9 },
  halfTile: { width: '48.3%', aspectRatio: 13 / 8 },
});
