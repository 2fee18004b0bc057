import type { Connection } from '../../connection/connection-machine';
import type { Session } from '../../connection/session';
import { canReadRemoteId, getRemoteAccessInfo } from '../../music-assistant/remote-access';
import { t } from '../../text/translate';

interface SavedRemoteId {
  readRemoteId: () => string | undefined;
  /** Stores an ID that is known to be the server's. */
  saveConfirmedId: (remoteId: string) => void;
}

/**
 * Compares the account's Remote ID with the server's own, once a session for each ID. This needs an
 * administrator's connection through an address, and does not contact the signaling service.
 */
export function verifyRemoteId(session: Session, { readRemoteId, saveConfirmedId }: SavedRemoteId) {
  let verifiedId: string | undefined;

  function offerCorrection(expectedId: string) {
    session.toasts.showToast({
      title: t('remoteAccess.mismatch.title'),
      detail: t('remoteAccess.mismatch.detail'),
      action: { label: t('remoteAccess.mismatch.fix'), onPress: () => saveConfirmedId(expectedId) },
    });
  }

  async function compareWithServer({ client, user }: Connection) {
    const remoteId = readRemoteId();
    if (remoteId === undefined || remoteId === verifiedId) return;
    if (client.endpoint.remoteId !== undefined || !canReadRemoteId(user)) return;

    const { remoteId: expectedId } = await getRemoteAccessInfo(client);
    if (readRemoteId() !== remoteId) return;
    verifiedId = remoteId;
    if (remoteId === expectedId) saveConfirmedId(remoteId);
    else offerCorrection(expectedId);
  }

  // After a failure, the next connection compares again.
  session.onConnection((connection) => void compareWithServer(connection).catch(() => undefined));
}
