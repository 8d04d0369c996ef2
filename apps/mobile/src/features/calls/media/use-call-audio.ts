import { type Call, useNegotiateCallAudioMutation } from '@kalitka/api-client';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePermissionPrompt } from '@/hooks/use-permission';
import { useAdapters } from '@/platform/adapters';
import type { MediaTrack } from '@/platform/web-rtc';
import { useMicrophonePermission } from '../use-microphone-permission';
import { connectPeer } from './connect-peer';
import { useAudioControls } from './use-audio-controls';

type AudioStatus = 'connecting' | 'connected' | 'failed' | 'noMicrophone';

export type CallAudio = ReturnType<typeof useCallAudio>;

/** Holds the two-way audio connection while `isTalking` is true and the microphone is allowed. */
export function useCallAudio(call: Call, isTalking: boolean) {
  const { webRtc } = useAdapters();
  const controls = useAudioControls(call.id);
  const permission = useMicrophonePermission();
  const [negotiateAudio] = useNegotiateCallAudioMutation();
  const [track, setTrack] = useState<MediaTrack | null>(null);
  const [connectionStatus, setConnectionStatus] = useState<AudioStatus>('connecting');

  const isMicrophoneRefused = permission.status === 'prompt' || permission.status === 'denied';
  const status: AudioStatus = isMicrophoneRefused ? 'noMicrophone' : connectionStatus;
  const shouldConnect = isTalking && permission.status === 'granted' && status !== 'failed';

  usePermissionPrompt(permission, isTalking);

  const connectAudio = useEffectEvent(async (signal: AbortSignal) => {
    const microphone = await webRtc.openMicrophone();
    if (signal.aborted) return microphone.release();

    setTrack(microphone.track);
    const connection = connectPeer(webRtc, {
      iceServers: call.iceServers,
      source: microphone.track,
      exchangeSdp: (callAudioOffer) => negotiateAudio({ callId: call.id, callAudioOffer }).unwrap(),
      onStream: webRtc.playAudio,
      onConnected: () => setConnectionStatus('connected'),
      onFailed: () => setConnectionStatus('failed'),
    });
    signal.addEventListener('abort', () => {
      connection.close();
      microphone.release();
      setTrack(null);
    });
  });

  useEffect(() => {
    if (!shouldConnect) return;
    const controller = new AbortController();
    connectAudio(controller.signal).catch(() => setConnectionStatus('failed'));
    return () => controller.abort();
  }, [shouldConnect]);

  useEffect(() => {
    if (track) track.enabled = !controls.isMuted;
  }, [track, controls.isMuted]);

  return {
    ...controls,
    status,
    permission,
    retryConnection: () => setConnectionStatus('connecting'),
  };
}
