import type { Call } from '@kalitka/api-client';
import { StatusPill, type Tone } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';

const STATE_TONES: Record<Call['state'], Tone> = {
  ringing: 'warning',
  answered: 'info',
  missed: 'danger',
  opened: 'success',
};

export function CallStatePill({ state }: { state: Call['state'] }) {
  const { t } = useTranslation('calls');
  return <StatusPill label={t(`states.${state}`)} tone={STATE_TONES[state]} />;
}
