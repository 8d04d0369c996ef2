import { IconButton, radii, Skeleton, SkeletonGroup } from '@kalitka/ui';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { getVisibleData, QueryContent } from '@/components/query-content';
import { QueryScreen } from '@/components/query-screen';
import { usePassWithAddress } from '../use-pass-with-address';
import { copyText } from './copy-text';
import { PassActions } from './pass-actions';
import { PassCard } from './pass-card';
import { PassUses } from './pass-uses';

export function PassScreen() {
  const { t } = useTranslation('passes');
  const { id: passId } = useLocalSearchParams<{ id: string }>();
  const query = usePassWithAddress(passId);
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
      <Skeleton height={340} radius={radii.card} />
      <Skeleton height={78} radius={radii.card} />
    </SkeletonGroup>
  );
}
