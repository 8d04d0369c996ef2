import { buildCamera, buildError, buildFamilyMember } from '@test/api-stub';
import { pressButton, toggleCheckbox } from '@test/interactions';
import { apiStub, renderApp } from '@test/render-app';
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

describe("a member's screen", () => {
  beforeEach(async () => {
    apiStub.state.cameras.push(buildCamera({ id: 'camera-playground', name: 'Playground' }));
    apiStub.state.familyMembers = [buildFamilyMember()];
    await renderFamily();
    await pressButton(/Boris/);
  });

  it('saves the shared cameras and returns to the updated list', async () => {
    await toggleCheckbox('Playground');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /2 cameras/ })).toBeOnTheScreen();
  });

  it('hides Save once a change is undone', async () => {
    await toggleCheckbox('Playground');

    await toggleCheckbox('Playground');

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('keeps the selection when saving fails', async () => {
    apiStub.setResponse('PATCH /family/:id', buildError(503, 'service_unavailable'));
    await toggleCheckbox('Playground');

    await pressButton('Save');

    expect(await screen.findByText(/The service is unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Playground' })).toBeChecked();
  });

  it('asks before discarding a changed selection', async () => {
    await toggleCheckbox('Playground');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('names what the member loses before revoking', async () => {
    await pressButton('Revoke access');

    expect(await screen.findByText(/Boris will lose your doors, calls/)).toBeOnTheScreen();
    expect(apiStub.getRequests('DELETE /family/:id')).toEqual([]);
  });

  it('closes after a revocation, even with an unsaved selection', async () => {
    await toggleCheckbox('Playground');

    await pressButton('Revoke access');
    await pressButton('Yes, revoke');

    expect(await screen.findByRole('button', { name: /^Invite again/ })).toBeOnTheScreen();
  });
});
