import type { GuestPass, PassUse } from '@kalitka/api-client';
import {
  apiStub,
  buildError,
  buildParentsAddress,
  buildPass,
  buildPassUse,
  PARENTS_ADDRESS_ID,
} from '@test/api-stub';
import { pressButton } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { waitForRequests } from '@test/requests';
import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { setStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderPass(overrides?: Partial<GuestPass>) {
  const pass = buildPass(overrides);
  apiStub.state.passes = [pass];
  const { adapters } = await renderApp({ route: `/passes/${pass.id}` });
  await screen.findByText(pass.guestName);
  return { pass, sharedTexts: adapters.textSharing.sharedTexts };
}

async function publishUses(pass: GuestPass, uses: PassUse[]) {
  await waitForInitialSync();
  pass.useCount = uses.length;
  apiStub.state.passUses = uses;
  await apiStub.emit('resource.changed', { resource: 'passes' });
}

it('shares the link together with the door code', async () => {
  const { pass, sharedTexts } = await renderPass();

  await pressButton('Share pass');

  expect(sharedTexts).toEqual([expect.stringContaining(pass.linkUrl)]);
  expect(sharedTexts[0]).toContain('Door code: 482913');
});

it('shares a barrier pass with its plate and no code', async () => {
  const { sharedTexts } = await renderPass({ type: 'barrier', plate: 'А123ВС77' });

  await pressButton('Share pass');

  expect(sharedTexts[0]).toContain('А123ВС77');
  expect(sharedTexts[0]).not.toContain('Door code');
});

it.each([
  { button: /^Door code/, toast: 'Code copied', expectedText: '482913' },
  { button: 'Copy link', toast: 'Link copied', expectedText: buildPass().linkUrl },
])('copies $expectedText', async ({ button, toast, expectedText }) => {
  await renderPass();

  await pressButton(button);

  expect(await screen.findByText(toast)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

it("names the pass's own address when another one is active", async () => {
  apiStub.state.addresses.push(buildParentsAddress());

  await renderPass({ addressId: PARENTS_ADDRESS_ID });

  expect(screen.getByText('Sadovaya 5 · Entrance 1')).toBeOnTheScreen();
});

it('replaces Share with Repeat after a confirmed revocation', async () => {
  await renderPass();

  await pressButton('Revoke');
  await pressButton('Revoke pass');

  expect(await screen.findByRole('button', { name: 'Repeat' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share pass' })).not.toBeOnTheScreen();
});

it('reports a failed revocation', async () => {
  apiStub.setResponse('DELETE /passes/:id', buildError(503, 'service_unavailable'));
  await renderPass();

  await pressButton('Revoke');
  await pressButton('Revoke pass');

  expect(await screen.findByText(/The service is unavailable/)).toBeOnTheScreen();
});

it.each([
  { state: 'active', syncStatus: 'activating', expectedText: 'Activating…' },
  { state: 'revoked', syncStatus: 'revoking', expectedText: 'Revoking…' },
  { state: 'expired', syncStatus: 'revoking', expectedText: 'Expired' },
] as const)('shows $expectedText for $state and $syncStatus', async ({ expectedText, ...pass }) => {
  await renderPass(pass);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("keeps the server's state when the phone's clock is past the end", async () => {
  await renderPass({ state: 'active', validTo: dayjs().subtract(1, 'minute').format() });

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

it("shows the guest's arrival without a refresh", async () => {
  const { pass } = await renderPass();

  await publishUses(pass, [buildPassUse({ kind: 'drove_in' })]);

  expect(await screen.findByText('Drove in')).toBeOnTheScreen();
});

it('loads earlier uses on request', async () => {
  const recentUses = Array.from({ length: 30 }, () => buildPassUse());
  const { pass } = await renderPass();
  await publishUses(pass, [...recentUses, buildPassUse({ kind: 'drove_in' })]);
  await screen.findByRole('button', { name: 'Show earlier', busy: false });

  await pressButton('Show earlier');

  expect(await screen.findByText('Drove in')).toBeOnTheScreen();
});

it('allows sharing but not revoking offline', async () => {
  await renderPass();

  setNetworkConnected(false);

  await screen.findByText('No internet');
  expect(screen.getByRole('button', { name: 'Share pass' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Revoke' })).toBeDisabled();
});

it('says that an unknown pass is unavailable', async () => {
  await renderApp({ route: '/passes/unknown' });

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

it('keeps an unknown pass unavailable during a refetch', async () => {
  await renderApp({ route: '/passes/unknown' });
  await waitForInitialSync();
  const requestCount = apiStub.getRequests('GET /passes/:id').length;
  apiStub.holdResponses('GET /passes/:id');

  await apiStub.emit('resource.changed', { resource: 'passes' });
  await waitForRequests('GET /passes/:id', requestCount + 1);

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
