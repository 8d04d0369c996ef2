import type { SyncStatus } from '@kalitka/api-client';
import { StatusPill } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';

/** Marks a code, plate or face whose latest change the operator has not confirmed. */
export function SyncStatusPill({ syncStatus }: { syncStatus: Exclude<SyncStatus, 'synced'> }) {
  const { t } = useTranslation();
  return <StatusPill tone="warning" label={t(`syncStatuses.${syncStatus}`)} />;
}
