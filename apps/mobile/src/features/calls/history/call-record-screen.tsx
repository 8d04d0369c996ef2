import { useGetCallQuery } from '@kalitka/api-client';
import { ListCard, radii, Skeleton, SkeletonGroup, SkeletonRow } from '@kalitka/ui';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '@/components/back-header';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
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
    <SkeletonGroup>
      <Skeleton height="auto" radius={radii.card} style={styles.snapshot} />
      <ListCard>
        <SkeletonRow />
        <SkeletonRow />
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  snapshot: { width: '100%', aspectRatio: 1 },
});
