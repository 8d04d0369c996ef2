import { useEffect, useRef } from 'react';
import type { RemoteStream, VideoViewProps, WebRtc } from '@/platform/web-rtc';

function attachStream(element: HTMLMediaElement, stream: RemoteStream): void {
  element.srcObject = stream instanceof MediaStream ? stream : null;
}

function BrowserVideoView({ stream, contentFit, onFirstFrame }: VideoViewProps) {
  const videoElement = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoElement.current) attachStream(videoElement.current, stream);
  }, [stream]);

  return (
    <video
      ref={videoElement}
      data-testid="call-video"
      autoPlay
      muted
      playsInline
      onLoadedData={onFirstFrame}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: contentFit }}
    />
  );
}

const audioElement = new Audio();
audioElement.autoplay = true;
audioElement.dataset.testid = 'call-audio';

export const browserWebRtc: WebRtc = {
  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers }),

  async openMicrophone() {
    const [track] = (await navigator.mediaDevices.getUserMedia({ audio: true })).getAudioTracks();
    if (!track) throw new Error('getUserMedia({ audio: true }) returned no audio track');
    return { track, release: () => track.stop() };
  },

  playAudio(stream) {
    attachStream(audioElement, stream);
    document.body.append(audioElement);
  },

  VideoView: BrowserVideoView,
};
