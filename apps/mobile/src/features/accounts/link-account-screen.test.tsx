import {
  apiStub,
  buildAddress,
  buildError,
  STUB_CONTRACT_PASSWORD,
  STUB_SMS_CODE,
} from '@test/api-stub';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const LINK_ROUTE = 'POST /accounts/link';

async function submitContract({ contractNo = '200001', password = STUB_CONTRACT_PASSWORD } = {}) {
  await renderApp({ route: '/link-account' });
  await fillField('Contract number', contractNo);
  await fillField('Contract password', password);
  await pressButton('Link account');
}

it('shows the linked address on Addresses as the active one', async () => {
  await submitContract();

  expect(await screen.findByRole('radio', { name: /^Parents/ })).toBeChecked();
});

it('links a contract of the second operator by SMS code', async () => {
  await renderApp({ route: '/link-account' });
  await selectOption('Operator B');
  await fillField('Contract number', '200001');
  await selectOption('SMS code');

  await pressButton('Send code');
  await screen.findByText(/^Sent to the phone number/);
  await fillField('Code from the SMS', STUB_SMS_CODE);
  await pressButton('Link account');

  await screen.findByText('Account linked');
  expect(apiStub.getRequests(LINK_ROUTE)[0]?.body).toEqual({
    operator: 'opB',
    contractNo: '200001',
    code: STUB_SMS_CODE,
  });
});

it('marks empty fields without a request', async () => {
  await submitContract({ contractNo: ' ', password: '' });

  expect(await screen.findByText('Enter the contract number.')).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(apiStub.getRequests(LINK_ROUTE)).toHaveLength(0);
});

it('keeps the input after a wrong password', async () => {
  await submitContract({ password: 'wrong' });

  expect(await screen.findByText('Wrong contract number or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Contract number')).toHaveDisplayValue('200001');
});

it.each([
  { status: 409, code: 'contract_already_linked', expectedText: /already linked this contract/ },
  { status: 409, code: 'contract_has_holder', expectedText: /Ask them for a family invitation/ },
  { status: 502, code: 'operator_unavailable', expectedText: /operator isn’t responding/ },
])('has its own message for $code', async ({ status, code, expectedText }) => {
  apiStub.setResponse(LINK_ROUTE, buildError(status, code));

  await submitContract();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('asks before discarding a typed contract number', async () => {
  await renderApp({ route: '/link-account' });
  await fillField('Contract number', '200001');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it('goes back to the empty state of Addresses when nothing is linked', async () => {
  apiStub.state.addresses = [];
  await renderApp();

  await pressButton('Back');

  expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link an account' })).toBeOnTheScreen();
});

it('closes when a family invitation brings the first address', async () => {
  apiStub.state.addresses = [];
  await renderApp();
  await screen.findByLabelText('Contract number');
  await waitForInitialSync();

  apiStub.state.addresses = [buildAddress({ role: 'family' })];
  await apiStub.emit('resource.changed', { resource: 'addresses' });

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});
