import type { Socket, SocketListener } from '../../src/platform/socket';

export interface SignalingMessage {
  type: string;
  remoteId?: string;
  sessionId?: string;
  data?: { type?: string; sdp?: string; candidate?: string; sdpMid?: string };
}

type SendMessage = (message: object) => void;

/** A stand-in for the public signaling service. It never names a STUN or TURN server. */
export function createSignalingService() {
  const gateways = new Map<string, SendMessage>();
  const clients = new Map<string, { remoteId: string; sendMessage: SendMessage }>();
  let sessionCount = 0;

  const service = {
    openSocket,
    /** Every message that a client or a gateway has sent. */
    receivedMessages: [] as SignalingMessage[],
    /** Replaces a message before it is handled. Returning null drops it. */
    transformMessage: (message: SignalingMessage): SignalingMessage | null => message,
  };

  function removeGateway(remoteId: string) {
    gateways.delete(remoteId);
    for (const client of clients.values()) {
      if (client.remoteId === remoteId) client.sendMessage({ type: 'peer-disconnected' });
    }
  }

  function openSocket(listener: SocketListener): Socket {
    let registeredId: string | undefined;
    let ownSessionId: string | undefined;
    let isClosed = false;
    const deliver = (callback: () => void) =>
      void Promise.resolve().then(() => {
        if (!isClosed) callback();
      });
    const sendMessage: SendMessage = (message) =>
      deliver(() => listener.onMessage(JSON.stringify(message)));

    function sendToGateway(message: object) {
      const remoteId = clients.get(ownSessionId ?? '')?.remoteId ?? '';
      gateways.get(remoteId)?.({ ...message, sessionId: ownSessionId });
    }

    function startSession(remoteId: string) {
      if (!gateways.has(remoteId)) {
        sendMessage({ type: 'error', error: 'Server not found.' });
        return;
      }
      ownSessionId = `session-${(sessionCount += 1)}`;
      clients.set(ownSessionId, { remoteId, sendMessage });
      sendToGateway({ type: 'client-connected' });
    }

    function handleMessage(message: SignalingMessage) {
      const { type, remoteId = '', sessionId = '' } = message;
      if (type === 'register-server') {
        registeredId = remoteId;
        gateways.set(remoteId, sendMessage);
        sendMessage({ type: 'registered', remoteId });
      } else if (type === 'connect-request') {
        startSession(remoteId);
      } else if (registeredId === undefined) {
        sendToGateway(message);
      } else {
        const connected = { type: 'connected', remoteId: registeredId, sessionId, iceServers: [] };
        clients.get(sessionId)?.sendMessage(type === 'session-ready' ? connected : message);
      }
    }

    deliver(() => listener.onOpen?.());
    return {
      send(data) {
        const received = JSON.parse(data as string) as SignalingMessage;
        service.receivedMessages.push(received);
        const message = service.transformMessage(received);
        if (message) handleMessage(message);
      },
      close() {
        isClosed = true;
        if (registeredId !== undefined) removeGateway(registeredId);
        sendToGateway({ type: 'client-disconnected' });
        clients.delete(ownSessionId ?? '');
      },
    };
  }

  return service;
}
