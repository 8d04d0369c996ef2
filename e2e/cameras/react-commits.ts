import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    reactCommitCount: number;
  }
}

const DRAG_FRAME_COUNT = 120;
const POINTS_PER_FRAME = 2;

/** React reports each commit to the developer tools' hook, in a release build too. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const hook = {
      supportsFiber: true,
      renderers: new Map(),
      inject() {},
      onCommitFiberRoot() {
        window.reactCommitCount++;
      },
    };
    Object.assign(window, { reactCommitCount: 0, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
}

/** Resolves, after the next frame, to the number of commits since the previous call. */
function takeCommitCount(page: Page): Promise<number> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const commitCount = window.reactCommitCount;
    window.reactCommitCount = 0;
    return commitCount;
  });
}

/** Drags the timeline one step per frame, without releasing it. */
export async function countCommitsPerDragFrame(page: Page): Promise<number[]> {
  const box = await page.getByRole('slider', { name: 'Archive timeline' }).boundingBox();
  if (!box) throw new Error('The timeline is not visible');
  const [startX, y] = [box.x + 20, box.y + box.height / 2];
  const readClockMinute = async () =>
    (await page.getByTestId('playhead-clock').inputValue()).slice(0, 'HH:mm'.length);
  const initialMinute = await readClockMinute();
  await page.mouse.move(startX, y);
  await page.mouse.down();
  expect(await takeCommitCount(page), 'commits before the drag').toBeGreaterThan(0);

  const commitCounts = [];
  for (let frame = 1; frame <= DRAG_FRAME_COUNT; frame++) {
    await page.mouse.move(startX + frame * POINTS_PER_FRAME, y);
    commitCounts.push(await takeCommitCount(page));
  }
  expect(await readClockMinute(), 'the playhead after the drag').not.toBe(initialMinute);
  return commitCounts;
}
