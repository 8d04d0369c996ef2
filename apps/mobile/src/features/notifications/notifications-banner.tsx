import { Banner } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNotificationPermission } from './use-notification-permission';

/** Renders nothing while notifications are allowed. */
export function NotificationsBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['notifications', 'common']);
  const { status, requestAccess } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;

  const label = status === 'denied' ? t('common:actions.openSettings') : t('banner.allow');
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('banner.title')}
      message={t('banner.message')}
      action={{ label, onPress: requestAccess }}
      style={style}
    />
  );
}
