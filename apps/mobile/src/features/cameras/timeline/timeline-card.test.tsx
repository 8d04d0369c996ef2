import { apiStub, buildCamera, buildCameraEvent } from '@test/api-stub';
import {
  findVideoPlayer,
  getChunkName,
  getYesterdayAt,
  LIVE_PLAYLIST_NAME,
  loadVideo,
  renderPlayer,
  setRecordedRanges,
} from '@test/camera-player';
import { pickDateTime, pressButton, selectOption } from '@test/interactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Opens the archive at 13:47:20 yesterday. */
async function startArchivePlayback() {
  await renderPlayer('13:47:20');
  return loadVideo(getChunkName('13:47', '13:48'));
}

async function expectPlayheadAt(text: string | RegExp) {
  expect(await screen.findByRole('adjustable', { value: { text } })).toBeOnTheScreen();
}

function dragTimeline(translationX: number, velocityX = 0) {
  fireGestureHandler(getByGestureTestId('timeline-pan'), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX },
    { state: State.END, translationX, velocityX },
  ]);
}

it('draws each recorded range', async () => {
  setRecordedRanges(['13:00', '13:10'], ['13:30', '14:00']);
  await startArchivePlayback();

  expect(screen.getAllByTestId('recorded-range')).toHaveLength(2);
});

it('draws a marker for an event', async () => {
  apiStub.state.cameraEvents = [buildCameraEvent({ at: getYesterdayAt('13:40').toISOString() })];

  await renderPlayer('13:47:20');

  expect(await screen.findByTestId('event-marker')).toBeOnTheScreen();
});

it("offers only the days of the camera's retention", async () => {
  apiStub.state.cameras = [buildCamera({ retentionDays: 3 })];
  apiStub.holdResponses('GET /cameras/:id/recordings');

  await renderPlayer();

  // Today and the three days before it.
  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

it('moves the playhead with the video', async () => {
  const player = await startArchivePlayback();

  act(() => player.emitTime(42));

  await expectPlayheadAt('Yesterday, 13:47:42');
});

it('seeks back by 10 minutes after a 30-point drag to the right', async () => {
  await startArchivePlayback();

  dragTimeline(30);

  expect((await findVideoPlayer(getChunkName('13:37', '13:38'))).currentTime).toBe(20);
});

it('seeks to where a fling comes to rest', async () => {
  await startArchivePlayback();

  dragTimeline(30, 900);

  expect((await findVideoPlayer(getChunkName('12:37', '12:38'))).playing).toBe(true);
});

it('seeks a tenth as far after a tenfold pinch', async () => {
  await startArchivePlayback();
  fireGestureHandler(getByGestureTestId('timeline-pinch'), [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { scale: 10 },
  ]);

  dragTimeline(30);

  await expectPlayheadAt('Yesterday, 13:46:20');
});

it('goes live after a drag to the present', async () => {
  await startArchivePlayback();

  dragTimeline(-100_000);

  await expectPlayheadAt('Live');
});

it.each([
  ['increment', 'Yesterday, 13:48:20'],
  ['decrement', 'Yesterday, 13:46:20'],
])('moves by one minute on the screen reader action %s', async (actionName, expectedValue) => {
  await startArchivePlayback();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  await expectPlayheadAt(expectedValue);
});

it.each([
  ['Rewind 10 seconds', 10],
  ['Forward 10 seconds', 30],
])('seeks within the loaded chunk on "%s"', async (buttonName, expectedOffset) => {
  const player = await startArchivePlayback();

  await pressButton(buttonName);

  expect(player.currentTime).toBe(expectedOffset);
});

it.each([
  ['Previous event', 'Yesterday, 13:35:05'],
  ['Next event', 'Yesterday, 14:08:40'],
])('seeks to the nearest marker on "%s"', async (buttonName, expectedValue) => {
  apiStub.state.cameraEvents = ['12:00', '13:35:05', '14:08:40', '15:00'].map((clockTime) =>
    buildCameraEvent({ at: getYesterdayAt(clockTime).toISOString() }),
  );
  await startArchivePlayback();

  await pressButton(buttonName);

  await expectPlayheadAt(expectedValue);
});

it('keeps the clock time when another day is selected', async () => {
  const earlierDay = getYesterdayAt('12:00').subtract(2, 'day');
  await startArchivePlayback();

  await selectOption(earlierDay.format('ddd D'));

  await expectPlayheadAt(`${earlierDay.format('ddd D MMM')}, 13:47:20`);
});

it('jumps to a picked time', async () => {
  await startArchivePlayback();

  await pickDateTime('Jump to time', getYesterdayAt('09:15'));

  await expectPlayheadAt('Yesterday, 09:15:00');
});

it('pauses the video', async () => {
  const player = await startArchivePlayback();

  await pressButton('Pause');

  expect(player.playing).toBe(false);
});

it('changes the playback speed', async () => {
  const player = await startArchivePlayback();

  await pressButton('Playback speed, 1×');

  expect(player.playbackRate).toBe(2);
});

it('returns to the live stream on "Go live"', async () => {
  await startArchivePlayback();

  await pressButton('Go live');

  expect((await findVideoPlayer(LIVE_PLAYLIST_NAME)).playing).toBe(true);
});
