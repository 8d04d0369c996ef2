export interface NativeCall {
  callId: string;
  displayName: string;
}

export type NativeCallEndReason = 'answeredElsewhere' | 'failed' | 'remoteEnded' | 'unanswered';

/** What the resident did in the system's call interface or on a headset. */
export interface NativeCallAction {
  type: 'answer' | 'hangUp';
  callId: string;
}

export interface AudioControls {
  isMuted: boolean;
  isSpeakerOn: boolean;
}

/** CallKit on iOS and Telecom on Android, addressed by the server's call ids. */
export interface NativeCallUi {
  /** Starts the system ringtone, unless a push has already reported this call. */
  reportRinging(call: NativeCall): Promise<void>;
  /** Marks the call as connected, which activates the audio session. */
  reportAccepted(call: NativeCall): Promise<void>;
  /** Does nothing if the system does not know `callId`. */
  reportEnded(callId: string, reason: NativeCallEndReason): Promise<void>;
  setMuted(callId: string, isMuted: boolean): Promise<void>;
  setSpeaker(isSpeakerOn: boolean): void;
  /** Also reports an answer that started the app. Returns the unsubscribe function. */
  onAction(handler: (action: NativeCallAction) => void): () => void;
  /** Reports the system's mute button and audio route changes. Returns the unsubscribe function. */
  onAudioChange(handler: (change: Partial<AudioControls>) => void): () => void;
}
