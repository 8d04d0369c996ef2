import {
  apiStub,
  buildAccount,
  buildError,
  buildParentsAddress,
  PARENTS_ACCOUNT_ID,
} from '@test/api-stub';
import { fillField, pressButton, toggleSwitch } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';

const route = '/settings/accounts';

async function unlinkHomeAccount() {
  await pressButton('Unlink account 100001');
  await pressButton('Unlink');
}

it('renames an address', async () => {
  await renderApp({ route });

  await pressButton('Rename Home');
  await fillField('Label', ' Dacha ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Rename Dacha' })).toBeOnTheScreen();
});

it('mutes the calls of one address', async () => {
  await renderApp({ route });

  await toggleSwitch('Calls from this address');

  await waitFor(() => expect(apiStub.state.addresses[0]?.callsMuted).toBe(true));
});

it('returns to Link account after the last account is unlinked', async () => {
  await renderApp({ route });

  await unlinkHomeAccount();

  expect(await screen.findByLabelText('Contract number')).toBeOnTheScreen();
});

it('keeps the other account after an unlink', async () => {
  apiStub.state.accounts.push(buildAccount({ id: PARENTS_ACCOUNT_ID, contractNo: '200001' }));
  apiStub.state.addresses.push(buildParentsAddress());
  await renderApp({ route });

  await unlinkHomeAccount();

  await waitFor(() => expect(screen.queryByText('Contract 100001')).not.toBeOnTheScreen());
  expect(await screen.findByRole('button', { name: 'Rename Parents' })).toBeOnTheScreen();
});

it('shows a failed unlink in the confirmation sheet', async () => {
  apiStub.setResponse('DELETE /accounts/:id', buildError(503, 'service_unavailable'));
  await renderApp({ route });

  await unlinkHomeAccount();

  expect(await screen.findByText(/service is unavailable/)).toBeOnTheScreen();
});

it('offers a family member to leave instead of unlinking', async () => {
  apiStub.state.accounts = [buildAccount({ role: 'family' })];
  await renderApp({ route });

  await pressButton('Leave family 100001');

  expect(await screen.findByText('Leave this family?')).toBeOnTheScreen();
});
