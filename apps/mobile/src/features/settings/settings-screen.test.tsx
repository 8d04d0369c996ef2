import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiStub, buildError } from '@test/api-stub';
import { fillField, pressButton, selectOption, toggleSwitch } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { renderApp, restartApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

const route = '/settings';

async function signOut() {
  await screen.findByText('Anna');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

it.each([
  { name: /Intercom calls/, field: 'notifyCalls' },
  { name: /Camera events/, field: 'notifyEvents' },
  { name: /Barrier/, field: 'notifyBarrier' },
])('saves the $field toggle', async ({ name, field }) => {
  await renderApp({ route });

  await toggleSwitch(name);

  await waitFor(() => expect(apiStub.state.profile).toHaveProperty(field, false));
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

it('moves a toggle back when saving fails', async () => {
  apiStub.setResponse('PATCH /me', buildError(503, 'service_unavailable'));
  await renderApp({ route });

  await toggleSwitch(/Barrier/);

  await screen.findByText(/service is unavailable/);
  expect(await screen.findByRole('switch', { name: /Barrier/, checked: true })).toBeOnTheScreen();
});

it('saves the name', async () => {
  await renderApp({ route });

  await pressButton(/Anna/);
  await fillField('Name', 'Anna Petrova');
  await pressButton('Save');

  expect(await screen.findByText('Anna Petrova')).toBeOnTheScreen();
});

it('applies the language at once', async () => {
  await renderApp({ route });

  await selectOption('Русский');

  expect(await screen.findByRole('heading', { name: 'Настройки' })).toBeOnTheScreen();
});

it('sends the language to the server', async () => {
  await renderApp({ route });

  await selectOption('Русский');

  await waitFor(() => expect(apiStub.state.profile.language).toBe('ru'));
});

it('sends a language chosen offline when the network is back', async () => {
  setNetworkConnected(false);
  await renderApp({ route });
  await selectOption('Русский');

  setNetworkConnected(true);

  await waitFor(() => expect(apiStub.state.profile.language).toBe('ru'));
});

it('keeps the dark theme after a restart', async () => {
  await renderApp({ route });
  await selectOption('Dark');

  await restartApp({ route });

  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#F3F4F6',
  });
});

it('deletes the tokens at sign-out', async () => {
  const { adapters } = await renderApp({ route });

  await signOut();

  await waitFor(() => expect(adapters.tokenStorage.tokens).toBeNull());
});

it('deletes the stored responses at sign-out', async () => {
  await renderApp({ route });

  await signOut();
  await screen.findByLabelText('Phone number');
  await restartApp();

  expect(await AsyncStorage.getItem('persist:root')).not.toMatch(/Anna|Lesnaya/);
});

it('deletes the cached images at sign-out', async () => {
  await renderApp({ route });
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

  await signOut();

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});

it('stays signed in when the server cannot end the session', async () => {
  apiStub.setResponse('POST /auth/sign-out', buildError(503, 'service_unavailable'));
  const { adapters } = await renderApp({ route });

  await signOut();

  expect(await screen.findByText(/service is unavailable/)).toBeOnTheScreen();
  expect(adapters.tokenStorage.tokens).not.toBeNull();
});

it('deletes the account after a confirmation', async () => {
  await renderApp({ route });

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  expect(apiStub.getRequests('DELETE /me')).toHaveLength(1);
});
