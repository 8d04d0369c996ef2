export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Resolves to `null` when no tokens are stored; rejects when the keychain is locked. */
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

interface TokenManagerOptions {
  storage: TokenStorage;
  /** Resolves to `null` when the server has revoked the session. */
  requestAccessToken(refreshToken: string): Promise<string | null>;
  onSessionEnded(): void;
}

/**
 * Keeps the session's tokens in memory and in `storage`. Only a missing or refused refresh token
 * ends the session: a network or keychain error rejects the call and leaves the tokens in place.
 */
export function createTokenManager(options: TokenManagerOptions) {
  const { storage, requestAccessToken, onSessionEnded } = options;
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<string | null> | null = null;

  async function getTokens() {
    tokens ??= await storage.loadTokens();
    return tokens;
  }

  async function getAccessToken() {
    return (await getTokens())?.accessToken;
  }

  async function saveTokens(newTokens: Tokens) {
    await storage.saveTokens(newTokens);
    tokens = newTokens;
  }

  async function clearTokens() {
    tokens = null;
    await storage.clearTokens();
  }

  async function runRefresh() {
    const refreshToken = (await getTokens())?.refreshToken;
    const accessToken = refreshToken && (await requestAccessToken(refreshToken));
    // The user signed out during the request, so the response belongs to a former session.
    if (tokens?.refreshToken !== refreshToken) return null;
    if (!refreshToken || !accessToken) {
      onSessionEnded();
      return null;
    }
    await saveTokens({ accessToken, refreshToken });
    return accessToken;
  }

  /** Replaces `rejectedToken`. Concurrent callers share one request. */
  async function refreshAccessToken(rejectedToken: string | undefined) {
    if (tokens && tokens.accessToken !== rejectedToken) return tokens.accessToken;
    pendingRefresh ??= runRefresh().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return { getAccessToken, refreshAccessToken, saveTokens, clearTokens };
}
