import { expect, simulator } from '../support';
import {
  clickButton,
  expectFirstFrameAt,
  expectLatestFrameAt,
  GAP,
  test,
} from './timecode-archive';

test.describe('archive playback', { tag: '@video' }, () => {
  test('tapping an event seeks the player to its time', async ({ page, resident, archive }) => {
    const occurredAt = archive.getDate(137);
    await simulator.sendCameraEvent(resident.contract, {
      camera: 'living-room',
      type: 'person',
      occurredAt,
    });
    await page.goto('/cameras');
    await clickButton(page, 'Events');

    await clickButton(page, /^Person, Living room/);

    await expectFirstFrameAt(archive, 137);
  });

  test("a jump lands on the time picked in the phone's zone", async ({ page, archive }) => {
    await archive.openPlayer(10);
    await clickButton(page, 'Pause');

    await clickButton(page, 'Jump to time');
    await archive.pickTime(600);

    await expectLatestFrameAt(archive, 600);
  });

  test('a drag shows the frame of the time on the clock', async ({ page, archive }) => {
    await archive.openPlayer(700);
    await clickButton(page, 'Pause');
    const timeline = page.getByRole('slider', { name: 'Archive timeline' });
    const initialValue = String(await timeline.getAttribute('aria-valuetext'));

    await timeline.dragTo(timeline, {
      sourcePosition: { x: 100, y: 30 },
      targetPosition: { x: 130, y: 30 },
      steps: 30,
    });

    await expect(timeline).not.toHaveAttribute('aria-valuetext', initialValue);
    const clockTime = await page.getByTestId('playhead-clock').inputValue();
    await expectLatestFrameAt(archive, archive.parseClockTime(clockTime));
  });

  test('a seek after a gap lands on the requested time', async ({ archive }) => {
    await archive.openPlayer(GAP.end + 23);

    await expectFirstFrameAt(archive, GAP.end + 23);
  });

  test('a seek into a gap moves to the next recording and says so', async ({ page, archive }) => {
    await archive.openPlayer(10);
    await clickButton(page, 'Pause');

    await clickButton(page, 'Jump to time');
    await archive.pickTime(480);

    await expect(page.getByText('No recording at that time')).toBeVisible();
    await expectLatestFrameAt(archive, GAP.end);
  });

  for (const { name, end, nextStart } of [
    { name: 'a chunk border', end: 120, nextStart: 120 },
    { name: 'a gap', end: GAP.start, nextStart: GAP.end },
  ]) {
    test(`playback continues in order across ${name}`, async ({ archive }) => {
      await archive.openPlayer(end - 3);

      await expect
        .poll(async () => (await archive.listDisplayedOffsets()).at(-1))
        .toBeGreaterThan(nextStart + 2);

      const offsets = await archive.listDisplayedOffsets();
      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
      expect(offsets.find((offset) => offset >= nextStart)).toBeLessThanOrEqual(nextStart + 1);
    });
  }
});
