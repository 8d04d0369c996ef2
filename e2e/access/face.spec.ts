import { expect, simulator, test } from '../support';

test.beforeEach('enrol a face', async ({ page, resident }) => {
  const entranceCard = page.getByRole('group', { name: 'Entrance 2' });
  await page.goto('/faces');
  await page.getByRole('button', { name: 'Enrol' }).click();
  await page.getByRole('button', { name: 'I agree, start' }).click();
  await expect(entranceCard.getByText('Pending')).toBeVisible();
  await simulator.scanFace(resident.contract);
  await expect(entranceCard.getByText('Active')).toBeVisible();
});

test('an enrolled face opens the door and appears in the door log', async ({ page, resident }) => {
  await page.goto('/door-log');

  const { opened } = await simulator.scanFace(resident.contract);

  expect(opened).toBe(true);
  await expect(page.getByText(/Entrance 2 · by\sface$/)).toBeVisible();
});

test('after Delete the state is none and the door stays closed', async ({ page, resident }) => {
  await page.getByRole('button', { name: 'Delete face' }).click();
  await page.getByRole('button', { name: 'Yes, delete' }).click();

  await expect(page.getByText('Not enrolled')).toBeVisible();
  expect(await simulator.scanFace(resident.contract)).toEqual({ opened: false });
});
