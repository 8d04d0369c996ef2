import {
  apiStub,
  buildAddress,
  buildCamera,
  buildError,
  buildParentsAddress,
  HOME_ACCOUNT_ID,
  PARENTS_ADDRESS_ID,
} from '@test/api-stub';
import { fillField, pressButton, toggleCheckbox } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

beforeEach(() => {
  apiStub.state.cameras = [
    buildCamera(),
    buildCamera({ id: 'camera-playground', name: 'Playground' }),
    buildCamera({ id: 'camera-living-room', name: 'Living room', group: 'personal' }),
  ];
});

const renderInvite = () => renderApp({ route: '/family/invite' });

async function submitPhone(phone = '8 (900) 111-22-33') {
  await fillField('Phone number', phone);
  await pressButton('Continue');
}

it('ticks every camera except the personal ones by default', async () => {
  await renderInvite();

  expect(await screen.findByRole('checkbox', { name: 'Parking' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Living room' })).not.toBeChecked();
});

it("offers each camera of the account's addresses once, and none of another account", async () => {
  apiStub.state.addresses.push(buildAddress({ id: 'address-studio' }), buildParentsAddress());
  apiStub.state.cameras.push(
    buildCamera({ addressId: 'address-studio' }),
    buildCamera({ id: 'camera-studio', addressId: 'address-studio', name: 'Studio' }),
    buildCamera({ id: 'camera-garden', addressId: PARENTS_ADDRESS_ID, name: 'Garden' }),
  );

  await renderInvite();

  expect(await screen.findByRole('checkbox', { name: 'Studio' })).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { name: 'Parking' })).toHaveLength(1);
  expect(screen.queryByRole('checkbox', { name: 'Garden' })).not.toBeOnTheScreen();
});

it('asks to confirm the number before sending anything', async () => {
  await renderInvite();

  await submitPhone();

  expect(await screen.findByText('Is this the right number? +7 900 111-22-33')).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /family')).toEqual([]);
});

it('invites the confirmed number with the chosen cameras', async () => {
  await renderInvite();
  await pressButton('Yard cameras: Clear');
  await toggleCheckbox('Living room');
  await submitPhone();

  await pressButton('Send invitation');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /family')[0]?.body).toEqual({
    accountId: HOME_ACCOUNT_ID,
    phone: '+79001112233',
    cameraIds: ['camera-living-room'],
  });
});

it('refuses an incomplete number', async () => {
  await renderInvite();

  await submitPhone('900 111');

  expect(await screen.findByText(/Enter a mobile number/)).toBeOnTheScreen();
});

it.each([
  { code: 'cannot_invite_self', expectedText: /This is your own number/ },
  { code: 'already_invited', expectedText: /You have already invited this number/ },
  { code: 'family_limit_reached', expectedText: /A family can have 10 members at most/ },
])('explains the refusal $code', async ({ code, expectedText }) => {
  apiStub.setResponse('POST /family', buildError(409, code));
  await renderInvite();
  await submitPhone();

  await pressButton('Send invitation');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
