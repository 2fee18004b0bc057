import { createHash } from 'node:crypto';
import { deriveRemoteId } from '../../src/remote-access/certificate-pinning';
import type { TestServer } from '../server/test-server';
import type { SocketHost } from '../stand-ins/memory-network';
import { startGateway, type AcceptOffer } from './gateway';
import { createSignalingService } from './signaling-service';

const FINGERPRINT = createHash('sha256')
  .update('preview')
  .digest('hex')
  .replace(/..(?!$)/g, '$&:');

/** Adds a signaling service and the counterpart of the preview's peer to a listener's `socketHosts`. */
export function startPreviewGateway(server: TestServer, socketHosts: Map<string, SocketHost>) {
  const signaling = createSignalingService();
  const channelsByPeerId = new Map<string, Record<string, SocketHost>>();

  const acceptOffer: AcceptOffer = (peerId, channels, sendSignal) => {
    channelsByPeerId.set(peerId, channels);
    sendSignal('answer', { type: 'answer', sdp: `a=fingerprint:sha-256 ${FINGERPRINT}` });
    return { addCandidate: () => undefined, close: () => void channelsByPeerId.delete(peerId) };
  };

  socketHosts.set('/signaling', signaling);
  socketHosts.set('/signaling/channel', {
    openSocket(listener, request) {
      const { peer = '', label = '' } = Object.fromEntries(
        new URL(request?.url ?? '').searchParams,
      );
      const host = channelsByPeerId.get(peer)?.[label];
      if (host) return host.openSocket(listener);
      listener.onClose('');
      return { send: () => undefined, close: () => undefined };
    },
  });

  const remoteId = deriveRemoteId(FINGERPRINT);
  const sendspinHost = socketHosts.get('/sendspin');
  return { signaling, ...startGateway({ server, sendspinHost, signaling, remoteId, acceptOffer }) };
}
