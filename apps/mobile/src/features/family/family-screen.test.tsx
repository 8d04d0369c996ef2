import { apiStub, buildFamilyMember } from '@test/api-stub';
import { pressButton } from '@test/interactions';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { screen } from '@testing-library/react-native';

const renderFamily = () => renderApp({ route: '/family' });

it('offers an invitation when the family is empty', async () => {
  await renderFamily();

  expect(await screen.findByText('Invite your family')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite' })).toBeEnabled();
});

it('shows that an invitee has joined without a refresh', async () => {
  apiStub.state.familyMembers = [buildFamilyMember({ state: 'invited' })];
  await renderFamily();
  await screen.findByText('Invited');
  await waitForInitialSync();

  apiStub.state.familyMembers = [buildFamilyMember({ state: 'active' })];
  await apiStub.emit('resource.changed', { resource: 'family' });

  expect(await screen.findByText('Boris')).toBeOnTheScreen();
  expect(screen.queryByText('Invited')).not.toBeOnTheScreen();
});

it("prefills a revoked member's number on Invite again", async () => {
  apiStub.state.familyMembers = [buildFamilyMember({ state: 'revoked' })];
  await renderFamily();

  await pressButton(/^Invite again/);

  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('+7 900 111-22-33');
});
