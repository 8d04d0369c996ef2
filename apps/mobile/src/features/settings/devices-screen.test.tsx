import { apiStub, buildSession } from '@test/api-stub';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const route = '/settings/devices';

it('signs out another device', async () => {
  apiStub.state.sessions.push(
    buildSession({ id: 'other', deviceName: 'Pixel 9', isCurrent: false }),
  );
  await renderApp({ route });

  await pressButton('Sign out Pixel 9');
  await pressButton('Sign out device');

  expect(await screen.findByText('You are signed in only on this phone.')).toBeOnTheScreen();
});

it('offers no remote sign-out for this phone', async () => {
  await renderApp({ route });

  await screen.findByText('This phone');

  expect(screen.queryByRole('button', { name: /Sign out/ })).not.toBeOnTheScreen();
});
