import {
  Button,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  Screen,
  SkeletonList,
  spacing,
} from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/back-header';
import { useRefetchAll } from '@/components/queries/use-refetch-all';
import { type CallCheck, useCallChecks } from './use-call-checks';

export function CallCheckScreen() {
  const { t } = useTranslation('settings');
  const refetchAll = useRefetchAll();
  const checks = useCallChecks();
  const isChecking = checks.some(({ isPassed }) => isPassed === undefined);
  const failureCount = checks.filter(({ isPassed }) => !isPassed).length;
  const isReady = failureCount === 0;

  return (
    <Screen header={<BackHeader title={t('callCheck.title')} />} onRefresh={refetchAll}>
      {isChecking ? (
        <>
          <EmptyState
            icon="pulse-outline"
            tone="neutral"
            title={t('callCheck.checking')}
            style={styles.summary}
          />
          <SkeletonList rowCount={checks.length} />
        </>
      ) : (
        <>
          <EmptyState
            icon={isReady ? 'checkmark' : 'alert'}
            tone={isReady ? 'success' : 'warning'}
            title={
              isReady ? t('callCheck.ready') : t('callCheck.problems', { count: failureCount })
            }
            style={styles.summary}
          />
          <ListCard>
            {checks.map((check) => (
              <CallCheckRow key={check.title} check={check} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function CallCheckRow({
  check: { icon, title, description, isPassed, fix },
}: {
  check: CallCheck;
}) {
  return (
    <View>
      <ListRow
        icon={icon}
        iconTone={isPassed ? 'neutral' : 'warning'}
        title={title}
        subtitle={description}
        trailing={isPassed && <Icon name="checkmark-circle" size={24} color="success" />}
      />
      {!isPassed && (
        <Button {...fix} size="compact" aria-label={`${title}: ${fix.label}`} style={styles.fix} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, paddingVertical: spacing.sm },
  fix: { marginBottom: spacing.md },
});
