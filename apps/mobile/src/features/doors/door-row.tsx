import type { Door } from '@kalitka/api-client';
import { Button, ListRow, useIsNarrowLayout } from '@kalitka/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { doorCommandChanged, selectDoorCommandStatus } from './door-commands-slice';
import { getDoorIcon } from './door-icon';
import { openDoor } from './open-door';

const OPENED_DISPLAY_DURATION_MS = 3_000;

export function DoorRow({ door }: { door: Door }) {
  const { t } = useTranslation(['doors', 'common']);
  const dispatch = useAppDispatch();
  const isNarrowLayout = useIsNarrowLayout();
  const isOnline = useIsOnline();
  const status = useAppSelector((state) => selectDoorCommandStatus(state, door.id));
  const isOpened = status === 'opened';
  const panelStatus = door.online ? t('online') : t('offline');

  useEffect(() => {
    if (!isOpened) return;
    const resetStatus = () => dispatch(doorCommandChanged({ doorId: door.id, status: 'idle' }));
    const timer = setTimeout(resetStatus, OPENED_DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, door.id, isOpened]);

  return (
    <ListRow
      icon={isNarrowLayout ? undefined : getDoorIcon(door)}
      iconTone={door.online ? 'accent' : 'neutral'}
      title={door.name}
      subtitle={isOnline ? panelStatus : t('common:offline.required')}
      trailing={
        // An offline panel keeps its button: the reported status can lag behind the panel.
        <Button
          size="compact"
          variant={getButtonVariant(door, isOpened)}
          icon={isOpened ? 'checkmark' : 'lock-open-outline'}
          label={isOpened ? t('opened') : t('open')}
          aria-label={t(isOpened ? 'doorOpened' : 'openDoor', { name: door.name })}
          isLoading={status === 'opening'}
          isDisabled={!isOnline}
          onPress={() => dispatch(openDoor(door))}
        />
      }
    />
  );
}

function getButtonVariant(door: Door, isOpened: boolean) {
  if (isOpened) return 'success';
  return door.online ? 'primary' : 'secondary';
}
