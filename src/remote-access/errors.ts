export type RemoteAccessFailure =
  /** No server is registered under the ID. The signaling service does not say whether one ever was. */
  | 'unknownId'
  | 'serverOffline'
  | 'serviceUnreachable'
  | 'rateLimited'
  | 'networkBlocked'
  | 'certificateMismatch';

/** A connection by Remote ID could not be established. */
export class RemoteAccessError extends Error {
  override readonly name = 'RemoteAccessError';

  constructor(readonly failure: RemoteAccessFailure) {
    super(`Remote access failed: ${failure}.`);
  }
}
