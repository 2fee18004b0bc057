import type { Endpoint } from '../../music-assistant/endpoint';
import type { PlatformServices } from '../../platform/platform-services';
import { RemoteAccessError } from '../../remote-access/errors';
import { t } from '../../text/translate';
import { openImageCache, addImageCache } from './image-cache';

interface Target {
  remoteId: string;
  /** The last ID that was known to be the server's. */
  confirmedRemoteId: string | undefined;
}

/** Loads WebRTC and connects. Aborting `signal` closes the connection. */
export async function openEndpointById(
  platform: PlatformServices,
  { remoteId, confirmedRemoteId }: Target,
  signal: AbortSignal,
): Promise<Endpoint> {
  const { signalingUrl, openSocket, loadWebRtc } = platform;
  const [{ openRemoteEndpoint }, createPeerConnection] = await Promise.all([
    import('../../remote-access/remote-endpoint'),
    loadWebRtc(),
  ]);
  try {
    const endpoint = await openRemoteEndpoint(
      { signalingUrl, openSocket, createPeerConnection },
      { remoteId, signal, oversizedCommandText: t('remoteAccess.oversizedCommand') },
    );
    const imageCache = openImageCache(platform, remoteId);
    signal.addEventListener('abort', imageCache.writeChanges);
    return addImageCache(endpoint, imageCache);
  } catch (error) {
    // The service gives one answer for a mistyped ID and for a server that is not running.
    const isUnknown = error instanceof RemoteAccessError && error.failure === 'unknownId';
    throw isUnknown && remoteId === confirmedRemoteId
      ? new RemoteAccessError('serverOffline')
      : error;
  }
}
