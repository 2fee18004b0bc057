import type { RemoteAccessError, RemoteAccessFailure } from '../../remote-access/errors';
import { t } from '../../text/translate';

export const REMOTE_ACCESS_HINTS = {
  unknownId: t('remoteAccess.hints.unknownId'),
  serviceUnreachable: t('remoteAccess.hints.serviceUnreachable'),
  networkBlocked: t('remoteAccess.hints.networkBlocked'),
  certificateMismatch: t('remoteAccess.hints.certificateMismatch'),
} satisfies Partial<Record<RemoteAccessFailure, string>>;

export function describeRemoteAccessError({ failure }: RemoteAccessError): string {
  return t(`remoteAccess.errors.${failure}`);
}
