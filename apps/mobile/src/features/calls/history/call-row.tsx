import type { Call } from '@kalitka/api-client';
import { ListRow, RowThumbnail } from '@kalitka/ui';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { formatUserName } from '@/features/auth/user-name';
import { useDateFormat } from '@/i18n/use-date-format';
import { getCallRecordHref } from '@/navigation/hrefs';
import { CallStatePill } from './call-state-pill';
import { formatTalkDuration } from './talk-duration';

/** On a 320-point screen this moves every state's pill under the text, not only the long ones. */
const MIN_TEXT_WIDTH = 110;

function describeAnswerer({ answerer, endReason }: Call, t: TFunction<'calls'>): string | null {
  if (endReason === 'answered_on_handset') return t('history.onHandset');
  if (!answerer) return null;
  if (answerer.isCurrentUser) return t('history.byYou');
  return t('history.byMember', { name: formatUserName(answerer) });
}

export function CallRow({ call }: { call: Call }) {
  const { t } = useTranslation('calls');
  const { formatTime } = useDateFormat();
  const subtitle = [formatTime(call.startedAt), describeAnswerer(call, t), formatTalkDuration(call)]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      title={call.doorName}
      subtitle={subtitle}
      minTextWidth={MIN_TEXT_WIDTH}
      leading={<RowThumbnail uri={call.snapshotUrl} placeholderIcon="person-outline" />}
      trailing={<CallStatePill state={call.state} />}
      aria-label={`${call.doorName}, ${t(`states.${call.state}`)}, ${subtitle}`}
      onPress={() => router.navigate(getCallRecordHref(call.id))}
    />
  );
}
