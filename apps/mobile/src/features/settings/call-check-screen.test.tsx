import { apiStub, buildAddress, buildError } from '@test/api-stub';
import { pressButton } from '@test/interactions';
import { createFakeAdapters, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const route = '/settings/call-check';
const READY_TEXT = 'This phone is ready for calls';

it('reports that the phone can ring when every check passes', async () => {
  await renderApp({ route });

  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen();
});

it('asks for a permission that the system can still prompt for', async () => {
  const { microphonePermission } = createFakeAdapters();
  Object.assign(microphonePermission, { status: 'prompt', promptResult: 'prompt' });
  await renderApp({ route, adapters: { microphonePermission } });
  await screen.findByText('1 thing to fix');

  microphonePermission.promptResult = 'granted';
  await pressButton('Microphone: Allow');

  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen();
});

it('opens the system settings for a permission that is denied for good', async () => {
  const { pushGateway } = createFakeAdapters();
  pushGateway.permission.status = 'denied';
  const { adapters } = await renderApp({ route, adapters: { pushGateway } });

  await pressButton('Notifications: Open settings');

  expect(adapters.systemSettings.openCount).toBe(1);
});

it('registers a missing call token', async () => {
  apiStub.holdSockets();
  apiStub.setResponse('PUT /device-token', buildError(503, 'service_unavailable'));
  await renderApp({ route });
  await screen.findByText('This phone isn’t registered for calls.');
  const releaseResponses = apiStub.holdResponses('PUT /device-token');

  await pressButton('Call delivery: Register');
  apiStub.clearResponse('PUT /device-token');
  releaseResponses();

  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen();
});

it('names a muted address and turns its calls back on', async () => {
  apiStub.state.addresses = [buildAddress({ callsMuted: true })];
  await renderApp({ route });
  await screen.findByText('Turned off for Home');

  await pressButton('Intercom calls: Turn on');

  expect(await screen.findByText(READY_TEXT)).toBeOnTheScreen();
});
