import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import type { SocketHost } from '../stand-ins/memory-network';

/** Starts `httpServer` on 127.0.0.1, and connects each WebSocket to the host of its path. */
export async function serveOnLoopback(
  httpServer: Server,
  socketHosts: Map<string, SocketHost>,
  port: number,
) {
  const socketServer = new WebSocketServer({ noServer: true });

  httpServer.on('upgrade', (request, stream, head) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const host = socketHosts.get(url.pathname);
    if (!host) {
      stream.destroy();
      return;
    }
    socketServer.handleUpgrade(request, stream, head, (webSocket) => {
      const socket = host.openSocket(
        { onMessage: (data) => webSocket.send(data), onClose: () => webSocket.close(1000) },
        { url: url.href, headers: { Cookie: request.headers.cookie ?? '' } },
      );
      webSocket.on('message', (data: Buffer, isBinary) =>
        socket.send(isBinary ? new Uint8Array(data).buffer : data.toString()),
      );
      webSocket.on('close', socket.close);
    });
  });

  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      for (const webSocket of socketServer.clients) webSocket.terminate();
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
}
