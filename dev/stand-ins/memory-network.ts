import type {
  RequestHeaders,
  Socket,
  SocketFactory,
  SocketListener,
} from '../../src/platform/socket';

export interface SocketHost {
  openSocket: (listener: SocketListener) => Socket;
}

/** Routes socket URLs to in-memory hosts. Any other URL fails like a closed port. */
export function createMemoryNetwork() {
  const hosts = new Map<string, SocketHost>();
  const attempts: { url: string; headers?: RequestHeaders }[] = [];

  const openSocket: SocketFactory = (url, listener, headers) => {
    attempts.push({ url, headers });
    const host = hosts.get(url);
    if (host) return host.openSocket(listener);

    let isClosed = false;
    void Promise.resolve().then(() => {
      if (!isClosed) listener.onClose('Connection refused');
    });
    return { send: () => undefined, close: () => void (isClosed = true) };
  };

  return { hosts, attempts, openSocket };
}
