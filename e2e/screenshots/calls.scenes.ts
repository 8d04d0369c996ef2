import { createResident, type Resident, simulator } from '../support';
import { type App, test } from './support/fixtures';
import { createLongNameResident } from './support/long-names';

const OPEN_ENDPOINT = 'POST /calls/:id/open';
const VIDEO_ENDPOINT = 'POST /calls/:id/video';

async function receiveCall(app: App, calledResident?: Resident) {
  const resident = calledResident ?? (await createResident({ language: app.language, flat: '48' }));
  await app.openScreen(resident, '/settings');
  const { callId } = await simulator.startCall(resident.contract);
  await app.waitForText('calls:live.status.ringing');
  return { callId, contract: resident.contract };
}

test('call', async ({ app }) => {
  await receiveCall(app);
  await app.waitForText('calls:picture.live');
  await app.captureState('ringing');
  await app.pressButton('calls:live.accept');
  await app.waitForText('calls:live.status.talking');
  await app.captureState('talking');
  await app.pressButton('calls:live.open');
  await app.waitForText('calls:live.outcomes.opened');
  await app.captureState('opened');
});

test('call-without-video', async ({ app, network }) => {
  await network.holdRequests(VIDEO_ENDPOINT);
  const { callId } = await receiveCall(app);
  await app.captureState('loading');
  await network.failRequests(VIDEO_ENDPOINT);
  await app.waitForText('calls:picture.unavailable');
  await app.captureState('snapshots');
  await simulator.endCall(callId);
  await app.waitForText('calls:live.outcomes.missed');
  await app.captureState('missed');
});

test('call-open', async ({ app, network }) => {
  await network.holdRequests(VIDEO_ENDPOINT);
  await network.holdRequests(OPEN_ENDPOINT);
  const { callId } = await receiveCall(app);
  await app.pressButton('calls:live.open');
  await app.captureState('submitting');
  await network.failRequests(OPEN_ENDPOINT, { status: 502, code: 'panel_unreachable' });
  await app.captureState('error');
  await simulator.endCall(callId, 'answered_on_handset');
  await app.waitForText('calls:live.outcomes.answeredOnHandset');
  await app.captureState('answered-elsewhere');
});

test('call-long-names', async ({ app, network }) => {
  await app.page.context().clearPermissions();
  await network.holdRequests(VIDEO_ENDPOINT);
  const { callId, contract } = await receiveCall(app, await createLongNameResident(app.language));
  const waitingCall = await simulator.startCall(contract, 'gate');
  await app.waitForText('calls:live.waiting');
  await app.captureState('waiting');
  await simulator.endCall(waitingCall.callId);
  await app.pressButton('calls:live.accept');
  await app.waitForText('calls:live.noMicrophone');
  await app.captureState('no-microphone');
  await simulator.endCall(callId);
});
