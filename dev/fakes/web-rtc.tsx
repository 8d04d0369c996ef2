import { useEffect } from 'react';
import { View } from 'react-native';
import type {
  IceServerConfig,
  MediaTrack,
  PeerConnection,
  RemoteStream,
  VideoViewProps,
  WebRtc,
} from '@/platform/web-rtc';

const DECODABLE_STREAM = { id: 'decodable' };
const UNDECODABLE_STREAM = { id: 'undecodable' };

type ConnectionListener = (event: { streams: RemoteStream[] }) => void;

/** Connects as soon as it has an answer. */
class FakePeerConnection implements PeerConnection {
  kind = '';
  connectionState = 'new';
  localDescription: { sdp: string } | null = null;
  private readonly listeners: { type: string; listener: ConnectionListener }[] = [];

  constructor(
    readonly iceServers: IceServerConfig[],
    private readonly remoteStream: RemoteStream,
  ) {}

  addTransceiver(trackOrKind: MediaTrack | string) {
    this.kind = typeof trackOrKind === 'string' ? trackOrKind : 'audio';
  }

  async setLocalDescription() {
    this.localDescription = { sdp: `m=${this.kind}` };
  }

  async setRemoteDescription() {
    this.dispatchEvent('track');
    this.setConnectionState('connected');
  }

  addEventListener(type: string, listener: ConnectionListener) {
    this.listeners.push({ type, listener });
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.dispatchEvent('connectionstatechange');
  }

  private dispatchEvent(eventType: string) {
    for (const { type, listener } of this.listeners) {
      if (type === eventType) listener({ streams: [this.remoteStream] });
    }
  }
}

function FakeVideoView({ stream, contentFit, onFirstFrame }: VideoViewProps) {
  useEffect(() => {
    if (stream === DECODABLE_STREAM) onFirstFrame();
  }, [stream, onFirstFrame]);
  return <View testID={`fake-video-${contentFit}`} />;
}

interface FakeWebRtc extends WebRtc {
  /** When false, video connects and no frame decodes, as with an unsupported codec. */
  canDecodeVideo: boolean;
  /** The open microphone's track, or null once it is released. */
  microphoneTrack: MediaTrack | null;
  getLastConnection(kind: 'audio' | 'video'): FakePeerConnection | undefined;
}

export function createFakeWebRtc(): FakeWebRtc {
  const connections: FakePeerConnection[] = [];

  const webRtc: FakeWebRtc = {
    canDecodeVideo: true,
    microphoneTrack: null,
    getLastConnection: (kind) => connections.findLast((connection) => connection.kind === kind),
    createPeerConnection(iceServers) {
      const remoteStream = webRtc.canDecodeVideo ? DECODABLE_STREAM : UNDECODABLE_STREAM;
      const connection = new FakePeerConnection(iceServers, remoteStream);
      connections.push(connection);
      return connection;
    },
    async openMicrophone() {
      const track = { enabled: true };
      webRtc.microphoneTrack = track;
      return {
        track,
        release() {
          webRtc.microphoneTrack = null;
        },
      };
    },
    playAudio() {},
    VideoView: FakeVideoView,
  };
  return webRtc;
}
