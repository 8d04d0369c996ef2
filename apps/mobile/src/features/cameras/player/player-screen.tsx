import { toApiError, useGetCameraQuery } from '@kalitka/api-client';
import { EmptyState, radii, SCREEN_MARGIN, Skeleton, SkeletonGroup } from '@kalitka/ui';
import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '@/components/back-header';
import { QueryContent } from '@/components/queries/query-content';
import { parseTime } from '../archive/unix-time';
import { CameraPlayer } from './camera-player';
import { DarkScreen } from './dark-screen';

export function PlayerScreen() {
  const { t } = useTranslation('cameras');
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  const query = useGetCameraQuery({ cameraId: id });
  const isAccessDenied = toApiError(query.error).status === 404;
  const requestedTime = at && dayjs(at).isValid() ? parseTime(at) : null;

  if (query.currentData && !isAccessDenied) {
    return (
      <CameraPlayer key={`${id}/${at}`} camera={query.currentData} requestedTime={requestedTime} />
    );
  }

  return (
    <DarkScreen header={<BackHeader title={t('player.title')} />}>
      {isAccessDenied ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t('player.noAccess.title')}
          message={t('player.noAccess.message')}
        />
      ) : (
        <QueryContent query={query} skeleton={<PlayerSkeleton />}>
          {() => null}
        </QueryContent>
      )}
    </DarkScreen>
  );
}

function PlayerSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height="auto" radius={0} style={styles.video} />
      <Skeleton width="70%" height={36} radius={radii.full} style={styles.control} />
      <Skeleton height={196} radius={radii.card} style={styles.control} />
      <Skeleton height={52} radius={radii.control} style={styles.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', aspectRatio: 16 / 9 },
  control: { marginHorizontal: SCREEN_MARGIN },
});
