/** The peer broke the protocol, or a limit of this client. The connection closes. */
export class ProtocolError extends Error {
  override name = 'ProtocolError';
}

/** The server refuses this client's protocol version or cipher suite, so a retry cannot succeed. */
export class IncompatibleServerError extends Error {
  override name = 'IncompatibleServerError';
}
