import { renderPlayer } from '@test/camera-player';
import { apiStub } from '@test/render-app';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

const getSwitch = () => screen.getByRole('switch', { name: /Event notifications/ });

it('saves the setting for the camera', async () => {
  await renderPlayer();

  await userEvent.press(getSwitch());

  await waitFor(() => expect(apiStub.state.cameras[0]?.eventNotificationsEnabled).toBe(true));
});

it('restores the switch when saving fails', async () => {
  apiStub.setResponse('PATCH /cameras/:id', { status: 500 });
  await renderPlayer();

  await userEvent.press(getSwitch());

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(getSwitch()).not.toBeChecked();
});
