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
  // The wait spans the page load, so it is bounded by the test timeout, not the action timeout.
  await Promise.all([page.waitForResponse('**/calls/active', { timeout: 0 }), page.goto('/calls')]);
}
