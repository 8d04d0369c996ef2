import type { GuestPass } from '@kalitka/api-client';
import {
  Card,
  DividedRows,
  ListRow,
  SkeletonGroup,
  SkeletonRow,
  spacing,
  TextLink,
  TitleBlock,
} from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '@/components/queries/query-content';
import { useActivePassesQuery } from '../use-active-passes-query';
import { NewPassButton } from './new-pass-button';
import { PassRow } from './pass-row';

const MAX_ROW_COUNT = 3;

export function ActivePassesCard({ addressId }: { addressId: string }) {
  const { t } = useTranslation(['passes', 'common']);
  const query = useActivePassesQuery(addressId);
  const page = query.currentData;

  return (
    <Card>
      <View style={styles.header}>
        <TitleBlock
          title={t('title')}
          subtitle={page && t('usage', { used: page.activeCount, max: page.maxActiveCount })}
          style={styles.title}
        />
        <TextLink
          label={t('common:actions.seeAll')}
          aria-label={t('seeAll')}
          onPress={() => router.navigate('/passes')}
          style={styles.link}
        />
      </View>
      <QueryContent
        query={query}
        isInline
        skeleton={
          <SkeletonGroup>
            <SkeletonRow style={styles.rows} />
          </SkeletonGroup>
        }
      >
        {({ items }) => <PassRows passes={items.slice(0, MAX_ROW_COUNT)} />}
      </QueryContent>
      <NewPassButton />
    </Card>
  );
}

function PassRows({ passes }: { passes: GuestPass[] }) {
  const { t } = useTranslation('passes');
  return (
    <View style={styles.rows}>
      {passes.length === 0 && (
        <ListRow
          icon="ticket-outline"
          iconTone="neutral"
          title={t('empty.active.title')}
          subtitle={t('empty.active.message')}
        />
      )}
      <DividedRows>
        {passes.map((pass) => (
          <PassRow key={pass.id} pass={pass} />
        ))}
      </DividedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  link: { alignItems: 'flex-end' },
  rows: { marginVertical: -spacing.sm },
});
