import type { Address } from '@kalitka/api-client';
import type { IconName } from '@kalitka/ui';

export function getAddressIcon({ role }: Address): IconName {
  return role === 'holder' ? 'home-outline' : 'people-outline';
}
