import type { Page } from '@playwright/test';
import { expect, expectVideoToDecode, simulator, test } from '../support';

const getLiveVideo = (page: Page) => page.getByTestId('live-video').locator('video');

test.describe('live view', { tag: '@video' }, () => {
  test.beforeEach(async ({ page, resident: _resident }) => {
    await page.goto('/cameras');
    await page.getByRole('button', { name: 'Parking camera' }).click();
  });

  test('a tile opens a stream that plays', async ({ page }) => {
    await expectVideoToDecode(getLiveVideo(page));
  });

  test('the stream fills the screen in landscape', async ({ page }) => {
    const landscapeSize = { width: 844, height: 390 };

    await page.setViewportSize(landscapeSize);

    await expect.poll(() => getLiveVideo(page).boundingBox()).toMatchObject(landscapeSize);
  });

  test('Retry plays a stream that had failed', async ({ page }) => {
    await expectVideoToDecode(getLiveVideo(page));
    await page.route('**/*.m3u8*', (route) => route.fulfill({ status: 502 }));
    await expect(page.getByRole('alert')).toContainText('Camera offline', { timeout: 40_000 });
    await page.unrouteAll();

    await page.getByRole('button', { name: 'Retry' }).click();

    await expectVideoToDecode(getLiveVideo(page));
  });

  test('the stream resumes when its camera comes back online', async ({ page, resident }) => {
    await simulator.setCameraOnline(resident.contract, 'parking', false);
    await expect(page.getByRole('alert')).toContainText('Camera offline');

    await simulator.setCameraOnline(resident.contract, 'parking', true);

    await expectVideoToDecode(getLiveVideo(page));
  });
});
