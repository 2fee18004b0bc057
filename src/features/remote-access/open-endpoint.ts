import type { Endpoint } from '../../music-assistant/endpoint';
import type { PlatformServices } from '../../platform/platform-services';
import { RemoteAccessError } from '../../remote-access/errors';
import { t } from '../../text/translate';

interface Target {
  remoteId: string;
  /** The last ID by which the account has reached its server. */
  confirmedRemoteId: string | undefined;
}

/** Loads WebRTC and connects. Aborting `signal` closes the connection. */
export async function openEndpointById(
  { signalingUrl, openSocket, loadWebRtc }: PlatformServices,
  { remoteId, confirmedRemoteId }: Target,
  signal: AbortSignal,
): Promise<Endpoint> {
  const [{ openRemoteEndpoint }, createPeerConnection] = await Promise.all([
    import('../../remote-access/remote-endpoint'),
    loadWebRtc(),
  ]);
  try {
    return await openRemoteEndpoint(
      { signalingUrl, openSocket, createPeerConnection },
      { remoteId, signal, oversizedCommandText: t('remoteAccess.oversizedCommand') },
    );
  } catch (error) {
    // The service gives one answer for a mistyped ID and for a server that is not running.
    const isUnknown = error instanceof RemoteAccessError && error.failure === 'unknownId';
    throw isUnknown && remoteId === confirmedRemoteId
      ? new RemoteAccessError('serverOffline')
      : error;
  }
}
