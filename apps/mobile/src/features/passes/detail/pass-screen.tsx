import {
  Card,
  IconButton,
  ListCard,
  radii,
  Skeleton,
  SkeletonGroup,
  SkeletonRow,
  spacing,
} from '@kalitka/ui';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '@/components/back-header';
import { QueryContent } from '@/components/queries/query-content';
import { getVisibleData } from '@/components/queries/query-result';
import { QueryScreen } from '@/components/queries/query-screen';
import { usePassWithAddressQuery } from '../use-pass-with-address-query';
import { copyText } from './copy-text';
import { PassActions } from './pass-actions';
import { PassCard } from './pass-card';
import { PassUses } from './pass-uses';

export function PassScreen() {
  const { t } = useTranslation('passes');
  const { id: passId } = useLocalSearchParams<{ id: string }>();
  const query = usePassWithAddressQuery(passId);
  const data = getVisibleData(query);
  const copyLinkButton = data?.pass.state === 'active' && (
    <IconButton
      icon="link-outline"
      aria-label={t('link.copy')}
      onPress={() => copyText(data.pass.linkUrl, t('link.copied'))}
    />
  );

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('detailTitle')} action={copyLinkButton} />}
      footer={data && <PassActions {...data} />}
    >
      <QueryContent query={query} skeleton={<PassSkeleton />}>
        {({ pass, address }) => (
          <>
            <PassCard pass={pass} address={address} />
            <PassUses pass={pass} />
          </>
        )}
      </QueryContent>
    </QueryScreen>
  );
}

function PassSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.skeletonCard}>
        <Skeleton width={72} height={24} />
        <Skeleton width="55%" height={20} />
        <Skeleton width="100%" height={112} radius={radii.control} />
        <Skeleton width="100%" height={40} />
      </Card>
      <ListCard>
        <SkeletonRow />
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonCard: { alignItems: 'center', gap: spacing.xl, padding: spacing.xl },
});
