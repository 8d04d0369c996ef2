import type { Camera } from '@kalitka/api-client';
import type { Page } from '@playwright/test';
import { test as baseTest, expect, simulator } from '../support';

declare global {
  interface Window {
    /** The Unix time encoded in each archive frame that has been visible, oldest first. */
    displayedTimecodes: number[];
  }
}

/** Every offset is in seconds from the start of the archive. */
interface TimecodeArchive {
  getDate(offset: number): Date;
  /** Converts `HH:mm:ss` on the phone to an offset. */
  parseClockTime(clockTime: string): number;
  openPlayer(offset: number): Promise<void>;
  listDisplayedOffsets(): Promise<number[]>;
  /** Fills and confirms the open date-time picker, in the phone's time zone. */
  pickTime(offset: number): Promise<void>;
}

/** UTC+5:45 differs from the server's zone and from the address's in both hours and minutes. */
const PHONE_TIME_ZONE = 'Asia/Kathmandu';
const HOUR_SECONDS = 3600;
const ARCHIVE_SECONDS = 720;
const SEEK_TOLERANCE_SECONDS = 1;
export const GAP = { start: 400, end: 545 };

/** Runs in the page. A canvas can read a cross-origin video only if it was loaded with CORS. */
function enableVideoCors() {
  const createElement = document.createElement.bind(document);
  document.createElement = (tagName: string) =>
    Object.assign(createElement(tagName), tagName === 'video' && { crossOrigin: 'anonymous' });
}

/** Runs in the page. A frame is 40 vertical bars: its Unix time in tenths of a second, in binary. */
function recordDisplayedTimecodes() {
  const bitCount = 40;
  const context = new OffscreenCanvas(bitCount, 1).getContext('2d', { willReadFrequently: true });
  window.displayedTimecodes = [];

  function recordFrame() {
    const video = document.querySelector<HTMLVideoElement>('[data-testid=archive-video] video');
    const hasFrame = video && video.readyState >= video.HAVE_CURRENT_DATA;
    if (context && hasFrame && video.checkVisibility({ opacityProperty: true })) {
      context.imageSmoothingEnabled = false;
      context.drawImage(video, 0, 0, bitCount, 1);
      const { data } = context.getImageData(0, 0, bitCount, 1);
      const bits = data.filter((_, index) => index % 4 === 0).map((red) => Number(red > 127));
      window.displayedTimecodes.push(Number.parseInt(bits.join(''), 2) / 10);
    }
    requestAnimationFrame(recordFrame);
  }
  requestAnimationFrame(recordFrame);
}

/** Returns `YYYY-MM-DDTHH:mm:ss`; the Swedish locale is the closest to ISO 8601. */
function formatPhoneTime(date: Date): string {
  return date.toLocaleString('sv', { timeZone: PHONE_TIME_ZONE }).replace(' ', 'T');
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export const test = baseTest.extend<{ archive: TimecodeArchive }>({
  timezoneId: PHONE_TIME_ZONE,

  /** Gives the resident's personal camera 12 minutes of archive with one gap. */
  async archive({ page, resident }, provide) {
    const startTime = (Math.floor(Date.now() / 1000 / HOUR_SECONDS) - 3) * HOUR_SECONDS;
    const getDate = (offset: number) => new Date((startTime + offset) * 1000);
    await simulator.addRecording(resident.contract, { from: getDate(0), to: getDate(GAP.start) });
    await simulator.addRecording(resident.contract, {
      from: getDate(GAP.end),
      to: getDate(ARCHIVE_SECONDS),
    });
    const { items } = await resident.api.get<{ items: Camera[] }>('/cameras');
    const camera = items.find(({ group }) => group === 'personal');
    await page.addInitScript(enableVideoCors);
    await page.addInitScript(recordDisplayedTimecodes);

    async function listDisplayedOffsets() {
      const timecodes = await page.evaluate(() => window.displayedTimecodes);
      return timecodes.map((timecode) => timecode - startTime);
    }

    await provide({
      getDate,
      listDisplayedOffsets,
      parseClockTime(clockTime) {
        const localStart = formatPhoneTime(getDate(0));
        return (
          (Date.parse(localStart.replace(/T.+/, `T${clockTime}Z`)) - Date.parse(`${localStart}Z`)) /
          1000
        );
      },
      async openPlayer(offset) {
        await page.goto(`/cameras/${camera?.id}?at=${getDate(offset).toISOString()}`);
        await expect.poll(listDisplayedOffsets).not.toEqual([]);
      },
      async pickTime(offset) {
        await page.getByLabel('Date and time').fill(formatPhoneTime(getDate(offset)).slice(0, -3));
        await clickButton(page, 'Done');
      },
    });
  },
});

async function expectFrameAt(archive: TimecodeArchive, frameIndex: 0 | -1, offset: number) {
  const getDistance = async () =>
    Math.abs(((await archive.listDisplayedOffsets()).at(frameIndex) ?? Infinity) - offset);
  await expect
    .poll(getDistance, `seconds from offset=${offset}`)
    .toBeLessThanOrEqual(SEEK_TOLERANCE_SECONDS);
}

export const expectFirstFrameAt = (archive: TimecodeArchive, offset: number) =>
  expectFrameAt(archive, 0, offset);

export const expectLatestFrameAt = (archive: TimecodeArchive, offset: number) =>
  expectFrameAt(archive, -1, offset);
