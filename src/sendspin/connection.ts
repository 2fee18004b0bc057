import type { Socket, SocketListener } from '../platform/socket';
import { createPlainChannel } from './channel';
import {
  createMessageSequence,
  type SequenceOptions,
  type GoodbyeReason,
} from './message-sequence';
import { ProtocolError } from './errors';
import { decodeServerMessage } from './messages';
import { getLocalTimeUs } from './monotonic-clock';
import { createNoiseChannel } from './noise-channel';

/** From opening the socket to the first state report, pairing included. */
const SETUP_TIMEOUT_MS = 30_000;
/** JavaScript cannot see WebSocket pings, so unanswered clock probes reveal a dead socket. */
const MAXIMUM_UNANSWERED_PROBE_COUNT = 3;

/** Identifies the API connection to Music Assistant's Sendspin proxy. */
export type ProxyCredential = { token: string } | { ingressClientKey: string };

export interface ConnectionOptions extends SequenceOptions {
  openSocket: (listener: SocketListener) => Socket;
  /** Null where the peer expects no `auth` message. */
  credential: ProxyCredential | null;
  isEncrypted: boolean;
  onReady: () => void;
  /** Called at most once, and not after `close`. A stream ends without `onStreamEnd`. */
  onFailure: (error: Error) => void;
}

export interface SendspinConnection {
  convertToLocalTime: (serverTimeUs: number) => number;
  /** Sends the current result of `getPlayerState`. */
  reportState: () => void;
  close: (reason: GoodbyeReason) => void;
}

function createAuthMessage(credential: ProxyCredential, clientId: string): object {
  return 'token' in credential
    ? { type: 'auth', token: credential.token, client_id: clientId }
    : { type: 'auth', ingress_client_key: credential.ingressClientKey };
}

/** One socket as a Sendspin player. It never reconnects. */
export function openSendspinConnection(options: ConnectionOptions): SendspinConnection {
  const { credential, identity, cryptography } = options;
  let isClosed = false;
  let isAuthenticated = credential === null;
  let receiveTimeUs = 0;
  let unansweredProbeCount = 0;

  const socket = options.openSocket({
    onOpen() {
      if (credential) socket.send(JSON.stringify(createAuthMessage(credential, identity.clientId)));
      else channel.start();
    },
    onMessage: handleData,
    onClose: (reason) => reportFailure(new Error(`The Sendspin socket closed: "${reason}".`)),
  });
  const setupTimer = setTimeout(
    () => reportFailure(new Error(`The player was not activated within ${SETUP_TIMEOUT_MS} ms.`)),
    SETUP_TIMEOUT_MS,
  );
  const sequence = createMessageSequence(options, {
    send: (message) => channel.send(message),
    getReceiveTimeUs: () => receiveTimeUs,
    onReady() {
      clearTimeout(setupTimer);
      options.onReady();
    },
    onReplyTimeout() {
      unansweredProbeCount += 1;
      if (unansweredProbeCount < MAXIMUM_UNANSWERED_PROBE_COUNT) return;
      reportFailure(
        new Error(`The server sent nothing during ${unansweredProbeCount} clock probes.`),
      );
    },
    abortConnection(reason) {
      sequence.sendGoodbye(reason);
      throw new ProtocolError(`The client disconnected with reason "${reason}".`);
    },
  });
  const channel = options.isEncrypted
    ? createNoiseChannel(socket, sequence.channelListener, identity, cryptography)
    : createPlainChannel(socket, sequence.channelListener);

  function handleAuthReply(data: string | ArrayBuffer) {
    isAuthenticated = typeof data === 'string' && decodeServerMessage(data)?.type === 'auth_ok';
    if (!isAuthenticated) throw new ProtocolError('The reply to "auth" is not "auth_ok".');
    channel.start();
  }

  function handleData(data: string | ArrayBuffer) {
    if (isClosed) return;
    receiveTimeUs = getLocalTimeUs();
    unansweredProbeCount = 0;
    try {
      if (isAuthenticated) channel.receive(data);
      else handleAuthReply(data);
    } catch (error) {
      reportFailure(error as Error);
    }
  }

  function releaseResources() {
    isClosed = true;
    clearTimeout(setupTimer);
    sequence.stop();
    socket.close();
  }

  function reportFailure(error: Error) {
    if (isClosed) return;
    releaseResources();
    options.onFailure(error);
  }

  return {
    convertToLocalTime: sequence.convertToLocalTime,
    reportState: sequence.reportState,
    close(reason) {
      if (isClosed) return;
      sequence.sendGoodbye(reason);
      releaseResources();
    },
  };
}
