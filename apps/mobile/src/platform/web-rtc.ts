import type { ComponentType } from 'react';

// The subset of the W3C WebRTC API that calls use. react-native-webrtc implements it.

export interface IceServerConfig {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface MediaTrack {
  enabled: boolean;
}

export interface RemoteStream {
  readonly id: string;
}

export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { readonly sdp: string } | null;
  addTransceiver(
    trackOrKind: MediaTrack | string,
    init: { direction: 'recvonly' | 'sendrecv' },
  ): void;
  /** Creates an offer and applies it. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'track',
    listener: (event: { streams: readonly RemoteStream[] }) => void,
  ): void;
  close(): void;
}

export interface Microphone {
  track: MediaTrack;
  release(): void;
}

export type ContentFit = 'cover' | 'contain';

export interface VideoViewProps {
  stream: RemoteStream;
  contentFit: ContentFit;
  onFirstFrame(): void;
}

export interface WebRtc {
  createPeerConnection(iceServers: IceServerConfig[]): PeerConnection;
  openMicrophone(): Promise<Microphone>;
  /** Plays `stream` until its peer connection closes. */
  playAudio(stream: RemoteStream): void;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
