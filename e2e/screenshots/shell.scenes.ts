import { createResident, simulator } from '../support';
import { type App, test } from './support/fixtures';
import { MUTATIONS } from './support/network';

/** The app refetches its data and permissions when it returns to the foreground. */
function returnToForeground({ page }: App) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('not-found', async ({ app }) => {
  await app.openScreen('holder', '/no-such-screen');
  await app.captureState();
});

test('crash', async ({ app, network }) => {
  await network.replaceItems('GET /addresses', [{ doors: null }]);
  await app.openScreen('holder', '/');
  await app.waitForText('common:crash.title');
  await app.captureState();
});

test('home-empty', async ({ app }) => {
  await app.openScreen('unlinked', '/link-account');
  await app.pressButton('common:actions.back');
  await app.captureState();
});

test('offline-without-cache', async ({ app, network }) => {
  await app.openScreen('holder', '/settings');
  await network.goOffline();
  await app.getText('settings:devices.title').tap();
  await app.waitForText('common:offline.notCached');
  await app.captureState();
});

test('refresh-failed', async ({ app, network }) => {
  await app.openScreen('holder', '/calls');
  await network.failRequests('GET /calls');
  await returnToForeground(app);
  await app.waitForText('common:refreshFailed');
  await app.captureState();
});

for (const persona of ['holder', 'long-names'] as const) {
  test(`address-switcher-${persona}`, async ({ app }) => {
    await app.openScreen(persona, '/calls');
    await app.pressButton('addresses:line');
    await app.captureState();
  });
}

test('open-door', async ({ app, network }) => {
  const resident = await createResident({ language: app.language });
  await simulator.setDoorOnline(resident.contract, 'gate', false);
  await app.openScreen(resident, '/');
  await network.holdRequests(MUTATIONS);
  await app.pressButton('doors:openDoor');
  await app.captureState('submitting');
  await network.passRequests(MUTATIONS);
  await app.captureState('opened');
  // The first button now reads "Opened", so this presses the offline gate's.
  await app.pressButton('doors:openDoor');
  await app.waitForText('errors:codes.panel_unreachable');
  await app.captureState('error');
});

test('call-check', async ({ app, network }) => {
  await network.holdRequests('GET /me');
  await app.openScreen('holder', '/settings/call-check');
  await app.captureState('loading');
  await network.passRequests('GET /me');
  await app.captureState('content');
  await network.goOffline();
  await app.waitForText('common:offline.required');
  await app.captureState('offline');
});

test('permissions-denied', async ({ app }) => {
  await app.page.context().clearPermissions();
  await app.openScreen('holder', '/settings/call-check');
  await app.page.evaluate("fakePushGateway.permission.status = 'denied'");
  await returnToForeground(app);
  await app.waitForText('settings:callCheck.notifications.failed');
  await app.captureState('call-check');
  await app.pressButton('common:actions.back');
  await app.captureState('home');
});
