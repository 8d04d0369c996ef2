import type { FaceProfile, FamilyMember, GuestPass, Vehicle } from '@kalitka/api-client';
import { createPass, DAY_MS } from '../access/passes';
import { createResident, simulator } from '../support';
import { test } from './support/fixtures';
import { MUTATIONS } from './support/network';
import { findItem, loadPersona } from './support/personas';

const SEEDED_PASSES: Record<string, Partial<GuestPass>> = {
  used: { type: 'both' },
  expired: { state: 'expired' },
  revoked: { state: 'revoked' },
};

for (const [name, fields] of Object.entries(SEEDED_PASSES)) {
  test(`pass-${name}`, async ({ app }) => {
    await app.openScreen('holder', '/passes/:id', fields);
    await app.captureState();
  });

  test(`guest-page-${name}`, async ({ app }) => {
    const holder = await loadPersona(app.language, 'holder');
    await app.openScreen(null, (await findItem<GuestPass>(holder, '/passes', fields)).linkUrl);
    await app.captureState();
  });
}

test('pass-activating', async ({ app, network }) => {
  const fields = { syncStatus: 'activating' } as const;
  await network.replaceItems<GuestPass>('GET /passes', [fields]);
  await network.editResponses<GuestPass>('GET /passes/:id', (body) => ({ ...body, ...fields }));
  await app.openScreen('holder', '/passes');
  await app.captureState('list');
  await app.getText('common:syncStatuses.activating').tap();
  await app.captureState();
});

test('passes-expired', async ({ app }) => {
  await app.openScreen('holder', '/passes');
  await app.selectOption('passes:filters.expired');
  await app.captureState();
});

test('vehicles-syncing', async ({ app, network }) => {
  await network.replaceItems<Vehicle>('GET /vehicles', [
    { syncStatus: 'activating' },
    { id: crypto.randomUUID(), plate: 'М207ТА197', label: null, syncStatus: 'revoking' },
  ]);
  await app.openScreen('holder', '/vehicles');
  await app.captureState();
});

test('member-invited', async ({ app }) => {
  await app.openScreen('holder', '/family/:id', { state: 'invited' });
  await app.captureState();
  await app.pressButton('family:revokeInvitation.action');
  await app.captureState('destructive');
});

test('family-revoked', async ({ app, network }) => {
  await network.replaceItems<FamilyMember>('GET /family', [
    {},
    { id: crypto.randomUUID(), phone: '+79123456789', state: 'revoked' },
  ]);
  await app.openScreen('holder', '/family');
  await app.captureState();
});

test('face-enrolment', async ({ app, network }) => {
  await app.openScreen(await createResident({ language: app.language }), '/faces');
  await app.pressButton('faces:enrol');
  await app.captureState('consent');
  await network.holdRequests(MUTATIONS);
  await app.pressButton('faces:consent.agree');
  await app.captureState('submitting');
  await network.failRequests(MUTATIONS, { status: 409, code: 'panel_busy', retryAfterSeconds: 90 });
  await app.captureState('error');
  await network.passRequests(MUTATIONS);
  await app.pressButton('faces:consent.agree');
  await app.waitForText('faces:pending.message');
  await app.captureState('pending');
});

test('face-failed', async ({ app, network }) => {
  await network.replaceItems<FaceProfile>('GET /faces', [
    { state: 'failed', failureReason: 'poor_quality' },
  ]);
  await app.openScreen('holder', '/faces');
  await app.captureState();
});

test('face-wrong-person', async ({ app }) => {
  await app.openScreen('holder', '/faces');
  await app.pressButton('faces:wrongPerson.action');
  await app.captureState();
});

test('guest-page', async ({ app }) => {
  const resident = await createResident({ language: app.language });
  const { linkUrl } = await createPass(resident);
  await simulator.setDoorOnline(resident.contract, 'gate', false);
  await app.openScreen(null, linkUrl);
  await app.page.getByRole('button').first().tap();
  // A CSS animation would hide the confirmation after four seconds.
  await app.page.getByRole('status').evaluate((status) => status.getAnimations()[0]?.cancel());
  await app.captureState('opened', { isScrolledToEnd: true });
  await app.page.getByRole('button').last().tap();
  await app.page.getByRole('alert').waitFor();
  await app.captureState('error', { isScrolledToEnd: true });

  const validFrom = new Date(Date.now() + DAY_MS / 2).toISOString();
  await app.page.goto((await createPass(resident, { validFrom })).linkUrl);
  await app.captureState('upcoming');
  await app.page.goto(linkUrl.slice(0, -1));
  await app.captureState('not-found');
});

test('guest-page-long-names', async ({ app, network }) => {
  const holder = await loadPersona(app.language, 'long-names');
  await app.openScreen(null, (await findItem<GuestPass>(holder, '/passes')).linkUrl);
  await app.captureState();
  await network.goOffline();
  await app.page.getByRole('alert').waitFor();
  await app.captureState('offline', { isScrolledToEnd: true });
});
