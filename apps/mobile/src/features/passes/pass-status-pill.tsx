import { StatusPill } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { SyncStatusPill } from '@/components/sync-status-pill';
import { isAwaitingOperator, type PassStatus } from './pass-status';

const STATUS_TONES = {
  active: 'success',
  scheduled: 'info',
  expired: 'neutral',
  revoked: 'danger',
} as const;

export function PassStatusPill({ status }: { status: PassStatus }) {
  const { t } = useTranslation('passes');
  if (isAwaitingOperator(status)) return <SyncStatusPill syncStatus={status} />;
  return <StatusPill tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
