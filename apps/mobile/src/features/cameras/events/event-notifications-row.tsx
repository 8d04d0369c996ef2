import { type Camera, useUpdateCameraMutation } from '@kalitka/api-client';
import { useTranslation } from 'react-i18next';
import { ServerSwitchRow } from '@/components/mutations/server-switch-row';
import { useIsOnline } from '@/connectivity/use-is-online';

export function EventNotificationsRow({ camera }: { camera: Camera }) {
  const { t } = useTranslation(['cameras', 'common']);
  const isOnline = useIsOnline();
  const [updateCamera] = useUpdateCameraMutation();

  function saveSetting(eventNotificationsEnabled: boolean) {
    const updateCameraRequest = { eventNotificationsEnabled };
    return updateCamera({ cameraId: camera.id, updateCameraRequest }).unwrap();
  }

  return (
    <ServerSwitchRow
      icon="notifications-outline"
      title={t('notifications.title')}
      subtitle={isOnline ? t('notifications.subtitle') : t('common:offline.required')}
      value={camera.eventNotificationsEnabled}
      saveValue={saveSetting}
    />
  );
}
