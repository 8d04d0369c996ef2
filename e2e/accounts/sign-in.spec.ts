import type { Page } from '@playwright/test';
import { expect, generatePhone, simulator, test } from '../support';

const MAX_WRONG_CODE_COUNT = 5;

async function requestCode(page: Page) {
  const phone = generatePhone();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone.replace('+7', '8 '));
  await page.getByRole('button', { name: 'Get code' }).click();
  return simulator.waitForSmsCode(phone);
}

test('a new user signs in with the SMS code and reaches Link account', async ({ page }) => {
  const code = await requestCode(page);
  await expect(page.getByRole('complementary', { name: 'SMS' })).toContainText(code);

  await page.getByRole('textbox', { name: 'SMS code' }).fill(code);

  await expect(page.getByRole('heading', { name: 'Link account' })).toBeVisible();
});

test('five wrong codes lock sign-in and start a countdown', async ({ page }) => {
  const wrongCode = (await requestCode(page)) === '000000' ? '111111' : '000000';
  const codeInput = page.getByRole('textbox', { name: 'SMS code' });

  for (let attemptCount = 0; attemptCount < MAX_WRONG_CODE_COUNT; attemptCount += 1) {
    await codeInput.fill(wrongCode);
    await expect(codeInput).toBeEmpty();
  }

  await expect(page.getByText(/^Try again in 9:\d\d$/)).toBeVisible();
});
