import { describeError } from '../../connection/describe-error';
import { HubError } from '../../home-assistant/errors';
import { HandshakeError, isUnanswered, type HandshakeFailure } from '../../music-assistant/errors';
import { RemoteAccessError, type RemoteAccessFailure } from '../../remote-access/errors';
import { t } from '../../text/translate';
import { describeHubError } from '../hub';
import { describeRemoteAccessError, REMOTE_ACCESS_HINTS } from '../remote-access';

export type SignInFailure =
  | HandshakeFailure
  | 'unreachable'
  | 'unreachableOverHttps'
  | 'localNetworkDenied'
  | 'untrustedCertificate'
  | 'homeAssistant'
  | 'accessDenied'
  | 'socketBlocked';

export type AddressField = 'address' | 'remoteAddress';

/** The address in the form's `field` cannot be used. */
export class AddressError extends Error {
  override readonly name = 'AddressError';

  constructor(
    readonly field: AddressField,
    readonly failure: SignInFailure,
  ) {
    super(`The address in field "${field}" failed: ${failure}.`);
  }
}

interface FieldFailure {
  /** `root` is shown above the form's button. */
  field: AddressField | 'root' | 'remoteId' | 'password' | 'token' | 'hubToken';
  type: string;
  message: string;
}

const CREDENTIAL_FIELDS: Partial<Record<SignInFailure, FieldFailure['field']>> = {
  invalidToken: 'token',
  invalidCredentials: 'password',
  passwordRequired: 'password',
  accountDisabled: 'password',
  rateLimited: 'password',
};

/** The other failures of remote access concern the network, which no field can correct. */
const REMOTE_ID_FAILURES: RemoteAccessFailure[] = ['unknownId', 'certificateMismatch'];

const HINTS: Partial<Record<string, string>> = {
  ...REMOTE_ACCESS_HINTS,
  unreachable: t('accounts.hints.unreachable'),
  unreachableOverHttps: t('accounts.hints.unreachableOverHttps'),
  localNetworkDenied: t('accounts.hints.localNetworkDenied'),
  untrustedCertificate: t('accounts.hints.untrustedCertificate'),
  homeAssistant: t('accounts.hints.homeAssistant'),
  notMusicAssistant: t('accounts.hints.notMusicAssistant'),
  accessDenied: t('accounts.hints.accessDenied'),
  redirected: t('accounts.hints.redirected'),
  socketBlocked: t('accounts.hints.socketBlocked'),
} satisfies Partial<Record<SignInFailure, string>>;

/** Returns the advice below a field's error of this `type`. */
export function getFailureHint(type: string | undefined): string | undefined {
  return type === undefined ? undefined : HINTS[type];
}

function describeFailure(field: FieldFailure['field'], failure: SignInFailure): FieldFailure {
  return { field, type: failure, message: t(`accounts.errors.${failure}`) };
}

/** Returns the message for a failed sign-in and the field that it belongs beside. */
export function describeSignInFailure(error: unknown): FieldFailure {
  if (error instanceof AddressError) return describeFailure(error.field, error.failure);
  if (error instanceof HubError) {
    const field = error.failure === 'tokenRejected' ? 'hubToken' : 'address';
    return { field, type: 'hub', message: describeHubError(error) };
  }
  if (error instanceof RemoteAccessError) {
    const field = REMOTE_ID_FAILURES.includes(error.failure) ? 'remoteId' : 'root';
    return { field, type: error.failure, message: describeRemoteAccessError(error) };
  }
  if (error instanceof HandshakeError) {
    return describeFailure(CREDENTIAL_FIELDS[error.failure] ?? 'address', error.failure);
  }
  if (isUnanswered(error)) {
    return describeFailure('address', 'unreachable');
  }
  return { field: 'address', type: 'unexpected', message: describeError(error) };
}
