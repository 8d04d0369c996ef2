import { Button, spacing } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/connectivity/use-is-online';
import type { PagedQueryResult } from '../queries/query-result';

/** Loads the next page on a press, which also retries a page that failed to load. */
export function ShowEarlierButton({ query }: { query: PagedQueryResult<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) return null;

  return (
    <Button
      variant="ghost"
      label={t('actions.showEarlier')}
      isLoading={query.isFetching}
      onPress={() => query.fetchNextPage()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
