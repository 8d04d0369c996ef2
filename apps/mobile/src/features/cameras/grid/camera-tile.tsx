import type { Camera } from '@kalitka/api-client';
import { ImageTile } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '@/connectivity/use-is-online';
import { getPlayerHref } from '@/navigation/hrefs';

interface CameraTileProps {
  camera: Camera;
  /**
   * When the camera list was fetched. As a URL parameter it reloads the snapshot with each fetch,
   * and names the last cached image after an offline start.
   */
  fetchedAtMs: number | undefined;
  radius?: number;
  style: StyleProp<ViewStyle>;
}

export function CameraTile({ camera, fetchedAtMs = 0, radius, style }: CameraTileProps) {
  const { t } = useTranslation('cameras');
  const isOnline = useIsOnline();
  return (
    <ImageTile
      uri={`${camera.snapshotUrl}?v=${fetchedAtMs}`}
      // A constant key keeps the previous snapshot on screen while the next one loads.
      imageProps={{ recyclingKey: camera.id }}
      caption={camera.name}
      aria-label={t(camera.online ? 'tile.label' : 'tile.offlineLabel', { name: camera.name })}
      unavailableMessage={camera.online ? undefined : t('player.cameraOffline.title')}
      placeholderIcon="videocam-outline"
      isDimmed={!isOnline}
      onPress={() => router.navigate(getPlayerHref(camera.id))}
      radius={radius}
      style={style}
    />
  );
}
