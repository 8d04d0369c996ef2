import { api, type Camera, useUpdateCameraMutation } from '@kalitka/api-client';
import { SwitchRow } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/toast';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useAppDispatch } from '@/store/hooks';

export function EventNotificationsRow({ camera }: { camera: Camera }) {
  const { t } = useTranslation(['cameras', 'common']);
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const [updateCamera] = useUpdateCameraMutation();

  async function saveSetting(eventNotificationsEnabled: boolean) {
    const cameraId = camera.id;
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getCamera', { cameraId }, (cachedCamera) => {
        cachedCamera.eventNotificationsEnabled = eventNotificationsEnabled;
      }),
    );
    const { error } = await updateCamera({
      cameraId,
      updateCameraRequest: { eventNotificationsEnabled },
    });
    if (error) {
      optimisticUpdate.undo();
      showErrorToast(error);
    }
  }

  return (
    <SwitchRow
      icon="notifications-outline"
      title={t('notifications.title')}
      subtitle={isOnline ? t('notifications.subtitle') : t('common:offline.required')}
      value={camera.eventNotificationsEnabled}
      isDisabled={!isOnline}
      onValueChange={saveSetting}
    />
  );
}
