import { startPreviewGateway } from '../../dev/remote-access/preview-gateway';
import { createPreviewPeerFactory } from '../../dev/remote-access/preview-peer';
import { silentHost } from '../../dev/server/network-faults';
import type { SocketHost } from '../../dev/stand-ins/memory-network';
import { addSendspinHost } from '../../src/simulated-server/sendspin/sendspin-host';
import { getSocketUrl } from '../support/account-steps';
import { nodeCryptography } from '../support/node-cryptography';
import { SERVER_URL } from '../support/render-app';
import { actionContext } from './action-context';
import { createDirectSite, type SiteDependencies } from './site';

/** A 2.11 server that streams to the phone, and that the app reaches by Remote ID while away. */
export function createHomeSite(dependencies: SiteDependencies) {
  const { platform } = dependencies;
  const { network, signalingUrl } = platform;
  const site = createDirectSite(dependencies, {
    serverId: 'home',
    version: '2.11',
    url: SERVER_URL,
  });

  platform.loadCryptography = () => Promise.resolve(nodeCryptography);
  const sendspin = addSendspinHost(site.server, platform.loadCryptography);
  const sendspinHost: SocketHost = {
    openSocket: (listener) => actionContext.run(undefined, () => sendspin.openSocket(listener)),
  };

  const socketHosts = new Map([['/sendspin', sendspinHost]]);
  const gateway = startPreviewGateway(site.unreliableServer, socketHosts);
  network.hosts.set(signalingUrl, socketHosts.get('/signaling'));
  network.hosts.set(`${signalingUrl}/channel`, {
    openSocket(listener, request) {
      // In the preview, the WebSocket of a channel reports its opening.
      void Promise.resolve().then(listener.onOpen);
      return socketHosts.get('/signaling/channel').openSocket(listener, request);
    },
  });
  platform.loadWebRtc = () =>
    Promise.resolve(createPreviewPeerFactory(signalingUrl, network.openSocket));

  let isAtHome = true;

  /** Away from home, the server's address neither answers nor refuses. */
  function setAtHome(value: boolean) {
    isAtHome = value;
    const socketUrl = getSocketUrl(SERVER_URL);
    network.hosts.set(socketUrl, isAtHome ? site.host : silentHost);
    network.hosts.set(socketUrl.replace(/ws$/, 'sendspin'), isAtHome ? sendspinHost : silentHost);
  }
  setAtHome(true);

  return {
    ...site,
    gateway,
    sendspin,
    setAtHome,
    isAtHome: () => isAtHome,
    createSignIn: () => ({ ...site.createSignIn(), remoteId: gateway.remoteId }),
  };
}
