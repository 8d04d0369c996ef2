import { expect } from '../support';
import { countCommitsPerDragFrame, installCommitCounter } from './react-commits';
import { test } from './timecode-archive';

test('React does not render on each frame of a drag', { tag: '@video' }, async ({
  page,
  archive,
}) => {
  await installCommitCounter(page);
  await archive.openPlayer(600);

  const commitCounts = await countCommitsPerDragFrame(page);

  const renderedFrameCount = commitCounts.filter((commitCount) => commitCount > 0).length;
  expect(renderedFrameCount).toBeLessThan(commitCounts.length / 5);
});
