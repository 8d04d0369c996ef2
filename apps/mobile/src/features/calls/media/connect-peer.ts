import type { Call } from '@kalitka/api-client';
import type { MediaTrack, PeerConnection, RemoteStream, WebRtc } from '@/platform/web-rtc';

interface ConnectPeerOptions {
  iceServers: Call['iceServers'];
  /** `'video'` receives the panel's picture; a microphone track opens two-way audio. */
  source: 'video' | MediaTrack;
  /** Sends the offer to the server and resolves with its answer. */
  exchangeSdp(offer: { sdp: string }): Promise<{ sdp: string }>;
  onStream(stream: RemoteStream): void;
  onConnected?(): void;
  onFailed(): void;
}

/** Starts one WebRTC connection to the panel. No callback fires after the returned `close`. */
export function connectPeer(webRtc: WebRtc, options: ConnectPeerOptions): { close(): void } {
  const connection = webRtc.createPeerConnection(
    options.iceServers.map(({ urls, username, credential }) =>
      username && credential ? { urls, username, credential } : { urls },
    ),
  );
  let isClosed = false;

  connection.addEventListener('track', ({ streams: [stream] }) => {
    if (stream && !isClosed) options.onStream(stream);
  });
  connection.addEventListener('connectionstatechange', () => {
    if (isClosed) return;
    if (connection.connectionState === 'connected') options.onConnected?.();
    if (connection.connectionState === 'failed') options.onFailed();
  });
  negotiateSession(connection, options).catch(() => {
    if (!isClosed) options.onFailed();
  });

  return {
    close() {
      isClosed = true;
      connection.close();
    },
  };
}

async function negotiateSession(
  connection: PeerConnection,
  { source, exchangeSdp }: ConnectPeerOptions,
): Promise<void> {
  connection.addTransceiver(source, { direction: source === 'video' ? 'recvonly' : 'sendrecv' });
  await connection.setLocalDescription();
  if (!connection.localDescription) throw new Error('setLocalDescription created no offer');

  // The offer does not wait for ICE gathering: the operator's media server is publicly
  // reachable, and it learns this device's addresses from the connectivity checks.
  const answer = await exchangeSdp({ sdp: connection.localDescription.sdp });
  await connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
}
