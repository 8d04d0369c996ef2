import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back, or to Home when a link opened the screen with no history. */
export function useGoBack() {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
