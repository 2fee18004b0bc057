import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import type { SocketHost } from '../stand-ins/memory-network';
import { answerHttpRequest } from './http-api';
import type { TestServer } from './test-server';

const COVER_DIRECTORY = 'src/ui/covers';
const PROXY_SIZES = ['0', '80', '160', '256', '512', '1024'];

async function serveImage(server: SimulatedServer, url: URL, response: ServerResponse) {
  const proxyId = url.pathname.split('/')[2];
  if (proxyId && !PROXY_SIZES.includes(url.searchParams.get('size') ?? '0')) {
    response.writeHead(400).end();
    return;
  }
  const cover = proxyId ?? url.searchParams.get('path')?.replace(/\.jpg$/, '') ?? '';
  if (!server.state.palettes.has(cover)) {
    response.writeHead(404).end();
    return;
  }
  const image = await readFile(`${COVER_DIRECTORY}/${cover}.jpg`);
  response
    .writeHead(200, { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=31536000' })
    .end(image);
}

export function serveRequest(
  server: SimulatedServer,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const url = new URL(request.url ?? '/', 'http://127.0.0.1');
  response.setHeader('Access-Control-Allow-Origin', '*');
  if (url.pathname.startsWith('/imageproxy')) {
    void serveImage(server, url, response);
    return;
  }
  const { status, headers, body } = answerHttpRequest(server, url.pathname);
  response.writeHead(status, headers).end(body);
}

/** Serves `server` over HTTP and WebSocket on 127.0.0.1. Port 0 selects a free port. */
export async function listenOnLoopback(server: TestServer, port = 0) {
  const httpServer = createServer((request, response) => {
    if (server.isReachable()) serveRequest(server, request, response);
    else response.destroy();
  });
  const socketServer = new WebSocketServer({ noServer: true });
  const socketHosts = new Map<string, SocketHost>([['/ws', server]]);

  httpServer.on('upgrade', (request, stream, head) => {
    const host = socketHosts.get(new URL(request.url ?? '/', 'http://127.0.0.1').pathname);
    if (!host) {
      stream.destroy();
      return;
    }
    socketServer.handleUpgrade(request, stream, head, (webSocket) => {
      const socket = host.openSocket({
        onMessage: (data) => webSocket.send(data),
        onClose: () => webSocket.close(1000),
      });
      webSocket.on('message', (data: Buffer, isBinary) =>
        socket.send(isBinary ? new Uint8Array(data).buffer : data.toString()),
      );
      webSocket.on('close', socket.close);
    });
  });

  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  server.state.info.base_url = url;

  return {
    url,
    /** By path. */
    socketHosts,
    async close() {
      server.dispose();
      for (const webSocket of socketServer.clients) webSocket.terminate();
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
}
