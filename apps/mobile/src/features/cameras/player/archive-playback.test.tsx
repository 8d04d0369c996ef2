import { apiStub, buildError } from '@test/api-stub';
import {
  findVideoPlayer,
  getChunkName,
  LIVE_PLAYLIST_NAME,
  loadVideo,
  renderPlayer,
  setRecordedRanges,
} from '@test/camera-player';
import { pressButton } from '@test/interactions';
import { waitForInitialSync } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function playChunkToEnd(start: string, end: string) {
  const player = await loadVideo(getChunkName(start, end));
  act(() => player.emit('playToEnd'));
}

it('preloads the next chunk without playing it', async () => {
  await renderPlayer('13:47:20');

  await loadVideo(getChunkName('13:47', '13:48'));

  expect((await findVideoPlayer(getChunkName('13:48', '13:49'))).playing).toBe(false);
});

it('continues on the preloaded player at a chunk border', async () => {
  await renderPlayer('13:47:20');
  const player = await loadVideo(getChunkName('13:47', '13:48'));
  const preloadedPlayer = await loadVideo(getChunkName('13:48', '13:49'));

  act(() => player.emit('playToEnd'));

  expect(preloadedPlayer.playing).toBe(true);
});

it('selects the next day when playback passes midnight', async () => {
  await renderPlayer('23:59:50');
  await screen.findByRole('radio', { name: 'Yesterday', checked: true });

  await playChunkToEnd('23:59', '24:00');

  expect(await screen.findByRole('radio', { name: 'Today', checked: true })).toBeOnTheScreen();
});

it('fetches the ranges again when playback reaches their end', async () => {
  setRecordedRanges(['10:00', '10:00:30']);
  await renderPlayer('10:00');
  await waitForInitialSync();
  await findVideoPlayer(getChunkName('10:00', '10:00:30'));
  setRecordedRanges(['10:00', '10:00:45']);

  await playChunkToEnd('10:00', '10:00:30');

  expect((await findVideoPlayer(getChunkName('10:00', '10:00:45'))).currentTime).toBe(30);
});

it('resumes at the playhead after another screen has covered the player', async () => {
  await renderPlayer('13:47:20');
  const player = await loadVideo(getChunkName('13:47', '13:48'));
  act(() => player.emitTime(42));

  act(() => router.push('/events'));
  act(() => router.back());

  expect((await findVideoPlayer(getChunkName('13:47', '13:48'))).currentTime).toBe(42);
});

it('plays the requested time after retrying an unavailable archive', async () => {
  apiStub.holdSockets();
  apiStub.setResponse('GET /cameras/:id/recordings', buildError(502, 'archive_unavailable'));
  await renderPlayer('13:47:20');
  await screen.findByText('Recording unavailable');
  apiStub.clearResponse('GET /cameras/:id/recordings');

  await pressButton('Retry');

  expect((await findVideoPlayer(getChunkName('13:47', '13:48'))).currentTime).toBe(20);
});

describe('with a gap from 10:05:30 to 10:26:15', () => {
  beforeEach(() => setRecordedRanges(['10:00', '10:05:30'], ['10:26:15', '11:00']));

  it('moves a seek into the gap to the next recording', async () => {
    await renderPlayer('10:10');

    expect((await findVideoPlayer(getChunkName('10:26:15', '10:27'))).currentTime).toBe(0);
  });

  it('says where a seek into the gap has moved to', async () => {
    await renderPlayer('10:10');

    expect(
      await screen.findByText('Moved to the next recording, yesterday at 10:26'),
    ).toBeOnTheScreen();
  });

  it('continues playback after the gap', async () => {
    await renderPlayer('10:05:20');

    await playChunkToEnd('10:05', '10:05:30');

    expect((await findVideoPlayer(getChunkName('10:26:15', '10:27'))).playing).toBe(true);
  });

  it('rewinds across the gap', async () => {
    await renderPlayer('10:26:18');
    await loadVideo(getChunkName('10:26:15', '10:27'));

    await pressButton('Rewind 10 seconds');

    expect((await findVideoPlayer(getChunkName('10:05', '10:05:30'))).currentTime).toBe(20);
  });

  it('goes live with a notice after the last recording', async () => {
    await renderPlayer('10:59:50');

    await playChunkToEnd('10:59', '11:00');

    expect(await screen.findByText(/Nothing was recorded later/)).toBeOnTheScreen();
    expect((await findVideoPlayer(LIVE_PLAYLIST_NAME)).playing).toBe(true);
  });
});
