import { buildCall } from '@test/api-stub';
import { publishCall } from '@test/call-screen';
import { pressButton } from '@test/interactions';
import { createFakeAdapters, renderApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

it('leads from an unknown route to Home', async () => {
  await renderApp({ route: '/no-such-page' });

  await pressButton('Go to my addresses');

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it('opens a screen once on a double tap', async () => {
  await renderApp({ route: '/settings' });
  const row = await screen.findByRole('button', { name: /Addresses and accounts/ });

  act(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('recovers from a crash on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { quickActions } = createFakeAdapters();
  jest.spyOn(quickActions, 'onActionSelected').mockImplementationOnce(() => {
    throw new Error('Native module failure');
  });
  await renderApp({ adapters: { quickActions } });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it('shows an incoming call over a screen that has crashed', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const dateTimePicker = {
    Dialog() {
      throw new Error('Native view failure');
    },
  };
  await renderApp({ route: '/passes/new', adapters: { dateTimePicker } });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  await publishCall(buildCall());

  expect(await screen.findByText('Incoming call')).toBeOnTheScreen();
});
