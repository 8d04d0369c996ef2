import { expect } from '../support';
import { clickButton, GAP, test } from './timecode-archive';

test.describe('clip export', { tag: '@video' }, () => {
  test('an export of 12 minutes is refused', async ({ page, resident, archive }) => {
    await archive.openPlayer(0);
    await clickButton(page, 'Download fragment');

    await clickButton(page, /^End/);
    await archive.pickTime(12 * 60);
    await clickButton(page, 'Download');

    await expect(page.getByText('A fragment can be up to 10 minutes long')).toBeVisible();
    expect(await resident.api.get('/exports')).toMatchObject({ items: [] });
  });

  test('a 5-minute export becomes ready and opens the share sheet', async ({ page, archive }) => {
    await archive.openPlayer(0);
    await clickButton(page, 'Download fragment');

    await page.getByRole('radio', { name: '5 min' }).click();
    await clickButton(page, 'Download');

    await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
      /Living-room_.+\.mp4/,
    );
    await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  });

  test('an export across a gap states how much is missing', async ({ page, archive }) => {
    await archive.openPlayer(GAP.start - 100);
    await clickButton(page, 'Download fragment');

    await page.getByRole('radio', { name: '5 min' }).click();
    await clickButton(page, 'Download');

    await expect(page.getByText('2 min 25 s missing')).toBeVisible();
  });

  test('an export inside a gap fails with that reason', async ({ page, archive }) => {
    await archive.openPlayer(0);
    await clickButton(page, 'Download fragment');

    await clickButton(page, /^Start/);
    await archive.pickTime(480);
    await page.getByRole('radio', { name: '30 s' }).click();
    await clickButton(page, 'Download');

    await expect(page.getByText('The camera recorded nothing in this period')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
