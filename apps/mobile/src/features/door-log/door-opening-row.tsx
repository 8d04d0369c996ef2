import type { DoorOpening, OpeningMethod } from '@kalitka/api-client';
import { type IconName, ListRow, StatusPill, type Tone } from '@kalitka/ui';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDetailSeparator } from '@/components/use-detail-separator';
import { formatUserName } from '@/features/auth/user-name';
import { useDateFormat } from '@/i18n/use-date-format';
import { getPassHref } from '@/navigation/hrefs';

const METHOD_BADGES: Record<OpeningMethod, { icon: IconName; iconTone: Tone }> = {
  app: { icon: 'phone-portrait-outline', iconTone: 'accent' },
  call: { icon: 'call-outline', iconTone: 'warning' },
  face: { icon: 'scan-outline', iconTone: 'success' },
  guest: { icon: 'keypad-outline', iconTone: 'info' },
};

function getOpenerName(opening: DoorOpening, t: TFunction<'doorLog'>) {
  if (opening.method === 'guest') return opening.guestName ?? t('openers.guest');
  if (opening.isCurrentUser) return t('openers.currentUser');
  if (!opening.userPhone) return t('openers.deletedUser');
  return formatUserName({ name: opening.userName, phone: opening.userPhone });
}

export function DoorOpeningRow({ opening }: { opening: DoorOpening }) {
  const { t } = useTranslation('doorLog');
  const { formatTime } = useDateFormat();
  const separator = useDetailSeparator();
  const { method, result, passId } = opening;

  return (
    <ListRow
      {...METHOD_BADGES[method]}
      title={getOpenerName(opening, t)}
      subtitle={[formatTime(opening.at), opening.doorName, t(`methods.${method}`)].join(separator)}
      trailing={
        result !== 'opened' && (
          <StatusPill
            tone={result === 'unreachable' ? 'danger' : 'warning'}
            label={t(`results.${result}`)}
          />
        )
      }
      onPress={passId ? () => router.navigate(getPassHref(passId)) : undefined}
    />
  );
}
