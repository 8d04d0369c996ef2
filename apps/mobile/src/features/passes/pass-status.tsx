import type { GuestPass, PassState } from '@kalitka/api-client';
import { StatusPill } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { SyncStatusPill } from '@/components/sync-status-pill';
import { useCountdown } from '@/hooks/use-countdown';

export type PassStatus = PassState | 'scheduled' | 'activating' | 'revoking';

const STATUS_TONES = {
  active: 'success',
  scheduled: 'info',
  expired: 'neutral',
  revoked: 'danger',
} as const;

/** Refines the server's state. Only the server ends a pass; the phone's clock never does. */
export function usePassStatus({ state, syncStatus, validFrom }: GuestPass): PassStatus {
  const secondsUntilStart = useCountdown(state === 'active' ? Date.parse(validFrom) : null);

  if (state === 'revoked' && syncStatus === 'revoking') return 'revoking';
  if (state === 'active' && syncStatus === 'activating') return 'activating';
  return secondsUntilStart > 0 ? 'scheduled' : state;
}

export function isAwaitingOperator(status: PassStatus) {
  return status === 'activating' || status === 'revoking';
}

export function PassStatusPill({ status }: { status: PassStatus }) {
  const { t } = useTranslation('passes');
  if (isAwaitingOperator(status)) return <SyncStatusPill syncStatus={status} />;
  return <StatusPill tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
