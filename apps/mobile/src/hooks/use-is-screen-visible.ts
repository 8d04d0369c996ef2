import { useIsFocused } from 'expo-router';
import { useIsInBackground } from './use-is-in-background';

/** False while another screen covers this one, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  return isFocused && !isInBackground;
}
