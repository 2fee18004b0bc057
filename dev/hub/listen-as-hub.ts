import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { HttpRequest } from '../../src/platform/http';
import { serveRequest } from '../server/listen-on-loopback';
import { serveOnLoopback } from '../server/serve-on-loopback';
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

/** Serves `hub` and its ingress proxy on 127.0.0.1. Port 0 selects a free port. */
export function listenAsHub(hub: TestHub, port = 0) {
  const httpServer = createServer((request, response) => {
    void serveHubRequest(hub, request, response);
  });
  return serveOnLoopback(httpServer, hub.socketHosts, port);
}
