import type { FamilyMember } from '@kalitka/api-client';
import { expect, generatePhone, signInUser, test } from '../support';

test('an invitee signs in and sees the address with only the shared camera', async ({
  page,
  resident,
  openPhone,
}) => {
  const phone = generatePhone();
  await page.goto('/family');
  await page.getByRole('button', { name: 'Invite' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Yard cameras: Clear' }).click();
  await page.getByRole('button', { name: 'Floor cameras: Clear' }).click();
  await page.getByRole('checkbox', { name: 'Parking' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();

  const inviteePage = await openPhone(await signInUser(phone));
  await inviteePage.goto('/cameras');

  await expect(inviteePage.getByRole('button', { name: resident.address.street })).toBeVisible();
  await expect(inviteePage.getByRole('button', { name: / camera/ })).toHaveAccessibleName(
    'Parking camera',
  );
});

test("revoking a member removes the address from the member's open app", async ({
  page,
  resident,
  openPhone,
}) => {
  const relative = await signInUser();
  const member = await resident.api.post<FamilyMember>('/family', {
    accountId: resident.address.accountId,
    phone: relative.phone,
    cameraIds: [],
  });
  const memberPage = await openPhone(relative);
  await memberPage.goto('/access');
  await expect(memberPage.getByText('You have family access')).toBeVisible();
  await page.goto(`/family/${member.id}`);

  await page.getByRole('button', { name: 'Revoke access' }).click();
  await page.getByRole('button', { name: 'Yes, revoke' }).click();

  await expect(memberPage.getByRole('heading', { name: 'Link account' })).toBeVisible();
  await expect(memberPage.getByText(resident.address.street)).toHaveCount(0);
});
