import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';
import type { HttpRequest } from '../../src/platform/http';
import type { SocketListener } from '../../src/platform/socket';
import { serveRequest } from '../server/listen-on-loopback';
import { INGRESS_PATH } from './supervisor';
import type { TestHub } from './test-hub';

/** The preview runs on another origin. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Allow-Methods': 'GET, POST, DELETE',
};

async function serveHubRequest(hub: TestHub, request: IncomingMessage, response: ServerResponse) {
  const path = request.url ?? '/';
  if (request.method === 'OPTIONS') {
    response.writeHead(204, CORS_HEADERS).end();
  } else if (!path.startsWith(INGRESS_PATH)) {
    const { status, headers, body } = hub.handleRequest({
      url: `http://127.0.0.1${path}`,
      method: request.method as HttpRequest['method'],
      headers: { Authorization: request.headers.authorization ?? '' },
      body: await text(request),
    });
    response.writeHead(status, { ...CORS_HEADERS, ...headers }).end(body);
  } else if (hub.supervisor.acceptCookie(request.headers.cookie)) {
    request.url = path.slice(INGRESS_PATH.length);
    serveRequest(hub.state.server, request, response);
  } else {
    response.writeHead(401).end();
  }
}

function serveSocket(hub: TestHub, request: IncomingMessage, webSocket: WebSocket) {
  const path = request.url?.split('?')[0];
  if (path !== '/api/websocket' && path !== `${INGRESS_PATH}/ws`) {
    webSocket.close();
    return;
  }
  const listener: SocketListener = {
    onMessage: (data) => webSocket.send(data),
    onClose: () => webSocket.close(1000),
  };
  const socket =
    path === '/api/websocket'
      ? hub.openSocket(listener)
      : hub.supervisor.openSocket(listener, request.headers.cookie);
  webSocket.on('message', (data: Buffer) => socket.send(data.toString()));
  webSocket.on('close', socket.close);
}

/** Serves `hub` and its ingress proxy on 127.0.0.1. Port 0 selects a free port. */
export async function listenAsHub(hub: TestHub, port = 0) {
  const httpServer = createServer((request, response) => {
    void serveHubRequest(hub, request, response);
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const socketServer = new WebSocketServer({ server: httpServer });
  socketServer.on('connection', (webSocket, request) => serveSocket(hub, request, webSocket));

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      for (const webSocket of socketServer.clients) webSocket.terminate();
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
}
