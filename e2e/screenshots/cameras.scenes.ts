import type { ClipExport } from '@kalitka/api-client';
import { createResident, expectVideoToDecode } from '../support';
import type { SignedInUser } from '../support/users';
import { type App, test } from './support/fixtures';
import type { PersonaName } from './support/personas';

const ARCHIVE_AGE_MS = 40 * 60_000;

const EXPORT_STATES: Record<string, Partial<ClipExport>> = {
  queued: { state: 'queued', sizeBytes: null },
  gap: { missingSeconds: 20 },
  failed: { state: 'failed', failureReason: 'no_recording', sizeBytes: null },
  expired: { state: 'expired' },
};

function buildArchivePath() {
  return `/cameras/:id?at=${new Date(Date.now() - ARCHIVE_AGE_MS).toISOString()}`;
}

async function openPausedArchive(app: App, persona: PersonaName | SignedInUser) {
  await app.openScreen(persona, buildArchivePath());
  await expectVideoToDecode(app.page.getByTestId('archive-video').locator('video'));
  await app.pressButton('cameras:controls.pause');
}

test('cameras-empty', async ({ app, network }) => {
  await network.replaceItems('GET /cameras', []);
  await app.openScreen('family-member', '/cameras');
  await app.captureState();
});

test('player', async ({ app, network }) => {
  await network.holdRequests('GET /cameras/:id');
  await app.openScreen('holder', '/cameras/:id');
  await app.captureState('loading');
  await network.failRequests('GET /cameras/:id');
  await app.captureState('error');
  await network.passRequests('GET /cameras/:id');
  await app.pressButton('common:actions.retry');
  await app.waitForText('cameras:player.live');
  await app.captureState('live');
  await network.goOffline();
  await app.waitForText('cameras:player.noInternet.message');
  await app.captureState('offline');
});

test('player-archive', async ({ app }) => {
  await openPausedArchive(app, 'holder');
  await app.captureState('full-screen', { isLandscape: true });
  await app.captureState('end', { isScrolledToEnd: true });
  await app.captureState('content');
});

test('player-archive-error', async ({ app, network }) => {
  await network.failRequests('GET /cameras/:id/recordings');
  await app.openScreen('holder', buildArchivePath());
  await app.waitForText('cameras:player.archiveUnavailable.title');
  await app.captureState();
});

test('player-long-names', async ({ app }) => {
  await openPausedArchive(app, 'long-names');
  await app.captureState();
});

test('player-camera-offline', async ({ app }) => {
  await app.openScreen('holder', '/cameras/:id', { online: false });
  await app.captureState();
});

test('player-no-access', async ({ app }) => {
  await app.openScreen('family-member', `/cameras/${crypto.randomUUID()}`);
  await app.captureState();
});

test('download-ready', async ({ app }) => {
  await openPausedArchive(app, await createResident({ language: app.language }));
  await app.pressButton('clips:download.title');
  await app.pressButton('clips:download.submit');
  await app.page.getByRole('dialog', { name: 'Share sheet' }).getByText('Close').tap();
  await app.captureState(undefined, { isScrolledToEnd: true });
});

for (const [name, fields] of Object.entries(EXPORT_STATES)) {
  test(`export-${name}`, async ({ app, network }) => {
    await network.replaceItems('GET /exports', [fields]);
    await network.editResponses<ClipExport>('GET /exports/:id', (body) => ({ ...body, ...fields }));
    await app.openScreen('holder', '/exports');
    await app.getText(`clips:states.${fields.state ?? 'ready'}`).tap();
    await app.captureState();
  });
}
