import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateChange(onChange: (appState: AppStateStatus) => void) {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
