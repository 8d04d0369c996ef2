import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { apiStub, PARKING_CAMERA_ID } from './api-stub';
import { type FakeVideoPlayer, mountedVideoPlayers } from './mocks/expo-video';
import { renderApp } from './render-app';

export const LIVE_PLAYLIST_NAME = 'index.m3u8';

/** The local `clockTime` of yesterday, which is always inside the stub's retention window. */
export function getYesterdayAt(clockTime: string) {
  return dayjs(`${dayjs().subtract(1, 'day').format('YYYY-MM-DD')}T${clockTime}`);
}

export function getChunkName(startClockTime: string, endClockTime: string): string {
  return `${getYesterdayAt(startClockTime).unix()}-${getYesterdayAt(endClockTime).unix()}.mp4`;
}

export function setRecordedRanges(...clockRanges: [from: string, to: string][]): void {
  apiStub.state.recordings.ranges = clockRanges.map(([from, to]) => ({
    from: getYesterdayAt(from).toISOString(),
    to: getYesterdayAt(to).toISOString(),
  }));
}

/** Opens the player at yesterday's `clockTime`, or on the live stream without it. */
export async function renderPlayer(clockTime?: string) {
  const search = clockTime ? `?at=${getYesterdayAt(clockTime).toISOString()}` : '';
  const app = await renderApp({ route: `/cameras/${PARKING_CAMERA_ID}${search}` });
  await screen.findByRole('adjustable');
  return app;
}

export function findVideoPlayer(uriSuffix: string): Promise<FakeVideoPlayer> {
  return waitFor(() => {
    const players = [...mountedVideoPlayers];
    const player = players.find(({ uri }) => uri.endsWith(uriSuffix));
    if (player) return player;
    throw new Error(`No player has uriSuffix=${uriSuffix}; uris=${players.map(({ uri }) => uri)}`);
  });
}

/** Waits for the player of `uriSuffix`, and reports that its first frame is ready. */
export async function loadVideo(uriSuffix: string): Promise<FakeVideoPlayer> {
  const player = await findVideoPlayer(uriSuffix);
  act(() => player.emitStatus('readyToPlay'));
  return player;
}
