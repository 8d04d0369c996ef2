import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Moves the app to the background or to the foreground. */
export function setAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  act(() => {
    for (const listener of listeners) listener(appState);
  });
}
