import { apiStub, buildParentsAddress, ENTRANCE_DOOR_ID } from '@test/api-stub';
import { pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';

const OPEN_ROUTE = 'POST /doors/:id/open';

async function renderWithQuickActions(route = '/') {
  const { quickActions } = (await renderApp({ route })).adapters;
  await waitFor(() => expect(quickActions.actions).toHaveLength(2));
  return quickActions;
}

it('offers the doors of the active address', async () => {
  apiStub.state.addresses.push(buildParentsAddress());
  const quickActions = await renderWithQuickActions();

  await selectOption(/^Parents/);

  expect(quickActions.actions).toMatchObject([{ title: 'Open Entrance 1', subtitle: 'Parents' }]);
});

it('opens the selected door and shows the result on Home', async () => {
  const quickActions = await renderWithQuickActions('/settings/devices');

  act(() => quickActions.selectAction({ actionId: ENTRANCE_DOOR_ID, needsConfirmation: false }));

  expect(await screen.findByText('Opened')).toBeOnTheScreen();
  expect(apiStub.getRequests(OPEN_ROUTE)).toHaveLength(1);
});

it('asks before opening a door for a selection that may be a replay', async () => {
  const quickActions = await renderWithQuickActions();

  act(() => quickActions.selectAction({ actionId: ENTRANCE_DOOR_ID, needsConfirmation: true }));
  await screen.findByText('Open Entrance 2?');
  expect(apiStub.getRequests(OPEN_ROUTE)).toHaveLength(0);
  await pressButton('Yes, open');

  expect(await screen.findByText('Opened')).toBeOnTheScreen();
});

it('removes the actions when the session ends', async () => {
  const quickActions = await renderWithQuickActions();

  await apiStub.emit('session.revoked');

  await waitFor(() => expect(quickActions.actions).toEqual([]));
});

it('opens no door from a deep link', async () => {
  await renderApp({ route: `/doors/${ENTRANCE_DOOR_ID}/open` });

  await screen.findByText('There’s no such page');

  expect(apiStub.getRequests(OPEN_ROUTE)).toHaveLength(0);
});
