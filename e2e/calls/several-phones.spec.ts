import type { Page } from '@playwright/test';
import { test as baseTest, expect, expectVideoToDecode, signInUser, simulator } from '../support';
import { clickCallButton, getCallScreen, getHistoryRow, openCallHistory } from './call-screen';

const test = baseTest.extend<{ memberPage: Page }>({
  /** A family member's phone. Both phones are connected and show the history. */
  async memberPage({ page, resident, openPhone }, provide) {
    const member = await signInUser();
    const { accountId } = resident.address;
    await resident.api.post('/family', { accountId, phone: member.phone, cameraIds: [] });
    const memberPage = await openPhone(member);
    await Promise.all([page, memberPage].map(openCallHistory));
    await provide(memberPage);
  },
});

test('both phones see video, and neither hears the street', { tag: '@video' }, async ({
  page,
  memberPage,
  resident,
}) => {
  const { callId } = await simulator.startCall(resident.contract);

  await expectVideoToDecode(page.getByTestId('call-video'));
  await expectVideoToDecode(memberPage.getByTestId('call-video'));
  const { mediaSessions } = await simulator.getCall(callId);
  expect(mediaSessions.map(({ kind }) => kind)).toEqual(['video', 'video']);
});

test('of two phones that accept, only the first talks', async ({ page, memberPage, resident }) => {
  // The member taps first, but that request reaches the server second.
  await memberPage.route('**/accept', async (route) => {
    await expect(getCallScreen(memberPage)).toContainText('Answered by another member');
    await route.continue();
  });
  const memberResponse = memberPage.waitForResponse('**/accept');
  await simulator.startCall(resident.contract);

  await clickCallButton(memberPage, 'Accept');
  await clickCallButton(page, 'Accept');

  expect((await memberResponse).status()).toBe(409);
  await expect(getCallScreen(memberPage)).toBeHidden();
  await expect(getCallScreen(page)).toContainText('Talking');
});

test('a member can open after the holder has declined', async ({ page, memberPage, resident }) => {
  await simulator.startCall(resident.contract);
  const declineResponse = page.waitForResponse('**/decline');
  await clickCallButton(page, 'Decline');
  await declineResponse;

  await clickCallButton(memberPage, 'Open');

  await expect(getHistoryRow(page, 'Opened')).toBeVisible();
});
