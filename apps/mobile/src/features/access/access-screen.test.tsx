import {
  apiStub,
  buildActiveFace,
  buildAddress,
  buildBarrier,
  buildBarrierEvent,
  buildDoor,
  buildError,
  buildFamilyMember,
  buildParentsAddress,
  buildPass,
  buildVehicle,
  PARENTS_ADDRESS_ID,
} from '@test/api-stub';
import { pressButton, selectOption } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const doors = [buildDoor(), buildBarrier()];
const renderAccess = () => renderApp({ route: '/access' });

describe('for a holder', () => {
  beforeEach(() => {
    apiStub.state.addresses = [buildAddress({ doors })];
    apiStub.state.passes = [buildPass()];
  });

  it('counts only active passes against the limit', async () => {
    apiStub.state.passes.push(buildPass(), buildPass({ state: 'expired' }));

    await renderAccess();

    expect(await screen.findByText('2 of 20 active')).toBeOnTheScreen();
  });

  it('counts members and invitations, but not revoked members', async () => {
    const states = ['active', 'active', 'invited', 'revoked'] as const;
    apiStub.state.familyMembers = states.map((state) => buildFamilyMember({ state }));

    await renderAccess();

    expect(await screen.findByText('2 members, 1 invited')).toBeOnTheScreen();
  });

  it('leaves a deleted plate out of the vehicle count', async () => {
    apiStub.state.vehicles = [buildVehicle(), buildVehicle({ syncStatus: 'revoking' })];

    await renderAccess();

    expect(await screen.findByText('1 plate')).toBeOnTheScreen();
  });

  it('shows the state of face entry', async () => {
    apiStub.state.faces = [buildActiveFace()];

    await renderAccess();

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('does not report a denial as the last passage', async () => {
    apiStub.state.barrierEvents = [
      buildBarrierEvent({ source: 'denied', direction: 'in' }),
      buildBarrierEvent({ direction: 'out' }),
    ];

    await renderAccess();

    expect(await screen.findByText(/^Last exit/)).toBeOnTheScreen();
  });

  it('hides vehicles and the barrier log at an address without a barrier', async () => {
    apiStub.state.addresses = [buildAddress({ doors: [buildDoor()] })];

    await renderAccess();

    await screen.findByText('Door log');
    expect(screen.queryByText(/Vehicles|Barrier log/)).not.toBeOnTheScreen();
  });

  it('shows the passes of the address that becomes active', async () => {
    apiStub.state.addresses.push(buildParentsAddress());
    apiStub.state.passes.push(buildPass({ addressId: PARENTS_ADDRESS_ID, guestName: 'Nurse' }));
    await renderAccess();
    await screen.findByText('Courier');

    await pressButton(/Lesnaya 12/);
    await selectOption('Parents');

    expect(await screen.findByText('Nurse')).toBeOnTheScreen();
    expect(screen.queryByText('Courier')).not.toBeOnTheScreen();
  });

  it('loads the passes again on Retry', async () => {
    apiStub.holdSockets();
    apiStub.setResponse('GET /passes', buildError(500, 'internal_server_error'));
    await renderAccess();
    await screen.findByText('Couldn’t load');
    apiStub.clearResponse('GET /passes');

    await pressButton('Retry');

    expect(await screen.findByText('Courier')).toBeOnTheScreen();
  });

  it('disables New pass offline and says why', async () => {
    await renderAccess();
    await screen.findByText('Courier');

    setNetworkConnected(false);

    expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New pass' })).toBeDisabled();
  });

  it('shows the code of a listed pass offline, although its screen was never opened', async () => {
    await renderAccess();
    await screen.findByText('Courier');
    setNetworkConnected(false);

    await pressButton(/Courier/);

    expect(await screen.findByText('482 913')).toBeOnTheScreen();
  });
});

describe('for a family member', () => {
  beforeEach(() => {
    apiStub.state.addresses = [buildAddress({ doors, role: 'family' })];
  });

  it('shows face entry and the logs without any holder control', async () => {
    await renderAccess();

    await screen.findByText('You have family access');
    expect(screen.getAllByText(/^(Face|Barrier log|Door log)$/)).toHaveLength(3);
    expect(screen.queryAllByText(/^(Guest passes|New pass|Family|Vehicles)$/)).toHaveLength(0);
  });

  it.each(['/passes', '/passes/new', '/family', '/family/invite', '/vehicles'])(
    'explains that %s is for the holder',
    async (route) => {
      await renderApp({ route });

      expect(await screen.findByText('Only for the contract holder')).toBeOnTheScreen();
    },
  );
});
