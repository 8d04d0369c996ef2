import { createTokenManager } from './token-manager';

function setUpTokenManager() {
  const storage = {
    loadTokens: jest.fn().mockResolvedValue({ accessToken: 'expired', refreshToken: 'refresh' }),
    saveTokens: jest.fn(),
    clearTokens: jest.fn(),
  };
  const requestAccessToken = jest.fn().mockResolvedValue('renewed');
  const dependencies = { storage, requestAccessToken, onSessionEnded: jest.fn() };
  return { ...dependencies, manager: createTokenManager(dependencies) };
}

it('answers a late 401 for a replaced token without another refresh', async () => {
  const { manager, requestAccessToken } = setUpTokenManager();
  await manager.refreshAccessToken('expired');

  expect(await manager.refreshAccessToken('expired')).toBe('renewed');
  expect(requestAccessToken).toHaveBeenCalledTimes(1);
});

it('keeps the session after a network error and refreshes on the next call', async () => {
  const { manager, requestAccessToken, onSessionEnded } = setUpTokenManager();
  requestAccessToken.mockRejectedValueOnce(new Error('Network error'));

  await expect(manager.refreshAccessToken('expired')).rejects.toThrow('Network error');

  expect(await manager.refreshAccessToken('expired')).toBe('renewed');
  expect(onSessionEnded).not.toHaveBeenCalled();
});

it('discards a token that arrives after sign-out', async () => {
  const { manager, requestAccessToken, storage } = setUpTokenManager();
  requestAccessToken.mockImplementation(() => manager.clearTokens().then(() => 'renewed'));

  expect(await manager.refreshAccessToken('expired')).toBeNull();
  expect(storage.saveTokens).not.toHaveBeenCalled();
});

it('ends the session when the keychain has no tokens', async () => {
  const { manager, storage, onSessionEnded } = setUpTokenManager();
  storage.loadTokens.mockResolvedValue(null);

  await manager.refreshAccessToken(undefined);

  expect(onSessionEnded).toHaveBeenCalled();
});
