import { apiStub, buildError, STUB_SMS_CODE } from '@test/api-stub';
import { advanceClock } from '@test/clock';
import { fillField, pressButton } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { renderApp } from '@test/render-app';
import { screen, userEvent } from '@testing-library/react-native';

async function requestCode(phone = '8 (912) 345-67-89') {
  await renderApp({ isSignedIn: false });
  await fillField('Phone number', phone);
  await pressButton('Get code');
}

it('shows sign-in for a link to a private screen', async () => {
  await renderApp({ isSignedIn: false, route: '/settings/devices' });

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

it('requests the code for the phone in E.164', async () => {
  await requestCode();

  expect(await screen.findByText('+7 912 345-67-89')).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /auth/code')).toMatchObject([
    { body: { phone: '+79123456789' } },
  ]);
});

it('refuses a landline number without a request', async () => {
  await requestCode('+7 495 123-45-67');

  expect(await screen.findByText(/Enter a mobile number/)).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /auth/code')).toHaveLength(0);
});

it('opens Addresses as soon as the sixth digit is entered', async () => {
  await requestCode();

  await fillField('SMS code', STUB_SMS_CODE);

  expect(await screen.findByRole('button', { name: 'Open Entrance 2' })).toBeOnTheScreen();
});

it('opens Link account for a user without accounts', async () => {
  apiStub.state.addresses = [];
  await requestCode();

  await fillField('SMS code', STUB_SMS_CODE);

  expect(await screen.findByLabelText('Contract number')).toBeOnTheScreen();
});

it('clears a wrong code and says so', async () => {
  await requestCode();

  await fillField('SMS code', '000000');

  expect(await screen.findByText(/Wrong code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('SMS code')).toHaveDisplayValue('');
});

it('keeps the code for another try after a server failure', async () => {
  apiStub.setResponse('POST /auth/verify', buildError(503, 'service_unavailable'));
  await requestCode();
  await fillField('SMS code', STUB_SMS_CODE);
  await screen.findByText(/service is unavailable/);

  apiStub.clearResponse('POST /auth/verify');
  await pressButton('Sign in');

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it.each([
  { status: 400, code: 'wrong_code' },
  { status: 423, code: 'sign_in_locked' },
])('counts down the lockout that $code reports', async ({ status, code }) => {
  apiStub.setResponse('POST /auth/verify', buildError(status, code, { retryAfterSeconds: 600 }));
  await requestCode();

  await fillField('SMS code', '000000');
  await screen.findByText(/^Try again in/);
  advanceClock(1_000);

  expect(await screen.findByText(/^Try again in 9:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('SMS code')).toBeDisabled();
});

it('disables resending during the countdown', async () => {
  await requestCode();

  expect(await screen.findByRole('button', { name: /New code in/ })).toBeDisabled();
});

it('resends the code after the countdown', async () => {
  apiStub.setResponse('POST /auth/code', { body: { resendAfterSeconds: 1 } });
  await requestCode();
  await screen.findByLabelText('SMS code');
  apiStub.clearResponse('POST /auth/code');
  advanceClock(1_000);

  await pressButton('Send a new code');

  await screen.findByRole('button', { name: /New code in/ });
  expect(apiStub.getRequests('POST /auth/code')).toHaveLength(2);
});

it('goes on to the code when one was sent moments ago', async () => {
  apiStub.setResponse(
    'POST /auth/code',
    buildError(429, 'code_already_sent', { retryAfterSeconds: 40 }),
  );

  await requestCode();

  expect(await screen.findByLabelText('SMS code')).toBeOnTheScreen();
});

it('says how long to wait when code requests are rate-limited', async () => {
  apiStub.setResponse(
    'POST /auth/code',
    buildError(429, 'rate_limited', { retryAfterSeconds: 290 }),
  );

  await requestCode();

  expect(await screen.findByText(/Try again in 5 minutes/)).toBeOnTheScreen();
});

it('disables sign-in while offline', async () => {
  setNetworkConnected(false);

  await renderApp({ isSignedIn: false });

  expect(await screen.findByText('No internet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get code' })).toBeDisabled();
});

it('switches the language before sign-in', async () => {
  await renderApp({ isSignedIn: false });

  await userEvent.press(await screen.findByText('Русский'));

  expect(await screen.findByRole('button', { name: 'Получить код' })).toBeOnTheScreen();
});
