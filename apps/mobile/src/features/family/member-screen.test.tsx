import { apiStub, buildCamera, buildError, buildFamilyMember } from '@test/api-stub';
import { pressButton, toggleCheckbox } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

beforeEach(async () => {
  apiStub.state.cameras.push(buildCamera({ id: 'camera-playground', name: 'Playground' }));
  apiStub.state.familyMembers = [buildFamilyMember()];
  await renderApp({ route: '/family' });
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

  expect(await screen.findByText(/Boris will lose access to your doors, calls/)).toBeOnTheScreen();
  expect(apiStub.getRequests('DELETE /family/:id')).toEqual([]);
});

it('closes after a revocation, even with an unsaved selection', async () => {
  await toggleCheckbox('Playground');

  await pressButton('Revoke access');
  await pressButton('Yes, revoke');

  expect(await screen.findByRole('button', { name: /^Invite again/ })).toBeOnTheScreen();
});
