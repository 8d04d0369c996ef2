import { spacing } from '@kalitka/ui';
import { STRIP_TILE_SIZE, TileStrip, TileStripSkeleton } from '../tile-strip';
import { CameraTile } from './camera-tile';
import { useCamerasQuery } from './use-cameras-query';

/** An address's camera snapshots, for use inside a `Card`. */
export function CameraStrip({ addressId }: { addressId: string }) {
  const { currentData, fulfilledTimeStamp, isLoading } = useCamerasQuery(addressId);

  if (isLoading) return <TileStripSkeleton />;
  if (!currentData?.items.length) return null;

  return (
    <TileStrip parentPadding={spacing.lg}>
      {currentData.items.map((camera) => (
        <CameraTile
          key={camera.id}
          camera={camera}
          fetchedAtMs={fulfilledTimeStamp}
          style={STRIP_TILE_SIZE}
        />
      ))}
    </TileStrip>
  );
}
