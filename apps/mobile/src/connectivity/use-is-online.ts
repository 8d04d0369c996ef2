import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from './connectivity-slice';

/** `false` when the phone has no network or the server does not answer. */
export function useIsOnline() {
  return useAppSelector(selectIsOnline);
}
