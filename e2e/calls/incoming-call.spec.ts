import { expect, expectVideoToDecode, simulator, test } from '../support';
import { clickCallButton, getCallScreen, getHistoryRow, openCallHistory } from './call-screen';

test.beforeEach(({ page, resident: _resident }) => openCallHistory(page));

test('a call rings with live video', { tag: '@video' }, async ({ page, resident }) => {
  await simulator.startCall(resident.contract);

  await expect(getCallScreen(page)).toContainText('Incoming call');
  await expectVideoToDecode(page.getByTestId('call-video'));
});

test('Open opens the door once, ends the call and records it', async ({ page, resident }) => {
  const { callId } = await simulator.startCall(resident.contract);

  await clickCallButton(page, 'Open');

  await expect(getCallScreen(page)).toBeHidden();
  await expect(getHistoryRow(page, 'Opened')).toContainText('by you');
  expect(await simulator.listDoorCommands(resident.contract)).toMatchObject([{ result: 'opened' }]);
  await expect.poll(() => simulator.getCall(callId)).toMatchObject({ isActive: false });
});

test('a failed Open leaves the call ringing', async ({ page, resident }) => {
  await simulator.startCall(resident.contract);
  await simulator.setDoorOnline(resident.contract, 'entrance', false);

  await clickCallButton(page, 'Open');

  await expect(getCallScreen(page)).toContainText('Panel unreachable');
  await expect(getCallScreen(page)).toContainText('Incoming call');
});

test('Decline records a missed call', async ({ page, resident }) => {
  await simulator.startCall(resident.contract);

  await clickCallButton(page, 'Decline');

  await expect(getHistoryRow(page, 'Missed')).toBeVisible();
});

test('a hang-up at the panel closes the call screen', async ({ page, resident }) => {
  const { callId } = await simulator.startCall(resident.contract);
  await expect(getCallScreen(page)).toBeVisible();

  await simulator.endCall(callId);

  await expect(getCallScreen(page)).toBeHidden();
});

test('a call covers an open sheet and leaves it open', async ({ page, resident }) => {
  await page.getByRole('button', { name: /Lesnaya 12/ }).click();
  await simulator.startCall(resident.contract);

  await clickCallButton(page, 'Decline');

  await expect(getCallScreen(page)).toBeHidden();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('the panel snapshot refreshes when video fails', async ({ page, resident }) => {
  await page.route('**/calls/*/video', (route) => route.fulfill({ status: 502 }));
  const thirdSnapshot = page.waitForResponse(/\?t=2$/);

  await simulator.startCall(resident.contract);

  expect(await (await thirdSnapshot).headerValue('content-type')).toBe('image/jpeg');
  await expect(getCallScreen(page)).toContainText('No video');
});

test('a call not answered for 60 s is missed, with its snapshot', async ({ page, resident }) => {
  await simulator.startCall(resident.contract);

  const row = getHistoryRow(page, 'Missed');

  await expect(row).toBeVisible({ timeout: 75_000 });
  await expect(getCallScreen(page)).toBeHidden();
  await expect(row.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('heartbeats continue while JavaScript timers are suspended', async ({ page, resident }) => {
  await page.clock.install();
  await simulator.startCall(resident.contract);
  await clickCallButton(page, 'Accept');
  await expect(getCallScreen(page)).toContainText('Talking');

  // Pausing skips one heartbeat interval ahead, which fires the timer for the last time.
  const lastTimerHeartbeat = page.waitForResponse('**/heartbeat');
  await page.clock.pauseAt(Date.now() + 6000);
  await lastTimerHeartbeat;

  const heartbeat = await page.waitForResponse('**/heartbeat');
  expect(await heartbeat.json()).toMatchObject({ endedAt: null });
});
