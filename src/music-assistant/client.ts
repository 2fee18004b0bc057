import { getCapabilities, type Capabilities } from './capabilities';
import type { Endpoint } from './endpoint';
import { ConnectionClosedError, ErrorCode, HandshakeError, TimeoutError } from './errors';
import {
  decodeFrame,
  MAXIMUM_FRAME_LENGTH,
  parseFrame,
  readMessageId,
  type WireEvent,
} from './frames';
import { createRequestTracker } from './request-tracker';
import { decodeServerInfo, type ServerInfo } from './server-info';

export const DEFAULT_TIMEOUT_MS = 10_000;
/** For commands that wait on a music service or a speaker: search, long lists, starting playback. */
export const SLOW_COMMAND_TIMEOUT_MS = 30_000;

/** One socket to a server. It never reconnects and never sends a command twice. */
export interface Client {
  endpoint: Endpoint;
  serverInfo: ServerInfo;
  capabilities: Capabilities;
  sendCommand: (command: string, args?: object, timeoutMs?: number) => Promise<unknown>;
  /** Returns a function that removes the listener. */
  subscribeToEvents: (listener: (event: WireEvent) => void) => () => void;
  /** Resolves with the cause once the socket has closed, for any reason. */
  closed: Promise<Error>;
  close: () => void;
}

/**
 * Opens `/ws` and resolves once the server has identified itself as a supported version.
 * The client is not yet authenticated. Aborting `signal` closes it, also after it has opened.
 */
export function openClient(endpoint: Endpoint, signal?: AbortSignal): Promise<Client> {
  return new Promise((resolveOpened, rejectOpened) => {
    if (signal?.aborted) throw new ConnectionClosedError();

    const requests = createRequestTracker();
    const eventListeners = new Set<(event: WireEvent) => void>();
    let resolveClosed: (cause: Error) => void;
    const closed = new Promise<Error>((resolve) => (resolveClosed = resolve));
    let closeCause: Error | null = null;
    let handleFrame = handleServerInfo;

    const socket = endpoint.openSocket('/ws', {
      onMessage: (data) => handleFrame(data),
      onClose: (reason) => closeWithCause(new ConnectionClosedError(reason)),
    });
    const handshakeTimer = setTimeout(
      () => closeWithCause(new TimeoutError('handshake', DEFAULT_TIMEOUT_MS)),
      DEFAULT_TIMEOUT_MS,
    );
    signal?.addEventListener('abort', close);

    function close() {
      closeWithCause(new ConnectionClosedError());
    }

    function closeWithCause(cause: Error) {
      if (closeCause) return;
      closeCause = cause;
      clearTimeout(handshakeTimer);
      signal?.removeEventListener('abort', close);
      socket.close();
      eventListeners.clear();
      requests.rejectAll(cause);
      rejectOpened(cause);
      resolveClosed(cause);
    }

    function handleServerInfo(data: string | ArrayBuffer) {
      let serverInfo: ServerInfo;
      try {
        serverInfo = decodeServerInfo(parseFrame(data));
      } catch (error) {
        closeWithCause(error as HandshakeError);
        return;
      }
      clearTimeout(handshakeTimer);
      handleFrame = handleReplyOrEvent;
      resolveOpened({
        endpoint,
        serverInfo,
        capabilities: getCapabilities(serverInfo.schemaVersion),
        sendCommand,
        subscribeToEvents,
        closed,
        close,
      });
    }

    function handleReplyOrEvent(data: string | ArrayBuffer) {
      if (typeof data !== 'string') return;
      if (data.length > MAXIMUM_FRAME_LENGTH) {
        // Closing the socket would repeat the read on every new connection.
        const messageId = readMessageId(data);
        if (messageId !== null) requests.refuseOversizedReply(messageId);
        return;
      }
      const frame = decodeFrame(parseFrame(data));
      if (!frame) return;
      if (frame.type === 'event') {
        for (const listener of eventListeners) listener(frame.event);
      } else if (frame.reply.errorCode === ErrorCode.setupRequired) {
        closeWithCause(new HandshakeError('setupRequired'));
      } else {
        requests.handleReply(frame.reply, data.length);
      }
    }

    async function sendCommand(command: string, args?: object, timeoutMs = DEFAULT_TIMEOUT_MS) {
      if (closeCause) throw closeCause;
      const { messageId, result } = requests.addRequest(command, timeoutMs);
      socket.send(JSON.stringify({ message_id: messageId, command, args }));
      return result;
    }

    function subscribeToEvents(listener: (event: WireEvent) => void) {
      eventListeners.add(listener);
      return () => void eventListeners.delete(listener);
    }
  });
}
