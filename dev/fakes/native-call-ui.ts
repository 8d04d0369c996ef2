import type {
  AudioControls,
  NativeCallAction,
  NativeCallEndReason,
  NativeCallUi,
} from '@/platform/native-call-ui';
import { createQueuedEmitter } from './emitter';

export interface FakeNativeCallUi extends NativeCallUi {
  /** The last state that the app reported for each call id. */
  callStates: Record<string, 'ringing' | 'connected' | NativeCallEndReason>;
  isMuted: boolean;
  isSpeakerOn: boolean;
  emitAction(action: NativeCallAction): void;
  emitAudioChange(change: Partial<AudioControls>): void;
}

export function createFakeNativeCallUi(): FakeNativeCallUi {
  const actions = createQueuedEmitter<NativeCallAction>();
  const audioChanges = createQueuedEmitter<Partial<AudioControls>>();

  const callUi: FakeNativeCallUi = {
    callStates: {},
    isMuted: false,
    isSpeakerOn: true,
    async reportRinging({ callId }) {
      callUi.callStates[callId] ??= 'ringing';
    },
    async reportAccepted({ callId }) {
      callUi.callStates[callId] = 'connected';
    },
    async reportEnded(callId, reason) {
      callUi.callStates[callId] = reason;
    },
    async setMuted(_callId, isMuted) {
      callUi.isMuted = isMuted;
    },
    setSpeaker(isSpeakerOn) {
      callUi.isSpeakerOn = isSpeakerOn;
    },
    onAction: actions.subscribe,
    onAudioChange: audioChanges.subscribe,
    emitAction: actions.emit,
    emitAudioChange: audioChanges.emit,
  };
  return callUi;
}
