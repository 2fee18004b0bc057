import { ErrorCode } from '../../src/music-assistant/errors';
import { CommandRefusal } from '../../src/simulated-server/command';
import type { TestServer } from '../server/test-server';
import type { SocketHost } from '../stand-ins/memory-network';
import { createSessionChannels, type GatewayBackend } from './gateway-channels';
import type { SignalingMessage } from './signaling-service';

export interface AnsweringPeer {
  addCandidate: (candidate: string, sdpMid: string) => void;
  close: () => void;
}

/** Answers `offerSdp` through `sendSignal`, and connects each incoming channel to its host. */
export type AcceptOffer = (
  offerSdp: string,
  channels: Record<string, SocketHost>,
  sendSignal: (type: 'answer' | 'ice-candidate', data: SignalingMessage['data']) => void,
) => AnsweringPeer;

interface GatewayOptions {
  server: TestServer;
  sendspinHost?: SocketHost;
  signaling: SocketHost;
  remoteId: string;
  acceptOffer: AcceptOffer;
}

/** Registers `server` with the signaling service under `remoteId`, and serves its sessions. */
export function startGateway({ signaling, remoteId, acceptOffer, ...hosts }: GatewayOptions) {
  const backend: GatewayBackend = { ...hosts, imageRequests: [], imagesReady: Promise.resolve() };
  const peers = new Map<string, AnsweringPeer>();
  let isEnabled = true;

  const socket = signaling.openSocket({
    onMessage: (data) => handleMessage(JSON.parse(data as string) as SignalingMessage),
    onClose: () => undefined,
  });
  const sendMessage = (message: SignalingMessage) => socket.send(JSON.stringify(message));

  function handleMessage({ type, sessionId = '', data = {} }: SignalingMessage) {
    if (type === 'client-connected') {
      sendMessage({ type: 'session-ready', sessionId });
    } else if (type === 'offer') {
      const peer = acceptOffer(data.sdp ?? '', createSessionChannels(backend), (signal, payload) =>
        sendMessage({ type: signal, sessionId, data: payload }),
      );
      peers.set(sessionId, peer);
    } else if (type === 'ice-candidate') {
      peers.get(sessionId)?.addCandidate(data.candidate ?? '', data.sdpMid ?? '0');
    } else if (type === 'client-disconnected') {
      peers.get(sessionId)?.close();
      peers.delete(sessionId);
    }
  }

  hosts.server.commands['remote_access/info'] = (_server, _args, { authentication }) => {
    if (authentication?.user.role === 'admin') return { enabled: isEnabled, remote_id: remoteId };
    throw new CommandRefusal(ErrorCode.insufficientPermissions, 'Insufficient permissions.');
  };
  sendMessage({ type: 'register-server', remoteId });

  return {
    remoteId,
    imageRequests: backend.imageRequests,
    getSessionCount: () => peers.size,

    /** Suspends the answers to image requests. Returns a function that resumes them. */
    suspendImages() {
      let resume: () => void;
      backend.imagesReady = new Promise((resolve) => (resume = resolve));
      return () => resume();
    },

    stop() {
      isEnabled = false;
      socket.close();
      for (const peer of peers.values()) peer.close();
      peers.clear();
    },
  };
}
