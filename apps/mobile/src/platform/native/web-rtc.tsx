import {
  MediaStream,
  mediaDevices,
  RTCPeerConnection,
  RTCView,
} from '@livekit/react-native-webrtc';
import { StyleSheet } from 'react-native';
import type { VideoViewProps, WebRtc } from '../web-rtc';

function NativeVideoView({ stream, contentFit, onFirstFrame }: VideoViewProps) {
  return (
    <RTCView
      streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
      objectFit={contentFit}
      // RTCView has no first-frame event, but it learns the dimensions from a decoded frame.
      onDimensionsChange={onFirstFrame}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeWebRtc: WebRtc = {
  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers }),

  async openMicrophone() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    if (!track) throw new Error('getUserMedia({ audio: true }) returned no audio track');
    return { track, release: () => stream.release() };
  },

  playAudio() {
    // The native audio device module plays every received audio track.
  },

  VideoView: NativeVideoView,
};
