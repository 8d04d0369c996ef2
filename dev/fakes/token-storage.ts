import type { TokenStorage, Tokens } from '@kalitka/api-client';

interface FakeTokenStorage extends TokenStorage {
  tokens: Tokens | null;
  /** While `true`, reads fail as they do before the phone's first unlock. */
  isLocked: boolean;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const storage: FakeTokenStorage = {
    tokens: null,
    isLocked: false,
    async loadTokens() {
      if (storage.isLocked) throw new Error('The keychain is locked');
      return storage.tokens;
    },
    async saveTokens(tokens) {
      storage.tokens = tokens;
    },
    async clearTokens() {
      storage.tokens = null;
    },
  };
  return storage;
}
