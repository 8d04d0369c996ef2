import { expect, signInUser, simulator, test } from '../support';

test('a contract linked by password shows its address on Addresses', async ({ openPhone }) => {
  const contract = await simulator.createContract();
  const page = await openPhone(await signInUser());
  await page.goto('/');

  await page.getByLabel('Contract number').fill(contract.contractNo);
  await page.getByLabel('Contract password').fill(contract.password);
  await page.getByRole('button', { name: 'Link account' }).click();

  await expect(page.getByRole('radio', { name: /^Home, Lesnaya 12/ })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Open Entrance 2' })).toBeEnabled();
});

test('a contract of the second operator is linked by SMS code', async ({ page, resident }) => {
  const contract = await simulator.createContract({ operator: 'opB' });
  await page.goto('/link-account');
  await page.getByRole('radio', { name: 'Operator B' }).click();
  await page.getByLabel('Contract number').fill(contract.contractNo);
  await page.getByRole('radio', { name: 'SMS code' }).click();

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code from the SMS').fill(await simulator.waitForSmsCode(contract.phone));
  await page.getByRole('button', { name: 'Link account' }).click();

  await expect(page.getByRole('radio', { name: /^Parents, Sadovaya 5/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: resident.address.street })).not.toBeChecked();
});
