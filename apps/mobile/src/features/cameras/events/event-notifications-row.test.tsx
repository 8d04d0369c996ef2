import { apiStub } from '@test/api-stub';
import { renderPlayer } from '@test/camera-player';
import { toggleSwitch } from '@test/interactions';
import { screen, waitFor } from '@testing-library/react-native';

const SWITCH_NAME = /Event notifications/;

it('saves the setting for the camera', async () => {
  await renderPlayer();

  await toggleSwitch(SWITCH_NAME);

  await waitFor(() => expect(apiStub.state.cameras[0]?.eventNotificationsEnabled).toBe(true));
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
});

it('restores the switch when saving fails', async () => {
  apiStub.setResponse('PATCH /cameras/:id', { status: 500 });
  await renderPlayer();

  await toggleSwitch(SWITCH_NAME);

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: SWITCH_NAME, checked: false }),
  ).toBeOnTheScreen();
});
