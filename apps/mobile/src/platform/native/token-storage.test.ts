import * as SecureStore from 'expo-secure-store';
import { nativeTokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

it('saves the tokens so that a locked phone can read them', async () => {
  await nativeTokenStorage.saveTokens(tokens);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', JSON.stringify(tokens), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it.each([
  { storedValue: JSON.stringify(tokens), expected: tokens },
  { storedValue: null, expected: null },
])('loads the stored value $storedValue', async ({ storedValue, expected }) => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(storedValue);

  expect(await nativeTokenStorage.loadTokens()).toEqual(expected);
});

it('does not report a keychain error as missing tokens', async () => {
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(nativeTokenStorage.loadTokens()).rejects.toThrow();
});
