import { useGetCallQuery } from '@kalitka/api-client';
import { radii, Skeleton, SkeletonGroup, spacing } from '@kalitka/ui';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '@/components/back-header';
import { QueryContent } from '@/components/query-content';
import { QueryScreen } from '@/components/query-screen';
import { CallRecord } from './call-record';

export function CallRecordScreen() {
  const { t } = useTranslation('calls');
  const { id: callId } = useLocalSearchParams<{ id: string }>();
  const query = useGetCallQuery({ callId });
  const title = query.currentData?.doorName ?? t('record.title');

  return (
    <QueryScreen header={<BackHeader title={title} />} query={query}>
      <QueryContent query={query} skeleton={<CallRecordSkeleton />}>
        {(call) => <CallRecord call={call} />}
      </QueryContent>
    </QueryScreen>
  );
}

function CallRecordSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={280} radius={radii.card} />
      <Skeleton height={200} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
