import { type Call, useNegotiateCallVideoMutation } from '@kalitka/api-client';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '@/platform/adapters';
import type { RemoteStream } from '@/platform/web-rtc';
import { connectPeer } from './connect-peer';

const FIRST_FRAME_TIMEOUT_MS = 3_000;

/** `unavailable` becomes `live` if the first frame arrives after the timeout. */
type VideoStatus = 'connecting' | 'live' | 'unavailable';

/** Receives the panel's video, without its audio, for as long as the component is mounted. */
export function useCallVideo(call: Call) {
  const { webRtc } = useAdapters();
  const [negotiateVideo] = useNegotiateCallVideoMutation();
  const [stream, setStream] = useState<RemoteStream | null>(null);
  const [status, setStatus] = useState<VideoStatus>('connecting');

  const connectVideo = useEffectEvent(() =>
    connectPeer(webRtc, {
      iceServers: call.iceServers,
      source: 'video',
      exchangeSdp: (callVideoOffer) => negotiateVideo({ callId: call.id, callVideoOffer }).unwrap(),
      onStream: setStream,
      onFailed() {
        setStream(null);
        setStatus('unavailable');
      },
    }),
  );

  useEffect(() => {
    const connection = connectVideo();
    return () => connection.close();
  }, []);

  useEffect(() => {
    if (status !== 'connecting') return;
    const timer = setTimeout(() => setStatus('unavailable'), FIRST_FRAME_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const handleFirstFrame = useCallback(() => setStatus('live'), []);

  return { stream, status, handleFirstFrame };
}
