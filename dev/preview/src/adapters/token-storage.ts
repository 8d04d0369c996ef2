import type { TokenStorage } from '@kalitka/api-client';

const TOKENS_KEY = 'tokens';

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
