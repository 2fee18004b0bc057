export type HubFailure =
  | 'notLinked'
  | 'notHub'
  | 'redirected'
  | 'cloudUnreachable'
  | 'authorizationCanceled'
  | 'authorizationFailed'
  | 'credentialRejected'
  /** A long-lived token that the user has just pasted was rejected. */
  | 'tokenRejected'
  /** The user is inactive or restricted to the local network, or the hub has banned this address. */
  | 'accessDenied'
  | 'notAdministrator'
  | 'noAddOn'
  | 'noAddOnForCloud'
  | 'noHubLogin'
  | 'headersUnsupported'
  | 'addOnStopped'
  | 'remoteAccessOff'
  | 'automationNotLoaded'
  | 'automationNotFound'
  | 'foreignAutomation'
  | 'templateInUri'
  | 'unexposedRoom';

export class HubError extends Error {
  override readonly name = 'HubError';

  constructor(readonly failure: HubFailure) {
    super(`Home Assistant operation failed: ${failure}.`);
  }
}

export function isHubFailure(error: unknown, failure: HubFailure): boolean {
  return error instanceof HubError && error.failure === failure;
}
