import { readFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import type { SocketHost } from '../stand-ins/memory-network';
import { answerHttpRequest } from './http-api';
import { serveOnLoopback } from './serve-on-loopback';
import type { TestServer } from './test-server';

const COVER_DIRECTORY = 'src/ui/covers';
const PROXY_SIZES = ['0', '80', '160', '256', '512', '1024'];

/** Answers a request for `/imageproxy`. It is synchronous, so that a fake clock decides all timing. */
export function readImage(server: SimulatedServer, url: URL) {
  const createRefusal = (status: number) => ({ status, headers: {}, body: Buffer.alloc(0) });
  const proxyId = url.pathname.split('/')[2];
  if (proxyId && !PROXY_SIZES.includes(url.searchParams.get('size') ?? '0')) {
    return createRefusal(400);
  }
  const cover = proxyId ?? url.searchParams.get('path')?.replace(/\.jpg$/, '') ?? '';
  if (!server.state.palettes.has(cover)) return createRefusal(404);
  return {
    status: 200,
    headers: { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=31536000' },
    body: readFileSync(`${COVER_DIRECTORY}/${cover}.jpg`),
  };
}

export function serveRequest(
  server: SimulatedServer,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const url = new URL(request.url ?? '/', 'http://127.0.0.1');
  response.setHeader('Access-Control-Allow-Origin', '*');
  if (url.pathname.startsWith('/imageproxy')) {
    const { status, headers, body } = readImage(server, url);
    response.writeHead(status, headers).end(body);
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
  const socketHosts = new Map<string, SocketHost>([['/ws', server]]);
  const listener = await serveOnLoopback(httpServer, socketHosts, port);
  server.state.info.base_url = listener.url;

  return {
    url: listener.url,
    /** By path. */
    socketHosts,
    async close() {
      server.dispose();
      await listener.close();
    },
  };
}
