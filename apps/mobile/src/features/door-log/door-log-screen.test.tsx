import type { DoorOpening } from '@kalitka/api-client';
import { apiStub, buildAddress, buildDoorOpening, buildPass } from '@test/api-stub';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

function renderLog(overrides?: Partial<DoorOpening>) {
  apiStub.state.doorOpenings = [buildDoorOpening(overrides)];
  return renderApp({ route: '/door-log' });
}

it.each<[string, Partial<DoorOpening>]>([
  ['You', { isCurrentUser: true }],
  ['Boris', { isCurrentUser: false, userName: 'Boris' }],
  ['+7 900 111-22-33', { isCurrentUser: false, userName: null, userPhone: '+79001112233' }],
  ['Former member', { isCurrentUser: false, userName: null, userPhone: null }],
  ['Courier', { isCurrentUser: false, userPhone: null, method: 'guest', guestName: 'Courier' }],
])('names the person who opened as "%s"', async (expectedName, overrides) => {
  await renderLog(overrides);

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});

it('says when and how which door was opened', async () => {
  await renderLog({ at: new Date('2027-01-09T08:14').toISOString(), method: 'face' });

  expect(await screen.findByText('08:14 · Entrance 2 · by face')).toBeOnTheScreen();
});

it('marks an attempt that did not open the door', async () => {
  await renderLog({ result: 'unreachable' });

  expect(await screen.findByText('Not opened')).toBeOnTheScreen();
});

it('opens the pass that a guest used', async () => {
  const pass = buildPass();
  apiStub.state.passes = [pass];
  await renderLog({ method: 'guest', guestName: pass.guestName, passId: pass.id });

  await pressButton(/Courier/);

  expect(await screen.findByText('482 913')).toBeOnTheScreen();
});

it('tells a member that the log holds only their own openings', async () => {
  apiStub.state.addresses = [buildAddress({ role: 'family' })];

  await renderLog();

  expect(await screen.findByText('You see only the doors that you opened.')).toBeOnTheScreen();
});
