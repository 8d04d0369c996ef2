import { expect, simulator, test } from '../support';
import { createPass } from './passes';

const CYRILLIC_PLATE = 'А123ВС77';
const LATIN_PLATE = 'A123BC77';

test("a pass's plate reported in Latin letters is a guest entry", async ({ page, resident }) => {
  await createPass(resident, { type: 'barrier', guestName: 'Sergey', plate: CYRILLIC_PLATE });
  await page.goto('/barrier-log');
  await page.getByRole('radio', { name: 'Guest' }).click();
  await expect(page.getByText('No guest vehicles yet')).toBeVisible();

  await simulator.sendBarrierEvent(resident.contract, { plate: LATIN_PLATE, direction: 'in' });

  await expect(page.getByRole('img', { name: CYRILLIC_PLATE })).toBeVisible();
  await expect(page.getByText(/^In · \d\d:\d\d\sSergey$/)).toBeVisible();
});

test('an added vehicle opens the barrier', async ({ page, resident }) => {
  await page.goto('/vehicles');
  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await page.getByRole('textbox', { name: 'Plate' }).fill('a 123 bc 77');

  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByText('Opens the barrier automatically')).toBeVisible();
  const { opened } = await simulator.sendBarrierEvent(resident.contract, { plate: CYRILLIC_PLATE });
  expect(opened).toBe(true);
});

test('a deleted vehicle no longer opens the barrier', async ({ page, resident }) => {
  await resident.api.post('/vehicles', { addressId: resident.address.id, plate: CYRILLIC_PLATE });
  await page.goto('/vehicles');

  await page.getByRole('button', { name: `Delete ${CYRILLIC_PLATE}` }).click();
  await page.getByRole('button', { name: 'Delete vehicle' }).click();

  await expect(page.getByText('No vehicles yet')).toBeVisible();
  const { opened } = await simulator.sendBarrierEvent(resident.contract, { plate: CYRILLIC_PLATE });
  expect(opened).toBe(false);
});
