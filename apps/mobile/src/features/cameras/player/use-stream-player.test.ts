import { mountedVideoPlayers } from '@test/mocks/expo-video';
import { act, renderHook } from '@testing-library/react-native';
import { STALL_TIMEOUT_MS, useStreamPlayer } from './use-stream-player';

function renderReadyPlayer(isPlaying: boolean) {
  const { result } = renderHook(() =>
    useStreamPlayer('https://media.test/index.m3u8', { isPlaying, isMuted: true, rate: 2 }),
  );
  const [player] = mountedVideoPlayers;
  if (!player) throw new Error('useStreamPlayer created no player');
  act(() => player.emitStatus('readyToPlay'));
  return { result, player };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { position: 0, expectedStatus: 'stalled' },
  { position: 6, expectedStatus: 'ready' },
])(
  'is $expectedStatus when the position reaches $position s within the stall timeout',
  ({ position, expectedStatus }) => {
    const { result, player } = renderReadyPlayer(true);

    act(() => {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS / 2);
      player.emitTime(position);
      jest.advanceTimersByTime(STALL_TIMEOUT_MS / 2);
    });

    expect(result.current.status).toBe(expectedStatus);
  },
);

it('does not treat a pause as a stall', () => {
  const { result } = renderReadyPlayer(false);

  act(() => jest.advanceTimersByTime(STALL_TIMEOUT_MS));

  expect(result.current.status).toBe('ready');
});

it('assigns no rate to a paused player', () => {
  expect(renderReadyPlayer(false).player.playbackRate).toBe(1);
});
