export interface SocketListener {
  onOpen?: () => void;
  onMessage: (data: string | ArrayBuffer) => void;
  /** Called once when the peer closes the socket or it fails. Not called after `Socket.close`. */
  onClose: (reason: string) => void;
}

export interface Socket {
  send: (data: string | ArrayBuffer) => void;
  close: () => void;
}

export type RequestHeaders = Readonly<Record<string, string>>;

/** Opens a WebSocket, and follows no redirect. The listener is never called before the factory returns. */
export type SocketFactory = (
  url: string,
  listener: SocketListener,
  headers?: RequestHeaders,
) => Socket;
