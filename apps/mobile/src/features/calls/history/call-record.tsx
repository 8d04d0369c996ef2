import type { Call } from '@kalitka/api-client';
import { Button, ListCard, ListRow } from '@kalitka/ui';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { formatUserName } from '@/features/auth/user-name';
import { useDateFormat } from '@/i18n/use-date-format';
import { getPlayerHref } from '@/navigation/hrefs';
import { useCallAddressLine } from '../use-call-address-line';
import { CallStatePill } from './call-state-pill';
import { RecordSnapshot } from './record-snapshot';
import { formatTalkDuration } from './talk-duration';

function getAnswererName({ answerer, endReason }: Call, t: TFunction<'calls'>): string | null {
  if (endReason === 'answered_on_handset') return t('record.handset');
  if (!answerer) return null;
  return answerer.isCurrentUser ? t('record.you') : formatUserName(answerer);
}

export function CallRecord({ call }: { call: Call }) {
  const { t } = useTranslation('calls');
  const { formatDay, formatTime } = useDateFormat();
  const addressLine = useCallAddressLine(call);
  const answererName = getAnswererName(call, t);
  const talkDuration = formatTalkDuration(call);
  const { archiveCameraId, startedAt } = call;

  return (
    <>
      <RecordSnapshot url={call.snapshotUrl} />
      {archiveCameraId !== null && (
        <Button
          label={t('record.goToArchive')}
          icon="play-circle-outline"
          onPress={() => router.navigate(getPlayerHref(archiveCameraId, startedAt))}
        />
      )}
      <ListCard>
        <ListRow
          icon="time-outline"
          title={formatTime(startedAt)}
          subtitle={formatDay(startedAt)}
          trailing={<CallStatePill state={call.state} />}
        />
        <ListRow icon="home-outline" title={addressLine} subtitle={t('record.address')} />
        {answererName !== null && (
          <ListRow
            icon="person-outline"
            title={answererName}
            subtitle={call.state === 'opened' ? t('record.openedBy') : t('record.answeredBy')}
          />
        )}
        {talkDuration !== null && (
          <ListRow icon="timer-outline" title={talkDuration} subtitle={t('record.duration')} />
        )}
      </ListCard>
    </>
  );
}
