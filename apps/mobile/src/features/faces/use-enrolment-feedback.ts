import type { FaceState } from '@kalitka/api-client';
import { triggerHaptic } from '@kalitka/ui';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '@/components/toast';

/** Signals the end of an enrolment with a haptic, because the user is looking at the panel. */
export function useEnrolmentFeedback(state: FaceState) {
  const { t } = useTranslation('faces');
  const previousState = useRef(state);

  useEffect(() => {
    const wasPending = previousState.current === 'pending';
    previousState.current = state;
    if (wasPending && state === 'failed') triggerHaptic('error');
    if (wasPending && state === 'active') {
      triggerHaptic('success');
      showSuccessToast(t('enrolled'));
    }
  }, [state, t]);
}
