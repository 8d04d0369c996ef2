import type { DeviceSession } from '@kalitka/api-client';
import { type App, test } from './support/fixtures';
import type { LabelKey } from './support/labels';
import { type Failure, MUTATIONS, type Network } from './support/network';

const PHONE = '+7 912 345-67-89';

/** A name, a route, and the translation group with the sheet's `action` and `confirm` labels. */
const CONFIRMATIONS: [string, string, LabelKey][] = [
  ['revoke-pass', '/passes/:id', 'passes:revoke'],
  ['revoke-member', '/family/:id', 'family:revokeAccess'],
  ['delete-face', '/faces', 'faces:delete'],
  ['delete-vehicle', '/vehicles', 'vehicles:delete'],
  ['sign-out', '/settings', 'settings:signOut'],
  ['delete-profile', '/settings', 'settings:deleteProfile'],
];

/** No request reaches the server, so the shared personas keep their data. */
async function captureSubmission(app: App, network: Network, button: LabelKey, failure?: Failure) {
  await network.holdRequests(MUTATIONS);
  await app.pressButton(button);
  await app.captureState('submitting');

  await network.failRequests(MUTATIONS, failure);
  await app.captureState('error');

  await network.goOffline();
  await app.getControl('button', button).and(app.page.locator('[aria-disabled=true]')).waitFor();
  await app.captureState('offline');
}

for (const [name, route, labels] of CONFIRMATIONS) {
  test(name, async ({ app, network }) => {
    await app.openScreen('holder', route, { state: 'active' });
    await app.pressButton(`${labels}.action`);
    await app.captureState('destructive');
    await captureSubmission(app, network, `${labels}.confirm`);
  });
}

for (const [role, persona] of [
  ['holder', 'holder'],
  ['family', 'family-member'],
] as const) {
  test(`unlink-${role}`, async ({ app, network }) => {
    await app.openScreen(persona, '/settings/accounts');
    await app.getText(`accounts:unlink.${role}.action`).tap();
    await app.captureState('destructive');
    await captureSubmission(app, network, `accounts:unlink.${role}.confirm`);
  });
}

test('revoke-device', async ({ app, network }) => {
  await network.replaceItems<DeviceSession>('GET /sessions', [
    { deviceName: 'iPhone 16', platform: 'ios', isCurrent: true },
    { id: crypto.randomUUID(), deviceName: 'Galaxy S24', platform: 'android', isCurrent: false },
  ]);
  await app.openScreen('holder', '/settings/devices');
  await app.captureState('list');
  await app.pressButton('settings:devices.revoke.action');
  await app.captureState('destructive');
  await captureSubmission(app, network, 'settings:devices.revoke.confirm');
});

test('delete-member-face', async ({ app, network }) => {
  await app.openScreen('long-names', '/faces');
  await app.pressButton('faces:members.deleteAction');
  await app.captureState('destructive');
  await captureSubmission(app, network, 'faces:delete.confirm');
});

test('member-cameras', async ({ app, network }) => {
  await app.openScreen('holder', '/family/:id', { state: 'active' });
  await app.getText('family:cameras.clearAll').tap();
  await captureSubmission(app, network, 'common:actions.save');
});

test('sign-in', async ({ app, network }) => {
  await app.openScreen(null, '/sign-in');
  await app.captureState('content');
  await app.pressButton('auth:getCode');
  await app.captureState('invalid', { isScrolledToEnd: true });
  await app.fillField('auth:phone', PHONE);
  await captureSubmission(app, network, 'auth:getCode', { status: 503, code: 'sms_unavailable' });
});

test('sign-in-code', async ({ app, network }) => {
  await app.openScreen(null, `/sign-in-code?phone=9123456789&resendAtMs=${Date.now() + 60_000}`);
  await app.captureState('content');
  await network.holdRequests(MUTATIONS);
  await app.fillField('auth:code.label', '482913');
  await app.captureState('submitting');
  await network.failRequests(MUTATIONS, { status: 400, code: 'wrong_code' });
  await app.captureState('error');
  const lockout = { status: 423, code: 'sign_in_locked', retryAfterSeconds: 600 };
  await network.failRequests(MUTATIONS, lockout);
  await app.fillField('auth:code.label', '482914');
  await app.captureState('locked');
  await network.goOffline();
  await app.waitForText('common:offline.title');
  await app.captureState('offline');
});

test('link-account', async ({ app, network }) => {
  await app.openScreen('unlinked', '/link-account');
  await app.captureState('content');
  await app.selectOption('accounts:link.methods.code');
  await app.captureState('sms', { isScrolledToEnd: true });
  await app.selectOption('accounts:link.methods.password');
  await app.pressButton('accounts:link.submit');
  await app.captureState('invalid');
  await app.fillField('accounts:link.contractNo', '100001');
  await app.fillField('accounts:link.password', 'password');
  const failure = { status: 409, code: 'contract_has_holder' };
  await captureSubmission(app, network, 'accounts:link.submit', failure);
});

test('new-pass', async ({ app }) => {
  await app.openScreen('holder', '/passes/new');
  await app.captureState('content');
  await app.selectOption('passes:form.types.both');
  await app.pressButton('passes:form.submit');
  await app.captureState('invalid');
  await app.fillField('vehicles:plate.label', 'A123BC77');
  await app.pressButton('common:actions.back');
  await app.captureState('discard');
});

test('repeat-pass', async ({ app, network }) => {
  await app.openScreen('holder', '/passes/repeat/:id', { type: 'both' });
  await app.captureState('content');
  await captureSubmission(app, network, 'passes:form.submit');
});

test('add-vehicle', async ({ app, network }) => {
  await app.openScreen('holder', '/vehicles');
  await app.pressButton('vehicles:add.action');
  await app.captureState('content');
  await app.pressButton('vehicles:add.submit');
  await app.captureState('invalid');
  await app.fillField('vehicles:plate.label', 'E512KX799');
  await captureSubmission(app, network, 'vehicles:add.submit');
});

test('invite', async ({ app, network }) => {
  await app.openScreen('holder', '/family/invite');
  await app.captureState('content');
  await app.pressButton('family:invite.continue');
  await app.captureState('invalid');
  await app.fillField('family:invite.phone', PHONE);
  await app.pressButton('family:invite.continue');
  await app.captureState('confirmation');
  await captureSubmission(app, network, 'family:invite.send');
});

test('rename-address', async ({ app, network }) => {
  await app.openScreen('holder', '/settings/accounts');
  await app.pressButton('addresses:rename.action');
  await app.captureState('content');
  await captureSubmission(app, network, 'common:actions.save');
});

test('rename-profile', async ({ app, network }) => {
  await app.openScreen('empty', '/settings');
  await app.getText('settings:name.add').tap();
  await app.captureState('content');
  await captureSubmission(app, network, 'common:actions.save');
});

test('download', async ({ app, network }) => {
  await app.openScreen('holder', '/cameras/:id', { online: false });
  await app.pressButton('clips:download.title');
  await app.captureState('content');
  const failure = { status: 409, code: 'export_limit_reached' };
  await captureSubmission(app, network, 'clips:download.submit', failure);
});
