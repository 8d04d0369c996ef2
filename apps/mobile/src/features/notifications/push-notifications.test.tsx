import { apiStub, buildParentsAddress, HOME_ADDRESS_ID, PARENTS_ADDRESS_ID } from '@test/api-stub';
import { setAppState } from '@test/app-state';
import { setNetworkConnected } from '@test/network';
import { createFakeAdapters, renderApp, restartApp } from '@test/render-app';
import { waitForRequests } from '@test/requests';
import { act, userEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import type { PermissionStatus } from '@/platform/permission';

const TOKEN_ROUTE = 'PUT /device-token';
const BANNER_TEXT = 'Calls will only ring while the app is open.';

function waitForTokens(expectedBody: object) {
  return waitFor(() =>
    expect(apiStub.getRequests(TOKEN_ROUTE).at(-1)?.body).toMatchObject(expectedBody),
  );
}

async function renderWithPermission(status: PermissionStatus) {
  const { pushGateway } = createFakeAdapters();
  pushGateway.permission.status = status;
  const { adapters } = await renderApp({ route: '/calls', adapters: { pushGateway } });
  return adapters;
}

describe('token registration', () => {
  it('sends the platform and both tokens', async () => {
    await renderApp();

    await waitForTokens({
      platform: Platform.OS,
      pushToken: 'push-token',
      callToken: 'call-token',
    });
  });

  it('repeats at every start', async () => {
    await renderApp();
    await waitForRequests(TOKEN_ROUTE, 1);

    await restartApp();

    await waitForRequests(TOKEN_ROUTE, 2);
  });

  it('repeats when a token changes', async () => {
    const { adapters } = await renderApp();
    await waitForRequests(TOKEN_ROUTE);

    adapters.pushGateway.rotateTokens('rotated');

    await waitForTokens({ callToken: 'call-rotated' });
  });

  it('completes when a phone that started offline comes online', async () => {
    setNetworkConnected(false);
    await renderApp();

    setNetworkConnected(true);

    await waitForTokens({ callToken: 'call-token' });
  });
});

describe('the permission', () => {
  it('is requested once the resident has an address', async () => {
    const { pushGateway } = await renderWithPermission('prompt');

    await waitFor(() => expect(pushGateway.permission.status).toBe('granted'));
  });

  it('is not requested before an account is linked', async () => {
    Object.assign(apiStub.state, { accounts: [], addresses: [] });

    const { pushGateway } = await renderWithPermission('prompt');

    await waitFor(() => expect(screen).toHavePathname('/link-account'));
    expect(pushGateway.permission.status).toBe('prompt');
  });

  it('shows a banner that opens the system settings when denied', async () => {
    const { systemSettings } = await renderWithPermission('denied');
    await screen.findByText(BANNER_TEXT);

    await userEvent.press(screen.getByText('Open settings'));

    expect(systemSettings.openCount).toBe(1);
  });

  it('hides the banner once it is granted in the settings', async () => {
    const { pushGateway } = await renderWithPermission('denied');
    await screen.findByText(BANNER_TEXT);

    pushGateway.permission.status = 'granted';
    setAppState('active');

    await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
  });
});

describe('a tapped notification', () => {
  const missedCall = { type: 'missed_call', addressId: HOME_ADDRESS_ID, callId: 'call-1' };

  it('opens its screen when it started the app', async () => {
    const { pushGateway } = createFakeAdapters();
    pushGateway.emitEvent(missedCall);

    await renderApp({ adapters: { pushGateway } });

    await waitFor(() => expect(screen).toHavePathname('/calls/call-1'));
  });

  it('makes its address the active one', async () => {
    apiStub.state.addresses.push(buildParentsAddress());
    const { adapters, store } = await renderApp();

    act(() => adapters.pushGateway.emitEvent({ ...missedCall, addressId: PARENTS_ADDRESS_ID }));

    await waitFor(() =>
      expect(store.getState().preferences.activeAddressId).toBe(PARENTS_ADDRESS_ID),
    );
  });
});

it('names the Android channels in the language of the app', async () => {
  const { adapters } = await renderApp({ language: 'ru' });

  await waitFor(() =>
    expect(adapters.pushGateway.channels).toContainEqual({ id: 'barrier', name: 'Шлагбаум' }),
  );
});
