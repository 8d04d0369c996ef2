import { type CameraEvent, useListCameraEventsQuery } from '@kalitka/api-client';
import { ImageTile, SCREEN_MARGIN, SectionHeader, Text } from '@kalitka/ui';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/queries/query-content';
import { useDateFormat } from '@/i18n/use-date-format';
import { parseTime, type UnixTime } from '../archive/unix-time';
import { STRIP_TILE_SIZE, TileStrip, TileStripSkeleton } from '../tile-strip';

const RECENT_EVENT_COUNT = 10;

interface RecentEventsProps {
  cameraId: string;
  onSeek(time: UnixTime): void;
}

export const RecentEvents = memo(function RecentEvents({ cameraId, onSeek }: RecentEventsProps) {
  const { t } = useTranslation(['cameras', 'common']);
  const { formatTime, formatShortDay, formatRelativeDateTime } = useDateFormat();
  const query = useListCameraEventsQuery({ cameraId, limit: RECENT_EVENT_COUNT });
  const openEvents = () => router.navigate({ pathname: '/events', params: { cameraId } });

  function renderTile({ id, type, at, thumbUrl }: CameraEvent) {
    const typeLabel = t(`events.types.${type}`);
    const timeLabel = dayjs().isSame(at, 'day') ? formatTime(at) : formatShortDay(at);
    return (
      <ImageTile
        key={id}
        uri={thumbUrl}
        caption={`${timeLabel} · ${typeLabel}`}
        aria-label={`${typeLabel}, ${formatRelativeDateTime(at)}`}
        placeholderIcon="flash-outline"
        onPress={() => onSeek(parseTime(at))}
        style={STRIP_TILE_SIZE}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('events.title')}
        action={{ label: t('common:actions.seeAll'), onPress: openEvents }}
      />
      <QueryContent query={query} skeleton={<TileStripSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="textSecondary">{t('events.emptyHint')}</Text>
          ) : (
            <TileStrip parentPadding={SCREEN_MARGIN}>{items.map(renderTile)}</TileStrip>
          )
        }
      </QueryContent>
    </>
  );
});
