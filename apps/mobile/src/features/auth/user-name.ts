import type { User } from '@kalitka/api-client';
import { formatPhone } from './phone';

/** Falls back to the phone number of a user who has not entered a name. */
export function formatUserName({ name, phone }: Pick<User, 'name' | 'phone'>): string {
  return name ?? formatPhone(phone);
}
