import type { Door } from '@kalitka/api-client';
import type { IconName } from '@kalitka/ui';

export function getDoorIcon({ kind, isBarrier }: Pick<Door, 'kind' | 'isBarrier'>): IconName {
  if (isBarrier) return 'car-outline';
  return kind === 'gate' ? 'walk-outline' : 'business-outline';
}
