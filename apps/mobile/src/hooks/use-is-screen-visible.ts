import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { AppState } from 'react-native';
import { useAppStateChange } from './use-app-state-change';

/** False while another screen covers this one, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');
  useAppStateChange((appState) => setIsInBackground(appState === 'background'));
  return isFocused && !isInBackground;
}
