import type { HttpClient, HttpRequest, HttpResponse } from '../platform/http';
import type { ImageSource } from '../platform/image';
import type { RequestHeaders, Socket, SocketFactory, SocketListener } from '../platform/socket';
import { ConnectionClosedError } from './errors';

/** One route to a server. Each `path` starts with a slash and is relative to the server's root. */
export interface Endpoint {
  openSocket: (path: string, listener: SocketListener) => Socket;
  /** Returns null when this route cannot serve the image. */
  getImageSource: (path: string) => ImageSource | null;
  /** Present behind Home Assistant's ingress, where it takes the place of a token on `/sendspin`. */
  ingressClientKey?: string;
  /** Present on a WebRTC route: the ID that the server's certificate has matched. */
  remoteId?: string;
  /** True where `/sendspin` bypasses the server's proxy and so takes no `auth`, as over WebRTC. */
  hasDirectSendspin?: boolean;
  /** Absent on a route that carries no HTTP requests. */
  sendRequest?: (
    path: string,
    options?: Omit<HttpRequest, 'url' | 'headers'>,
  ) => Promise<HttpResponse>;
}

/** Stands for a route that exists only while it is connected. */
export const CLOSED_ENDPOINT: Endpoint = {
  openSocket() {
    throw new ConnectionClosedError();
  },
  getImageSource: () => null,
};

/** `baseUrl` is an HTTP or HTTPS URL without a trailing slash. Its path prefixes every request. */
export function createHttpEndpoint(
  baseUrl: string,
  openSocket: SocketFactory,
  headers?: RequestHeaders,
  sendHttpRequest?: HttpClient,
): Endpoint {
  return {
    openSocket: (path, listener) =>
      openSocket(baseUrl.replace(/^http/, 'ws') + path, listener, headers),
    getImageSource: (path) => ({ uri: baseUrl + path, headers, cacheKey: path }),
    sendRequest:
      sendHttpRequest &&
      ((path, options) => sendHttpRequest({ ...options, url: baseUrl + path, headers })),
  };
}
