import type { Call } from '@kalitka/api-client';
import type { Page } from '@playwright/test';
import { expect, expectVideoToDecode, type Resident, simulator, test } from '../support';
import { clickCallButton, getCallScreen, getHistoryRow } from './call-screen';

/** Rings the resident's flat and resolves to the server's id of the call. */
async function startCall(resident: Resident): Promise<string> {
  await simulator.startCall(resident.contract);
  const { items } = await resident.api.get<{ items: [Call] }>('/calls/active');
  return items[0].id;
}

/** Calls a method of a fake adapter that the preview exposes on `window`. */
async function invokeFake(page: Page, methodPath: string, argument: object): Promise<void> {
  await page.evaluate(`${methodPath}(${JSON.stringify(argument)})`);
}

test.beforeEach(async ({ page, resident: _resident }) => {
  // A suspended app has no socket, so only a push can reach it.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.goto('/calls');
  await expect(page.getByText('No calls yet')).toBeVisible();
});

test('a push rings with live video, and Open ends the call', { tag: '@video' }, async ({
  page,
  resident,
}) => {
  const callId = await startCall(resident);

  await invokeFake(page, 'fakePushGateway.emitCall', { type: 'incoming_call', callId });
  await expectVideoToDecode(page.getByTestId('call-video'));
  await clickCallButton(page, 'Open');

  await expect(getCallScreen(page)).toBeHidden();
  await expect(getHistoryRow(page, 'Opened')).toBeVisible();
});

test('an answer in the system interface opens the conversation', async ({ page, resident }) => {
  const callId = await startCall(resident);

  await invokeFake(page, 'fakeNativeCallUi.emitAction', { type: 'answer', callId });

  await expect(getCallScreen(page)).toContainText('Talking');
});

test('a missed-call notification opens its record', async ({ page, resident }) => {
  const callId = await startCall(resident);
  await resident.api.post(`/calls/${callId}/decline`);
  const payload = { type: 'missed_call', addressId: resident.address.id, callId };

  await invokeFake(page, 'fakePushGateway.emitEvent', payload);

  await expect(page.getByRole('button', { name: 'Go to archive at this time' })).toBeVisible();
});
