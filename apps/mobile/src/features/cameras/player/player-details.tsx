import type { Camera } from '@kalitka/api-client';
import { ListCard, spacing, useListContentStyle } from '@kalitka/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OnlineButton } from '@/components/mutations/online-button';
import { RecentExportsRow } from '@/features/clips/recent-exports-row';
import { EventNotificationsRow } from '../events/event-notifications-row';
import { RecentEvents } from '../events/recent-events';
import { DayChips } from '../timeline/day-chips';
import type { TimelineProps } from '../timeline/timeline';
import { TimelineCard } from '../timeline/timeline-card';

interface PlayerDetailsProps extends TimelineProps {
  camera: Camera;
  onDownloadPress(): void;
}

/** The sections that do not follow the playback are memoised, because a seek waits for this render. */
export function PlayerDetails({ camera, playback, viewport, onDownloadPress }: PlayerDetailsProps) {
  const { t } = useTranslation('clips');
  const contentStyle = useListContentStyle();

  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
      <DayChips playback={playback} />
      <TimelineCard playback={playback} viewport={viewport} />
      <OnlineButton
        label={t('download.title')}
        icon="download-outline"
        variant="secondary"
        onPress={onDownloadPress}
      />
      <RecentEvents cameraId={camera.id} onSeek={playback.seekTo} />
      <CameraOptions camera={camera} />
    </ScrollView>
  );
}

const CameraOptions = memo(function CameraOptions({ camera }: { camera: Camera }) {
  return (
    <ListCard>
      <EventNotificationsRow camera={camera} />
      <RecentExportsRow />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.lg },
});
