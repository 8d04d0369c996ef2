import { useEffect, useState } from 'react';
import { useAdapters } from '@/platform/adapters';
import type { AudioControls } from '@/platform/native-call-ui';

/** Mute and speaker, synchronised with the same buttons of the system's call interface. */
export function useAudioControls(callId: string) {
  const { nativeCallUi } = useAdapters();
  const [controls, setControls] = useState<AudioControls>({ isMuted: false, isSpeakerOn: true });

  useEffect(
    () =>
      nativeCallUi.onAudioChange((change) =>
        setControls((previous) => ({ ...previous, ...change })),
      ),
    [nativeCallUi],
  );

  function toggleMute() {
    const isMuted = !controls.isMuted;
    setControls({ ...controls, isMuted });
    void nativeCallUi.setMuted(callId, isMuted);
  }

  function toggleSpeaker() {
    const isSpeakerOn = !controls.isSpeakerOn;
    setControls({ ...controls, isSpeakerOn });
    nativeCallUi.setSpeaker(isSpeakerOn);
  }

  return { ...controls, toggleMute, toggleSpeaker };
}
