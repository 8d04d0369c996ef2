import { MediaStream } from '@livekit/react-native-webrtc';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { nativeWebRtc } from './web-rtc';

jest.mock('@livekit/react-native-webrtc', () => ({
  MediaStream: class {
    toURL = () => 'stream-tag';
  },
  RTCView: 'RTCView',
  mediaDevices: { getUserMedia: jest.fn() },
}));

const { mediaDevices } = jest.requireMock('@livekit/react-native-webrtc');

function renderVideoView(onFirstFrame = jest.fn()) {
  const { VideoView } = nativeWebRtc;
  render(<VideoView stream={new MediaStream()} contentFit="cover" onFirstFrame={onFirstFrame} />);
}

it('passes the stream URL and contentFit to RTCView', () => {
  renderVideoView();

  expect(screen.root.props).toMatchObject({ streamURL: 'stream-tag', objectFit: 'cover' });
});

it('reports the first frame when RTCView learns the dimensions', () => {
  const handleFirstFrame = jest.fn();
  renderVideoView(handleFirstFrame);

  fireEvent(screen.root, 'dimensionsChange');

  expect(handleFirstFrame).toHaveBeenCalled();
});

it('releases the native stream of the microphone', async () => {
  const stream = { getAudioTracks: () => [{ enabled: true }], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValueOnce(stream);

  (await nativeWebRtc.openMicrophone()).release();

  expect(stream.release).toHaveBeenCalled();
});
