import type { Locator, Page } from '@playwright/test';

export function getCallScreen(page: Page): Locator {
  return page.getByTestId('call-screen');
}

export function clickCallButton(page: Page, name: string): Promise<void> {
  return getCallScreen(page).getByLabel(name, { exact: true }).click();
}

export function getHistoryRow(page: Page, state: 'Answered' | 'Missed' | 'Opened'): Locator {
  return page.getByRole('button', { name: `Entrance 2, ${state}` });
}

/** Opens the history and waits for the socket, whose connection triggers the awaited request. */
export async function openCallHistory(page: Page): Promise<void> {
  const synchronization = page.waitForResponse('**/calls/active');
  await page.goto('/calls');
  await synchronization;
}
