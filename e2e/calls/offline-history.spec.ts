import { expect, simulator, test } from '../support';
import { clickCallButton, getHistoryRow, openCallHistory } from './call-screen';

test('offline, the cached history shows with a time stamp', async ({ context, page, resident }) => {
  await openCallHistory(page);
  await simulator.startCall(resident.contract);
  await clickCallButton(page, 'Decline');
  await expect(getHistoryRow(page, 'Missed')).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByRole('alert')).toContainText(/(today|yesterday) at \d\d:\d\d/);
  await expect(getHistoryRow(page, 'Missed')).toBeVisible();
});

test('offline, Open is disabled', async ({ context, page, resident: _resident }) => {
  await page.goto('/');
  const openButton = page.getByRole('button', { name: 'Open Entrance 2' });
  await expect(openButton).toBeEnabled();

  await context.setOffline(true);

  await expect(openButton).toBeDisabled();
});
