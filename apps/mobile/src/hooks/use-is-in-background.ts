import { useState } from 'react';
import { AppState } from 'react-native';
import { useAppStateChange } from './use-app-state-change';

export function useIsInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useAppStateChange(setAppState);
  return appState === 'background';
}
