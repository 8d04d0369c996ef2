import type { CameraEvent } from '@kalitka/api-client';
import type { ColorName, Tone } from '@kalitka/ui';

export type EventType = CameraEvent['type'];

export const EVENT_TYPES: EventType[] = ['person', 'vehicle', 'motion'];

/** One colour per type, shared by the list's pills and the timeline's markers. */
export const EVENT_TONES: Record<EventType, Tone & ColorName> = {
  person: 'success',
  vehicle: 'info',
  motion: 'warning',
};
