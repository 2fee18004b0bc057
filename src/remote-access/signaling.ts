import * as v from 'valibot';
import type { IceCandidate, IceServer } from '../platform/peer-connection';
import type { SocketFactory } from '../platform/socket';
import type { RemoteAccessFailure } from './errors';

const optionalText = v.pipe(
  v.nullish(v.string()),
  v.transform((text) => text ?? undefined),
);

const iceServerSchema = v.object({
  urls: v.union([v.string(), v.array(v.string())]),
  username: optionalText,
  credential: optionalText,
});

const messageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({
      type: v.literal('connected'),
      sessionId: v.string(),
      iceServers: v.nullish(v.array(iceServerSchema), []),
    }),
    v.object({ type: v.literal('answer'), data: v.object({ sdp: v.string() }) }),
    v.object({
      type: v.literal('ice-candidate'),
      data: v.object({
        candidate: v.string(),
        sdpMid: v.nullish(v.string()),
        // The gateway omits the index, and a connection with only data channels has one section.
        sdpMLineIndex: v.nullish(v.number(), 0),
      }),
    }),
    v.object({ type: v.literal('error'), error: v.nullish(v.string(), '') }),
    v.object({ type: v.literal('peer-disconnected') }),
  ]),
);

export interface SignalingListener {
  onOpen: () => void;
  onSession: (iceServers: IceServer[]) => void;
  onAnswer: (sdp: string) => void;
  onCandidate: (candidate: IceCandidate) => void;
  onFailure: (failure: RemoteAccessFailure) => void;
}

/** The service has no error codes. */
function classifyError(text: string): RemoteAccessFailure {
  if (/server not found/i.test(text)) return 'unknownId';
  if (/disconnected/i.test(text)) return 'serverOffline';
  return /too many|rate limit|blocked/i.test(text) ? 'rateLimited' : 'serviceUnreachable';
}

/** Requests a session with the server `remoteId`. The gateway ends the session when this closes. */
export function openSignaling(
  { openSocket, signalingUrl }: { openSocket: SocketFactory; signalingUrl: string },
  remoteId: string,
  listener: SignalingListener,
) {
  let sessionId: string | undefined;

  const socket = openSocket(signalingUrl, {
    onOpen() {
      listener.onOpen();
      sendMessage('connect-request');
    },
    onMessage: handleMessage,
    onClose: () => listener.onFailure('serviceUnreachable'),
  });

  function sendMessage(type: string, data?: object) {
    socket.send(JSON.stringify({ type, remoteId, sessionId, data }));
  }

  function handleMessage(data: string | ArrayBuffer) {
    const result = v.safeParse(messageSchema, data);
    if (!result.success) return;
    const message = result.output;
    if (message.type === 'answer') listener.onAnswer(message.data.sdp);
    else if (message.type === 'ice-candidate') listener.onCandidate(message.data);
    else if (message.type === 'error') listener.onFailure(classifyError(message.error));
    else if (message.type === 'peer-disconnected') listener.onFailure('serverOffline');
    else if (sessionId === undefined) {
      sessionId = message.sessionId;
      listener.onSession(message.iceServers);
    }
  }

  return {
    sendOffer: (sdp: string) => sendMessage('offer', { type: 'offer', sdp }),
    sendCandidate: (candidate: IceCandidate) => sendMessage('ice-candidate', candidate),
    close: socket.close,
  };
}
