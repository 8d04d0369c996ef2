import type { TokenStorage } from '@kalitka/api-client';
import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tokens';
// With the default accessibility, a locked iPhone cannot read the tokens to answer a call.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  async loadTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  saveTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
};
