import type { Page } from '@playwright/test';
import { expect, simulator, test } from '../support';
import { createPass, DAY_MS } from './passes';

async function readDoorCode(page: Page) {
  const text = await page.getByRole('button', { name: /^Door code/ }).innerText();
  return text.replace(/\D/g, '');
}

async function revokePass(page: Page) {
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await page.getByRole('button', { name: 'Revoke pass' }).click();
}

test('a validity of 8 days is refused and nothing is saved', async ({ page, resident }) => {
  await page.goto('/passes/new');
  await page.getByRole('textbox', { name: 'Guest name' }).fill('Sergey');
  await page.getByRole('button', { name: /^Until/ }).click();
  const validTo = new Date(Date.now() + 8 * DAY_MS);
  await page.getByLabel('Date and time').fill(validTo.toISOString().slice(0, 16));
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Create pass' }).click();

  await expect(page.getByText('A pass can last 7 days at most.')).toBeVisible();
  expect(await resident.api.get('/passes')).toMatchObject({ items: [] });
});

test("a new pass's code opens the door, and the use appears live", async ({ page, resident }) => {
  await page.goto('/access');
  await page.getByRole('button', { name: 'New pass' }).click();
  await page.getByRole('textbox', { name: 'Guest name' }).fill('Sergey');
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('button', { name: 'Create pass' }).click();

  const { opened } = await simulator.enterKeypadCode(resident.contract, await readDoorCode(page));

  expect(opened).toBe(true);
  await expect(page.getByText('Opened the door')).toBeVisible();
});

test('the shared link lets a guest open the door', async ({ page, browser, resident }) => {
  const pass = await createPass(resident);
  await page.goto(`/passes/${pass.id}`);
  await page.getByRole('button', { name: 'Share pass' }).click();
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(pass.linkUrl);
  const guestPage = await browser.newPage();
  await guestPage.goto(pass.linkUrl);

  await guestPage.getByRole('button', { name: 'Open Entrance 2' }).click();

  await expect(guestPage.getByRole('status').filter({ hasText: 'Opened' })).toBeVisible();
  expect(await simulator.listDoorCommands(resident.contract)).toMatchObject([{ result: 'opened' }]);
  await guestPage.close();
});

test('a revoked code no longer opens the door', async ({ page, resident }) => {
  const pass = await createPass(resident);
  await page.goto(`/passes/${pass.id}`);
  const code = await readDoorCode(page);

  await revokePass(page);

  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  expect(await simulator.enterKeypadCode(resident.contract, code)).toEqual({ opened: false });
});

test('a revocation during an operator outage completes after it', async ({ page, resident }) => {
  const { contract } = resident;
  const pass = await createPass(resident);
  await page.goto(`/passes/${pass.id}`);
  const code = await readDoorCode(page);
  await simulator.setOperatorMode(contract.operator, 'down');
  await revokePass(page);
  await expect(page.getByText('Revoking…')).toBeVisible();

  await simulator.setOperatorMode(contract.operator, 'normal');

  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  expect(await simulator.enterKeypadCode(contract, code)).toEqual({ opened: false });
});
