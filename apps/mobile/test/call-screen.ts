import type { Call } from '@kalitka/api-client';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { apiStub, buildCall } from './api-stub';
import { renderApp, waitForInitialSync } from './render-app';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Starts the app and waits for its first synchronisation, which would pick up a later call. */
export async function renderIdleApp(options?: RenderOptions) {
  const app = await renderApp({ route: '/calls', ...options });
  await waitForInitialSync();
  return app;
}

export async function renderRingingCall(options?: RenderOptions) {
  const app = await renderIdleApp(options);
  await publishCall(buildCall());
  await screen.findByText('Incoming call');
  return app;
}

export async function renderAcceptedCall(options?: RenderOptions) {
  const app = await renderRingingCall(options);
  await pressCallButton('Accept');
  await screen.findByRole('button', { name: 'End' });
  return app;
}

/** Changes the call on the server without telling the app. */
export function storeCall(call: Call): void {
  apiStub.state.calls = [...apiStub.state.calls.filter(({ id }) => id !== call.id), call];
}

export async function publishCall(call: Call): Promise<void> {
  storeCall(call);
  await apiStub.emit('call.updated', call);
}

export async function pressCallButton(name: string): Promise<void> {
  const callScreen = within(screen.getByTestId('call-screen'));
  await userEvent.press(await callScreen.findByRole(/button|switch/, { name }));
}

export function waitForCallScreenToClose(): Promise<void> {
  return waitFor(() => expect(screen.queryByTestId('call-screen')).not.toBeOnTheScreen());
}
