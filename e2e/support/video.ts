import { expect, type Locator } from '@playwright/test';

const MIN_NEW_FRAME_COUNT = 5;

function countDecodedFrames(video: Locator): Promise<number> {
  return video.evaluate(
    (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames,
  );
}

/** Passes once the `<video>` element has decoded new frames, so a frozen picture fails. */
export async function expectVideoToDecode(video: Locator): Promise<void> {
  const initialFrameCount = await countDecodedFrames(video);
  await expect
    .poll(() => countDecodedFrames(video), 'the count of decoded video frames')
    .toBeGreaterThanOrEqual(initialFrameCount + MIN_NEW_FRAME_COUNT);
}
