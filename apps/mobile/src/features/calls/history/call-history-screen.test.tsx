import {
  apiStub,
  buildAnsweredCall,
  buildCall,
  buildCallAnsweredByMember,
  buildEndFields,
  buildMissedCall,
  buildParentsAddress,
  PARENTS_ADDRESS_ID,
} from '@test/api-stub';
import { renderIdleApp } from '@test/call-screen';
import { selectOption } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { activeAddressSelected } from '@/store/preferences-slice';

const renderHistory = () => renderApp({ route: '/calls' });
const findRow = (name: RegExp) => screen.findByRole('button', { name });

it('shows "No calls yet" for an empty history', async () => {
  await renderHistory();

  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
});

it('groups calls by day', async () => {
  apiStub.state.calls = [
    buildMissedCall(),
    buildMissedCall({ id: 'call-2', startedAt: dayjs().subtract(1, 'day').format() }),
  ];

  await renderHistory();

  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

it.each([
  [/by you/, buildAnsweredCall(buildEndFields('hung_up'))],
  [/by Boris/, buildCallAnsweredByMember()],
  [/on the handset/, buildCall({ ...buildEndFields('answered_on_handset'), state: 'answered' })],
])('says who answered: %s', async (expectedText, call) => {
  apiStub.state.calls = [call];

  await renderHistory();

  expect(await findRow(expectedText)).toBeOnTheScreen();
});

it('filters by state', async () => {
  apiStub.state.calls = [buildMissedCall(), buildCallAnsweredByMember({ id: 'call-2' })];
  await renderHistory();
  await findRow(/Answered/);

  await selectOption('Missed');

  expect(await findRow(/Missed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Answered/ })).not.toBeOnTheScreen();
});

it('filters by the active address', async () => {
  apiStub.state.addresses.push(buildParentsAddress());
  apiStub.state.calls = [
    buildMissedCall(),
    buildMissedCall({ id: 'call-2', addressId: PARENTS_ADDRESS_ID, doorName: 'Entrance 1' }),
  ];
  const { store } = await renderHistory();
  await findRow(/Entrance 2/);

  act(() => void store.dispatch(activeAddressSelected(PARENTS_ADDRESS_ID)));

  expect(await findRow(/Entrance 1/)).toBeOnTheScreen();
  expect(screen.queryByText('Entrance 2')).not.toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const firstPage = Array.from({ length: 30 }, (_, index) =>
    buildMissedCall({ id: `recent-${index}` }),
  );
  await renderIdleApp();
  await screen.findByText('No calls yet');

  apiStub.state.calls = [...firstPage, buildMissedCall({ doorName: 'Yard gate' })];
  await apiStub.emit('resource.changed', { resource: 'calls' });

  expect(await screen.findByText('Yard gate')).toBeOnTheScreen();
});

it('adds a call when the server announces a change', async () => {
  await renderHistory();
  await screen.findByText('No calls yet');
  await waitForInitialSync();

  apiStub.state.calls = [buildMissedCall()];
  await apiStub.emit('resource.changed', { resource: 'calls' });

  expect(await findRow(/Missed/)).toBeOnTheScreen();
});

it('keeps the cached calls with a time stamp while offline', async () => {
  apiStub.state.calls = [buildMissedCall()];
  await renderHistory();
  await findRow(/Missed/);

  setNetworkConnected(false);

  expect(await screen.findByText(/today at \d\d:\d\d/)).toBeOnTheScreen();
  expect(await findRow(/Missed/)).toBeOnTheScreen();
});
