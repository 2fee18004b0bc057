import type { HttpClient, HttpRequest, HttpResponse } from '../../src/platform/http';
import type {
  RequestHeaders,
  Socket,
  SocketFactory,
  SocketListener,
} from '../../src/platform/socket';

export interface SocketRequest {
  url: string;
  headers?: RequestHeaders;
}

export interface SocketHost {
  openSocket: (listener: SocketListener, request?: SocketRequest) => Socket;
}

export type HttpHost = (request: HttpRequest) => HttpResponse | Promise<HttpResponse>;

/** Routes URLs to in-memory hosts. Any other URL fails like a closed port. */
export function createMemoryNetwork() {
  const hosts = new Map<string, SocketHost>();
  const attempts: SocketRequest[] = [];

  const openSocket: SocketFactory = (url, listener, headers) => {
    attempts.push({ url, headers });
    const host = hosts.get(url.replace(/\?.*/, ''));
    if (host) return host.openSocket(listener, { url, headers });

    let isClosed = false;
    void Promise.resolve().then(() => {
      if (!isClosed) listener.onClose('Connection refused');
    });
    return { send: () => undefined, close: () => void (isClosed = true) };
  };

  /** By base URL, without a trailing slash. */
  const httpHosts = new Map<string, HttpHost>();
  const httpRequests: HttpRequest[] = [];

  const sendHttpRequest: HttpClient = async (request) => {
    httpRequests.push(request);
    const host = [...httpHosts].find(([baseUrl]) => request.url.startsWith(`${baseUrl}/`))?.[1];
    if (!host || request.signal?.aborted) throw new TypeError('Network request failed');
    return host(request);
  };

  return { hosts, attempts, openSocket, httpHosts, httpRequests, sendHttpRequest };
}
