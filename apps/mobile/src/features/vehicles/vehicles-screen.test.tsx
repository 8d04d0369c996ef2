import { apiStub, buildError, buildVehicle, HOME_ADDRESS_ID } from '@test/api-stub';
import { fillField, pressButton } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const renderVehicles = () => renderApp({ route: '/vehicles' });

async function submitVehicle(plate: string, label = '') {
  await renderVehicles();
  await pressButton('Add vehicle');
  await fillField('Plate', plate);
  await fillField('Label', label);
  await pressButton('Add');
}

it('adds a plate typed in Latin letters in its Cyrillic form', async () => {
  await submitVehicle('a 123 bc 77', 'Lada');

  expect(await screen.findByText('Lada')).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /vehicles')).toMatchObject([
    { body: { addressId: HOME_ADDRESS_ID, plate: 'А123ВС77', label: 'Lada' } },
  ]);
});

it('sends no label when the field is blank', async () => {
  await submitVehicle('А123ВС77', ' ');

  await screen.findByRole('button', { name: 'Delete А123ВС77' });
  expect(apiStub.getRequests('POST /vehicles')).toMatchObject([{ body: { label: null } }]);
});

it('refuses an invalid plate before sending', async () => {
  await submitVehicle('D123BC77');

  expect(await screen.findByText(/Enter the plate with its region/)).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /vehicles')).toEqual([]);
});

it('reports a duplicate typed in the other alphabet', async () => {
  apiStub.state.vehicles = [buildVehicle({ plate: 'К456ЕН799' })];

  await submitVehicle('K456EH799');

  expect(await screen.findByText('You have already added this plate.')).toBeOnTheScreen();
});

it('keeps the input when the request fails', async () => {
  apiStub.setResponse('POST /vehicles', buildError(409, 'vehicle_limit_reached'));

  await submitVehicle('A123BC77');

  expect(await screen.findByText(/You already have 20 vehicles/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('A123BC77');
});

it('deletes a vehicle after a confirmation', async () => {
  apiStub.state.vehicles = [buildVehicle()];
  await renderVehicles();

  await pressButton('Delete К456ЕН799');
  await pressButton('Delete vehicle');

  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
});

it('shows "Activating…" until the operator confirms the plate', async () => {
  const vehicle = buildVehicle({ syncStatus: 'activating' });
  apiStub.state.vehicles = [vehicle];
  await renderVehicles();
  await screen.findByText('Activating…');
  await waitForInitialSync();

  vehicle.syncStatus = 'synced';
  await apiStub.emit('resource.changed', { resource: 'vehicles' });

  await screen.findByText('Opens the barrier automatically');
  expect(screen.queryByText('Activating…')).not.toBeOnTheScreen();
});

it('offers no second deletion of a plate that is being revoked', async () => {
  apiStub.state.vehicles = [buildVehicle({ syncStatus: 'revoking' })];

  await renderVehicles();

  expect(await screen.findByText('Revoking…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete/ })).not.toBeOnTheScreen();
});

it('disables adding and deleting offline', async () => {
  apiStub.state.vehicles = [buildVehicle()];
  await renderVehicles();
  await screen.findByText('Skoda');

  setNetworkConnected(false);

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete К456ЕН799' })).toBeDisabled();
});
