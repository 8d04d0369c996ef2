import { expect, signInUser, test } from '../support';

test('a notification toggle is saved on the server', async ({ page, resident }) => {
  const callSwitch = page.getByRole('switch', { name: 'Intercom calls' });
  await page.goto('/settings');

  await callSwitch.click();

  await expect.poll(() => resident.api.get('/me')).toMatchObject({ notifyCalls: false });
  await expect(callSwitch).not.toBeChecked();
});

test('the language is saved on the server', async ({ page, resident }) => {
  await page.goto('/settings');
  await expect(page.getByRole('switch', { name: 'Intercom calls' })).toBeVisible();

  await page.getByRole('radio', { name: 'Русский' }).click();

  await expect.poll(() => resident.api.get('/me')).toMatchObject({ language: 'ru' });
});

test('unlinking the last account returns to Link account', async ({ page, resident }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Addresses and accounts' }).click();

  await page
    .getByRole('button', { name: `Unlink account ${resident.contract.contractNo}` })
    .click();
  await page.getByRole('button', { name: 'Unlink', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Link account' })).toBeVisible();
});

test('signing out ends the session and clears the cached lists', async ({ page, resident }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/settings');
  await expect.poll(readStorage).toContain(resident.address.street);

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
  await expect.poll(readStorage).not.toContain(resident.address.street);
  await expect(resident.api.get('/me')).rejects.toThrow('401');
});

test('a device signed out from another phone returns to sign-in', async ({
  page,
  resident,
  openPhone,
}) => {
  const lostPhone = await openPhone(await signInUser(resident.phone));
  await lostPhone.goto('/');
  await expect(lostPhone.getByText('Entrance 2')).toBeVisible();
  await page.goto('/settings/devices');

  await page.getByRole('button', { name: 'Sign out Unnamed device' }).click();
  await page.getByRole('button', { name: 'Sign out device' }).click();

  await expect(lostPhone.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
});

test('deleting the account returns to sign-in', async ({ page, resident }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
  expect((await signInUser(resident.phone)).id).not.toBe(resident.id);
});
