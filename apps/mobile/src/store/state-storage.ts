import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import type { Storage } from 'redux-persist';

const READ_RETRY_DELAY_MS = 1_000;

/**
 * A VoIP push can start the app before the first unlock after a reboot, while its files are still
 * encrypted. redux-persist treats a failed read as an empty store, which would sign the user out.
 */
async function readItemWhenUnlocked(key: string): Promise<string | null> {
  try {
    return await AsyncStorage.getItem(key);
  } catch (error) {
    if (AppState.currentState === 'active') throw error;
    await new Promise((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
    return readItemWhenUnlocked(key);
  }
}

export const stateStorage: Storage = {
  getItem: readItemWhenUnlocked,
  setItem: AsyncStorage.setItem,
  removeItem: AsyncStorage.removeItem,
};
