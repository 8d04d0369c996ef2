import { resolveRepositoryPath } from '@kalitka/launcher/paths';
import { expect, type Page } from '@playwright/test';
import type { Network } from './network';

// Neighbours differ in one property, so each picture costs one render.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

const VARIANT_FILTER = new RegExp(process.env.KALITKA_SCREENSHOT_VARIANTS ?? '');

export interface CaptureOptions {
  isScrolledToEnd?: boolean;
  isLandscape?: boolean;
}

/**
 * Runs in the page. Without long timers and request timeouts, a toast, a call's outcome or a
 * spinner stays until all its variants are captured.
 */
export function disableTimeouts(): void {
  const minDisabledDelayMs = 2_000;
  const startTimer = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
      delayMs < minDisabledDelayMs ? startTimer(handler, delayMs, ...handlerArguments) : 0,
  });
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
}

/** Runs in the page. Returns whether the visible images have loaded and the DOM is at rest. */
async function scrollAndCheckLayout(isScrolledToEnd: boolean): Promise<boolean> {
  for (const element of document.querySelectorAll('html, div')) {
    const isScrollable = element.matches('html') || getComputedStyle(element).overflowY === 'auto';
    if (isScrollable) element.scrollTop = isScrolledToEnd ? element.scrollHeight : 0;
  }
  const initialHtml = document.body.innerHTML;
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);

  const isImageLoading = [...document.images].some((image) => {
    const { top, left, width } = image.getBoundingClientRect();
    return !image.complete && width > 0 && top < innerHeight && left < innerWidth;
  });
  return !isImageLoading && document.body.innerHTML === initialHtml;
}

export async function waitUntilIdle(page: Page, network: Network, isScrolledToEnd = false) {
  const isIdle = async () =>
    network.countPendingRequests() === 0 &&
    (await page.evaluate(scrollAndCheckLayout, isScrolledToEnd)) &&
    network.countPendingRequests() === 0;
  await expect.poll(isIdle, { message: 'the page to become idle', intervals: [25] }).toBe(true);
}

/** Writes `screenshots/<language>-<scheme>-<width>/<name>.png` for each variant. */
export async function captureVariants(
  page: Page,
  network: Network,
  { language, name, ...options }: CaptureOptions & { language: string; name: string },
): Promise<void> {
  for (const { colorScheme, width, height } of VARIANTS) {
    const variantName = `${language}-${colorScheme}-${width}`;
    if (!VARIANT_FILTER.test(variantName)) continue;
    await Promise.all([
      page.emulateMedia({ colorScheme }),
      page.setViewportSize(
        options.isLandscape ? { width: height, height: width } : { width, height },
      ),
    ]);
    await waitUntilIdle(page, network, options.isScrolledToEnd);
    await page.screenshot({
      path: resolveRepositoryPath(`screenshots/${variantName}/${name}.png`),
      animations: 'disabled',
    });
  }
}
