import type { CameraEventType } from '@kalitka/api-client';
import type { ColorName, Tone } from '@kalitka/ui';

export const EVENT_TYPES: CameraEventType[] = ['person', 'vehicle', 'motion'];

/** One colour per type, shared by the list's pills and the timeline's markers. */
export const EVENT_TONES: Record<CameraEventType, Tone & ColorName> = {
  person: 'success',
  vehicle: 'info',
  motion: 'warning',
};
