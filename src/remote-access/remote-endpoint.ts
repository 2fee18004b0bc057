import { getCapabilities } from '../music-assistant/capabilities';
import type { Endpoint } from '../music-assistant/endpoint';
import { ConnectionClosedError } from '../music-assistant/errors';
import { parseFrame } from '../music-assistant/frames';
import { decodeServerInfo } from '../music-assistant/server-info';
import type { Socket, SocketListener } from '../platform/socket';
import { createChunkAssembler } from './chunks';
import { createCommandSender } from './command-sender';
import { isProxyResponse } from './http-proxy';
import { createImageTransport, type ImageTransport } from './image-transport';
import { openPeerSession, type PeerNetwork } from './peer-session';

interface RemoteEndpointOptions {
  remoteId: string;
  /** The refusal of a command that is too large for the gateway, in the user's words. */
  oversizedCommandText: string;
  /** Aborting closes the session, also after it has opened. */
  signal: AbortSignal;
}

/**
 * Resolves once the server has sent its first frame through a connection that is pinned to
 * `remoteId`. The endpoint has one `/ws` socket, and closing that socket ends the session.
 */
export function openRemoteEndpoint(
  network: PeerNetwork,
  { remoteId, oversizedCommandText, signal }: RemoteEndpointOptions,
): Promise<Endpoint> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new ConnectionClosedError();

    let apiListener: SocketListener | undefined;
    let images: ImageTransport | undefined;
    let isClosed = false;

    const assembler = createChunkAssembler(handleApiMessage, closeWithCause);
    const session = openPeerSession(network, remoteId, {
      onApiMessage(data) {
        if (typeof data === 'string') assembler.receiveFrame(data);
      },
      onFailure: closeWithCause,
    });
    signal.addEventListener('abort', close);

    function close() {
      closeWithCause(new ConnectionClosedError());
    }

    function closeWithCause(cause: Error) {
      if (isClosed) return;
      isClosed = true;
      signal.removeEventListener('abort', close);
      session.close();
      assembler.dispose();
      images?.close?.();
      reject(cause);
      apiListener?.onClose(cause.message);
    }

    function handleApiMessage(text: string) {
      if (!images) handleServerInfo(text);
      else if (isProxyResponse(text)) images.receiveApiResponse?.(text);
      else apiListener?.onMessage(text);
    }

    function handleServerInfo(frame: string) {
      try {
        resolve(createEndpoint(frame));
      } catch (error) {
        closeWithCause(error as Error);
      }
    }

    function createEndpoint(serverInfoFrame: string): Endpoint {
      const { schemaVersion } = decodeServerInfo(parseFrame(serverInfoFrame));
      const capabilities = getCapabilities(schemaVersion);
      images = createImageTransport(session, capabilities);
      const { loadImage } = images;
      const sendCommand = createCommandSender({
        capabilities,
        sendFrame: session.sendApiMessage,
        onRefusal: handleApiMessage,
        refusalText: oversizedCommandText,
      });

      function openApiSocket(listener: SocketListener): Socket {
        if (apiListener || isClosed) throw new ConnectionClosedError();
        apiListener = listener;
        void Promise.resolve().then(() => apiListener?.onMessage(serverInfoFrame));
        return {
          send: (data) => sendCommand(data as string),
          close() {
            apiListener = undefined;
            close();
          },
        };
      }

      return {
        remoteId,
        hasDirectSendspin: true,
        openSocket: (path, listener) =>
          path === '/sendspin'
            ? session.openChannel('sendspin', listener)
            : openApiSocket(listener),
        getImageSource: (path) => ({
          cacheKey: path,
          loadDataUri: (imageSignal) => loadImage(path, imageSignal),
        }),
      };
    }
  });
}
