import type { GuestPass, PassState } from '@kalitka/api-client';
import { useCountdown } from '@/hooks/use-countdown';

export type PassStatus = PassState | 'scheduled' | 'activating' | 'revoking';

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
