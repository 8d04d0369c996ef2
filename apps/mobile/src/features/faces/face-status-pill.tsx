import type { FaceProfile, FaceState } from '@kalitka/api-client';
import { StatusPill, type Tone } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { SyncStatusPill } from '@/components/sync-status-pill';

const STATE_TONES: Record<FaceState, Tone> = {
  none: 'neutral',
  pending: 'info',
  active: 'success',
  failed: 'danger',
};

export function FaceStatusPill({ face: { state, syncStatus } }: { face: FaceProfile }) {
  const { t } = useTranslation('faces');
  // A pending or failed enrolment has never opened the door, so its sync status is irrelevant.
  if (syncStatus !== 'synced' && (state === 'active' || state === 'none')) {
    return <SyncStatusPill syncStatus={syncStatus} />;
  }
  return <StatusPill tone={STATE_TONES[state]} label={t(`states.${state}`)} />;
}
