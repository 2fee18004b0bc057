import type {
  IceCandidate,
  IceServer,
  PeerConnection,
  PeerConnectionFactory,
} from '../platform/peer-connection';
import type { Socket, SocketFactory, SocketListener } from '../platform/socket';
import { pinCertificate } from './certificate-pinning';
import { RemoteAccessError, type RemoteAccessFailure } from './errors';
import { openSignaling } from './signaling';

/** For each step of the setup. The service itself waits up to 10 s for the gateway. */
export const SETUP_STEP_TIMEOUT_MS = 15_000;
/** The gateway takes the first channel as the API channel. */
const API_CHANNEL_LABEL = 'ma-api';

export interface PeerNetwork {
  signalingUrl: string;
  openSocket: SocketFactory;
  createPeerConnection: PeerConnectionFactory;
}

interface PeerSessionListener {
  onApiMessage: SocketListener['onMessage'];
  /** Called at most once, and not after `close`. */
  onFailure: (error: RemoteAccessError) => void;
}

/** One WebRTC connection to the gateway of `remoteId`, with its API channel. It never reconnects. */
export function openPeerSession(
  network: PeerNetwork,
  remoteId: string,
  listener: PeerSessionListener,
) {
  const channels = new Map<Socket, SocketListener>();
  const earlyCandidates: IceCandidate[] = [];
  let peer: PeerConnection | undefined;
  let apiChannel: Socket | undefined;
  let offerSent: Promise<void> | undefined;
  let answerApplied: Promise<void> | undefined;
  let stepTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const signaling = openSignaling(network, remoteId, {
    onOpen: () => startStep('serverOffline'),
    onSession: (iceServers) => void (offerSent = sendOffer(iceServers).catch(handleSetupError)),
    onAnswer: (sdp) => void (answerApplied ??= applyAnswer(sdp).catch(handleSetupError)),
    onCandidate: addCandidate,
    onFailure: reportFailure,
  });
  startStep('serviceUnreachable');

  function startStep(failureOnTimeout: RemoteAccessFailure) {
    clearTimeout(stepTimer);
    stepTimer = setTimeout(() => reportFailure(failureOnTimeout), SETUP_STEP_TIMEOUT_MS);
  }

  async function sendOffer(iceServers: IceServer[]) {
    startStep('serverOffline');
    peer = network.createPeerConnection(iceServers, {
      onCandidate: (candidate) => void sendCandidate(candidate),
      onFailure: () => reportFailure('networkBlocked'),
    });
    apiChannel = peer.openChannel(API_CHANNEL_LABEL, {
      onMessage(data) {
        clearTimeout(stepTimer);
        listener.onApiMessage(data);
      },
      onClose: () => reportFailure('serverOffline'),
    });
    const sdp = await peer.createOffer();
    if (!isClosed) signaling.sendOffer(sdp);
  }

  async function sendCandidate(candidate: IceCandidate) {
    await offerSent;
    if (!isClosed) signaling.sendCandidate(candidate);
  }

  async function applyAnswer(sdp: string) {
    startStep('networkBlocked');
    await peer?.applyAnswer(pinCertificate(sdp, remoteId));
    earlyCandidates.splice(0).forEach(addCandidate);
  }

  function addCandidate(candidate: IceCandidate) {
    if (!answerApplied) {
      earlyCandidates.push(candidate);
      return;
    }
    // One unusable candidate leaves the others.
    answerApplied
      .then(() => (isClosed ? undefined : peer?.addCandidate(candidate)))
      .catch(() => undefined);
  }

  function handleSetupError(error: unknown) {
    reportFailure(error instanceof RemoteAccessError ? error.failure : 'networkBlocked');
  }

  function reportFailure(failure: RemoteAccessFailure) {
    if (isClosed) return;
    close();
    listener.onFailure(new RemoteAccessError(failure));
  }

  /** Also reports the close to the listener of each channel from `openChannel`. */
  function close() {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(stepTimer);
    signaling.close();
    apiChannel?.close();
    for (const channel of channels.keys()) channel.close();
    peer?.close();
    for (const channelListener of channels.values()) reportClose(channelListener);
  }

  function reportClose(channelListener: SocketListener) {
    void Promise.resolve().then(() => channelListener.onClose('The WebRTC session is closed.'));
  }

  function openChannel(label: string, channelListener: SocketListener): Socket {
    let isDetached = false;
    const onClose = (reason: string) => {
      if (!isDetached) channelListener.onClose(reason);
      isDetached = true;
    };
    const guardedListener = { ...channelListener, onClose };
    const channel = isClosed ? undefined : peer?.openChannel(label, guardedListener);
    if (channel) channels.set(channel, guardedListener);
    else reportClose(guardedListener);

    return {
      send: (data) => channel?.send(data),
      close() {
        isDetached = true;
        if (channel && channels.delete(channel) && !isClosed) channel.close();
      },
    };
  }

  return { sendApiMessage: (text: string) => apiChannel?.send(text), openChannel, close };
}
