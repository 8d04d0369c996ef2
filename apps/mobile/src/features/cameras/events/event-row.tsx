import type { CameraEvent } from '@kalitka/api-client';
import { ListRow, RowThumbnail, StatusPill } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/i18n/use-date-format';
import { getPlayerHref } from '@/navigation/hrefs';
import { EVENT_TONES } from './event-types';

/** On a 320-point screen this moves every type's pill under the text, not only the long ones. */
const MIN_TEXT_WIDTH = 120;

export function EventRow({ event }: { event: CameraEvent }) {
  const { t } = useTranslation('cameras');
  const time = useDateFormat().formatTimeWithSeconds(event.at);
  const typeLabel = t(`events.types.${event.type}`);
  return (
    <ListRow
      title={event.cameraName}
      subtitle={time}
      minTextWidth={MIN_TEXT_WIDTH}
      aria-label={`${typeLabel}, ${event.cameraName}, ${time}`}
      leading={<RowThumbnail uri={event.thumbUrl} placeholderIcon="flash-outline" />}
      trailing={<StatusPill label={typeLabel} tone={EVENT_TONES[event.type]} />}
      onPress={() => router.navigate(getPlayerHref(event.cameraId, event.at))}
    />
  );
}
