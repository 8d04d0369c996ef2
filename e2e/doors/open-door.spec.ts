import { expect, simulator, test } from '../support';

test('Open shows "Opened" within 8 seconds and the server logs it', async ({ page, resident }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Open Entrance 2' }).click();

  await expect(page.getByText('Opened', { exact: true })).toBeVisible({ timeout: 8_000 });
  expect(await simulator.listDoorCommands(resident.contract)).toMatchObject([{ result: 'opened' }]);
  expect(await resident.api.get(`/door-log?addressId=${resident.address.id}`)).toMatchObject({
    items: [{ method: 'app', result: 'opened' }],
  });
});

test('a panel that goes offline is marked at once and cannot be reached', async ({
  page,
  resident,
}) => {
  await page.goto('/');
  const openButton = page.getByRole('button', { name: 'Open Entrance 2' });
  await expect(openButton).toBeVisible();

  await simulator.setDoorOnline(resident.contract, 'entrance', false);
  await expect(page.getByText('Panel offline')).toBeVisible();
  await openButton.click();

  await expect(page.getByText('Panel unreachable')).toBeVisible();
});

test('Open is disabled offline and works again once the network is back', async ({
  page,
  context,
  resident,
}) => {
  await page.goto('/');
  const openButton = page.getByRole('button', { name: 'Open Entrance 2' });
  await expect(openButton).toBeEnabled();

  await context.setOffline(true);
  await expect(page.getByText(/^Updated \w+ at \d\d:\d\d$/)).toBeVisible();
  await expect(openButton).toBeDisabled();
  await context.setOffline(false);
  await openButton.click();

  await expect.poll(() => simulator.listDoorCommands(resident.contract)).toHaveLength(1);
});
