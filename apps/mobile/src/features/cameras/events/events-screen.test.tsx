import { apiStub, buildCamera, buildCameraEvent, PARKING_CAMERA_ID } from '@test/api-stub';
import { findVideoPlayer, getChunkName, getYesterdayAt } from '@test/camera-player';
import { pressButton, selectOption } from '@test/interactions';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

const VEHICLE_ROW = { name: 'Vehicle, Parking, 13:47:20' };
const PERSON_ROW = { name: /^Person, Porch/ };

beforeEach(() => {
  apiStub.state.cameras.push(buildCamera({ id: 'porch', name: 'Porch' }));
  apiStub.state.cameraEvents = [
    buildCameraEvent({ type: 'vehicle', at: getYesterdayAt('13:47:20').toISOString() }),
    buildCameraEvent({ type: 'person', cameraId: 'porch', cameraName: 'Porch' }),
  ];
});

it('lists the events of all cameras', async () => {
  await renderApp({ route: '/events' });

  expect(await screen.findByRole('button', VEHICLE_ROW)).toBeOnTheScreen();
  expect(screen.getByRole('button', PERSON_ROW)).toBeOnTheScreen();
});

it("lists only one camera's events", async () => {
  await renderApp({ route: `/events?cameraId=${PARKING_CAMERA_ID}` });

  expect(await screen.findByRole('button', VEHICLE_ROW)).toBeOnTheScreen();
  expect(screen.queryByRole('button', PERSON_ROW)).not.toBeOnTheScreen();
});

it('shows the thumbnail of an event', async () => {
  const thumbUrl = 'https://media.test/vehicle.jpg';
  apiStub.state.cameraEvents = [buildCameraEvent({ thumbUrl })];

  await renderApp({ route: '/events' });

  const row = await screen.findByRole('button', { name: /^Vehicle, Parking/ });
  expect(row.findByType(Image).props.source).toEqual({ uri: thumbUrl });
});

it('filters events by type', async () => {
  await renderApp({ route: '/events' });

  await selectOption('People');

  expect(await screen.findByRole('button', PERSON_ROW)).toBeOnTheScreen();
  expect(screen.queryByRole('button', VEHICLE_ROW)).not.toBeOnTheScreen();
});

it('offers to clear a filter that matches nothing', async () => {
  await renderApp({ route: '/events' });
  await selectOption('Motion');

  await pressButton('Show all events');

  expect(await screen.findByRole('button', VEHICLE_ROW)).toBeOnTheScreen();
});

it('adds an event that the server announces', async () => {
  await renderApp({ route: '/events' });
  await screen.findByRole('button', VEHICLE_ROW);
  await waitForInitialSync();

  apiStub.state.cameraEvents.push(buildCameraEvent({ type: 'motion' }));
  await apiStub.emit('resource.changed', { resource: 'events' });

  expect(await screen.findByRole('button', { name: /^Motion, Parking/ })).toBeOnTheScreen();
});

it('opens the player at the moment of a pressed event', async () => {
  await renderApp({ route: '/events' });

  await pressButton(VEHICLE_ROW.name);

  expect((await findVideoPlayer(getChunkName('13:47', '13:48'))).currentTime).toBe(20);
});
