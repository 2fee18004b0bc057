export type HubFailure =
  | 'notHub'
  /** The local address is in use by a host that is not the linked hub. */
  | 'differentHub'
  | 'authorizationCanceled'
  | 'authorizationFailed'
  | 'credentialRejected'
  /** The user is inactive or restricted to the local network, or the hub has banned this address. */
  | 'accessDenied'
  | 'notAdministrator'
  | 'noAddOn'
  | 'addOnStopped'
  | 'remoteAccessOff'
  | 'automationNotLoaded'
  | 'automationNotFound'
  | 'foreignAutomation'
  | 'templateInUri'
  | 'noExposedRoom';

export class HubError extends Error {
  override readonly name = 'HubError';

  constructor(readonly failure: HubFailure) {
    super(`Home Assistant operation failed: ${failure}.`);
  }
}

export function isHubFailure(error: unknown, failure: HubFailure): boolean {
  return error instanceof HubError && error.failure === failure;
}
