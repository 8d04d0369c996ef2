import {
  apiStub,
  buildBarrierEvent,
  buildCamera,
  buildCameraEvent,
  buildDoorOpening,
  buildFace,
  buildFamilyMember,
  buildPass,
  buildVehicle,
} from '@test/api-stub';
import { setNetworkConnected } from '@test/network';
import { renderApp, restartApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const ITEM_NAME = 'Cached item';
const ITEM_PATTERN = new RegExp(ITEM_NAME);

it.each<[string, Partial<typeof apiStub.state>]>([
  ['/barrier-log', { barrierEvents: [buildBarrierEvent({ label: ITEM_NAME })] }],
  ['/cameras', { cameras: [buildCamera({ name: ITEM_NAME })] }],
  ['/door-log', { doorOpenings: [buildDoorOpening({ doorName: ITEM_NAME })] }],
  ['/events', { cameraEvents: [buildCameraEvent({ cameraName: ITEM_NAME })] }],
  ['/faces', { faces: [buildFace({ doorName: ITEM_NAME })] }],
  ['/family', { familyMembers: [buildFamilyMember({ name: ITEM_NAME })] }],
  ['/passes', { passes: [buildPass({ guestName: ITEM_NAME })] }],
  ['/vehicles', { vehicles: [buildVehicle({ label: ITEM_NAME })] }],
])('shows %s with its time stamp after a cold start without a network', async (route, state) => {
  Object.assign(apiStub.state, state);
  await renderApp({ route });
  await screen.findByText(ITEM_PATTERN);
  setNetworkConnected(false);

  await restartApp({ route });

  expect(await screen.findByText(ITEM_PATTERN)).toBeOnTheScreen();
  expect(await screen.findByText(/^Updated \w+ at \d\d:\d\d$/)).toBeOnTheScreen();
});

it.each([
  { route: '/family', name: 'Invite' },
  { route: '/family/invite', name: 'Continue' },
  { route: '/link-account', name: 'Link account' },
  { route: '/passes/new', name: 'Create pass' },
])('disables "$name" offline', async ({ route, name }) => {
  await renderApp({ route });
  await screen.findByRole('button', { name, disabled: false });

  setNetworkConnected(false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
