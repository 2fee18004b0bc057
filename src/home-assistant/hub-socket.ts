import * as v from 'valibot';
import { DEFAULT_TIMEOUT_MS } from '../music-assistant/client';
import { allowMissing, optionalNumber, optionalString } from '../music-assistant/decoding';
import { ConnectionClosedError, ErrorCode, ReplyTooLargeError } from '../music-assistant/errors';
import { MAXIMUM_FRAME_LENGTH } from '../music-assistant/frames';
import { createRequestTracker } from '../music-assistant/request-tracker';
import { HubError } from './errors';
import { jsonSchema, type HubNetwork } from './network';

/** The `auth_invalid` messages for a valid token whose user may not connect from this address. */
const ACCESS_DENIED_MESSAGES = ['User is local only', 'User cannot authenticate remotely'];

const frameSchema = v.pipe(
  jsonSchema,
  v.object({
    type: v.string(),
    id: optionalNumber,
    ha_version: optionalString,
    message: optionalString,
    result: v.optional(v.unknown()),
    error: allowMissing(v.object({ message: optionalString })),
  }),
);

type Frame = v.InferOutput<typeof frameSchema>;

/** One socket to `/api/websocket`. It never reconnects. */
export interface HubSocket {
  baseUrl: string;
  version: string;
  /**
   * Resolves to false when the token is invalid, and rejects with `accessDenied` when its user is
   * restricted to the local network. The hub then closes the socket.
   */
  authenticate: (accessToken: string) => Promise<boolean>;
  sendCommand: (type: string, fields?: object, timeoutMs?: number) => Promise<unknown>;
  closed: Promise<Error>;
  close: () => void;
}

/** Resolves once the peer has greeted as a hub. Aborting `signal` closes the socket, also later. */
export async function openHubSocket(
  network: HubNetwork,
  baseUrl: string,
  signal: AbortSignal,
): Promise<HubSocket> {
  if (signal.aborted) throw new ConnectionClosedError();

  const requests = createRequestTracker();
  let resolveClosed: (cause: Error) => void;
  const closed = new Promise<Error>((resolve) => (resolveClosed = resolve));
  let closeCause: Error | null = null;
  let handshakeMessageId: string | null = null;

  const socket = network.openSocket(`${baseUrl.replace(/^http/, 'ws')}/api/websocket`, {
    onMessage: handleMessage,
    onClose: (reason) => closeWithCause(new ConnectionClosedError(reason)),
  });
  signal.addEventListener('abort', close);

  function close() {
    closeWithCause(new ConnectionClosedError());
  }

  function closeWithCause(cause: Error) {
    if (closeCause) return;
    closeCause = cause;
    signal.removeEventListener('abort', close);
    socket.close();
    requests.rejectAll(cause);
    resolveClosed(cause);
  }

  function handleMessage(data: unknown) {
    if (typeof data === 'string' && data.length > MAXIMUM_FRAME_LENGTH) {
      // Its id is unknown without parsing it, so every pending request fails.
      closeWithCause(new ReplyTooLargeError('/api/websocket'));
      return;
    }
    const parsed = v.safeParse(frameSchema, data);
    const frame = parsed.success ? parsed.output : null;
    const isHandshake = handshakeMessageId !== null;
    requests.handleReply({
      messageId: handshakeMessageId ?? String(frame?.id),
      result: isHandshake ? frame : frame?.result,
      isPartial: false,
      errorCode: frame?.error ? ErrorCode.unexpectedException : null,
      details: frame?.error?.message ?? null,
    });
    handshakeMessageId = null;
  }

  /** Handshake frames carry no id, so the next frame is the reply. */
  async function receiveHandshakeFrame() {
    if (closeCause) throw closeCause;
    const { messageId, result } = requests.addRequest('handshake', DEFAULT_TIMEOUT_MS);
    handshakeMessageId = messageId;
    return result as Promise<Frame | null>;
  }

  const greeting = await receiveHandshakeFrame().catch((error: unknown) => {
    close();
    throw error;
  });
  if (greeting?.type !== 'auth_required') {
    close();
    throw new HubError('notHub');
  }

  return {
    baseUrl,
    version: greeting.ha_version ?? '',
    closed,
    close,
    async authenticate(accessToken) {
      const reply = receiveHandshakeFrame();
      if (!closeCause) socket.send(JSON.stringify({ type: 'auth', access_token: accessToken }));
      const frame = await reply;
      if (ACCESS_DENIED_MESSAGES.includes(frame?.message ?? '')) throw new HubError('accessDenied');
      return frame?.type === 'auth_ok';
    },
    async sendCommand(type, fields, timeoutMs = DEFAULT_TIMEOUT_MS) {
      if (closeCause) throw closeCause;
      const { messageId, result } = requests.addRequest(type, timeoutMs);
      socket.send(JSON.stringify({ ...fields, id: Number(messageId), type }));
      return result;
    },
  };
}
