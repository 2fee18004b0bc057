import { PeerConnection, type DataChannel } from 'node-datachannel';
import { RTCPeerConnection } from 'node-datachannel/polyfill';
import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';
import { adaptPeerConnection } from '../../src/platform/adapt-peer-connection';
import type { PeerConnectionFactory } from '../../src/platform/peer-connection';
import { deriveRemoteId } from '../../src/remote-access/certificate-pinning';
import type { SocketHost } from '../stand-ins/memory-network';
import type { AcceptOffer } from './gateway';

/** One host candidate on 127.0.0.1, and no STUN or TURN. libdatachannel has no mDNS. */
const getLoopbackConfiguration = () => ({ iceServers: [], bindAddress: '127.0.0.1' });

/** The app's side: libdatachannel behind the phone's adapter. It ignores the named ICE servers. */
export const createLoopbackPeerConnection: PeerConnectionFactory = (_iceServers, listener) =>
  adaptPeerConnection(new RTCPeerConnection(getLoopbackConfiguration()), listener);

function bridgeChannel(channel: DataChannel, host: SocketHost | undefined) {
  const socket = host?.openSocket({
    onMessage(data) {
      if (!channel.isOpen()) return;
      if (typeof data === 'string') channel.sendMessage(data);
      else channel.sendMessageBinary(Buffer.from(data));
    },
    onClose: () => channel.close(),
  });
  if (!socket) {
    channel.close();
    return;
  }
  channel.onMessage((data) =>
    socket.send(typeof data === 'string' ? data : new Uint8Array(data).slice().buffer),
  );
  channel.onClosed(socket.close);
}

/** The gateway's side: libdatachannel, which the real gateway also uses, with a new certificate. */
export async function createWebRtcIdentity() {
  const { cert, private: key } = await generate(undefined, { keyType: 'ec', algorithm: 'sha256' });
  const fingerprint = new X509Certificate(cert).fingerprint256;

  const acceptOffer: AcceptOffer = (offerSdp, channels, sendSignal) => {
    const configuration = { ...getLoopbackConfiguration(), certificatePemFile: cert };
    const peer = new PeerConnection('gateway', { ...configuration, keyPemFile: key });
    const openChannels: DataChannel[] = [];
    peer.onLocalDescription((sdp, type) => sendSignal('answer', { type, sdp }));
    peer.onLocalCandidate((candidate, sdpMid) =>
      sendSignal('ice-candidate', { candidate, sdpMid }),
    );
    peer.onDataChannel((channel) => {
      openChannels.push(channel);
      bridgeChannel(channel, channels[channel.getLabel()]);
    });
    peer.setRemoteDescription(offerSdp, 'offer');
    return {
      addCandidate: (candidate, sdpMid) => peer.addRemoteCandidate(candidate, sdpMid),
      close() {
        for (const channel of openChannels) channel.close();
        peer.close();
      },
    };
  };

  return { fingerprint, remoteId: deriveRemoteId(fingerprint), acceptOffer };
}
