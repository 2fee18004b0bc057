export const ErrorCode = {
  mediaNotFound: 2,
  invalidData: 3,
  queueEmpty: 8,
  unsupportedFeature: 9,
  playerUnavailable: 10,
  invalidCommand: 12,
  authenticationRequired: 20,
  insufficientPermissions: 22,
  invalidToken: 23,
  setupRequired: 503,
  unexpectedException: 999,
} as const;

/** The server answered a command with an error. `details` is the server's own text. */
export class CommandError extends Error {
  override readonly name = 'CommandError';

  constructor(
    readonly command: string,
    readonly code: number,
    readonly details: string,
  ) {
    super(`Command "${command}" failed with error code ${code}.`);
  }
}

/** No reply arrived in time. The server may still run the command. */
export class TimeoutError extends Error {
  override readonly name = 'TimeoutError';

  constructor(operation: string, timeoutMs: number) {
    super(`"${operation}" timed out after ${timeoutMs} ms.`);
  }
}

/** The socket did not open, or closed before the reply. `reason` is the platform's text. */
export class ConnectionClosedError extends Error {
  override readonly name = 'ConnectionClosedError';

  constructor(readonly reason = '') {
    super('The connection is closed.');
  }
}

/** A reply does not have the shape that its command defines. */
export class ProtocolError extends Error {
  override readonly name = 'ProtocolError';
}

/** A reply exceeds a limit of docs/limits.md. The connection stays open. */
export class ReplyTooLargeError extends Error {
  override readonly name = 'ReplyTooLargeError';

  constructor(command: string) {
    super(`The reply to "${command}" exceeds the size limit.`);
  }
}

export type HandshakeFailure =
  | 'redirected'
  | 'notMusicAssistant'
  | 'serverTooOld'
  | 'appTooOld'
  | 'differentServer'
  | 'setupRequired'
  | 'invalidCredentials'
  | 'passwordRequired'
  | 'accountDisabled'
  | 'rateLimited'
  | 'invalidToken';

/** The peer answered, but it cannot be used or it refused the credentials. */
export class HandshakeError extends Error {
  override readonly name = 'HandshakeError';

  constructor(readonly failure: HandshakeFailure) {
    super(`Handshake failed: ${failure}.`);
  }
}

/** True when a request failed without a reply, so the peer may or may not have received it. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof ConnectionClosedError || error instanceof TimeoutError;
}
