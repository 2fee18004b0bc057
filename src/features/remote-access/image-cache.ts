import { CLOSED_ENDPOINT, type Endpoint } from '../../music-assistant/endpoint';
import { ConnectionClosedError } from '../../music-assistant/errors';
import type { PlatformServices } from '../../platform/platform-services';
import { createBoundedStore } from '../../storage/bounded-store';

/** The total length of the cached data URIs, for all accounts together. */
const MAXIMUM_CACHE_LENGTH = 12_000_000;
/** Each write rewrites the store's index, so a screen of images is written as one batch. */
export const WRITE_DELAY_MS = 2000;

/** Data URIs by path, for the server `remoteId`. They outlive the connection and the process. */
export function openImageCache({ imageStore }: PlatformServices, remoteId: string) {
  const store = createBoundedStore(imageStore, MAXIMUM_CACHE_LENGTH);
  const unwrittenUris = new Map<string, string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function writeChanges() {
    clearTimeout(timer);
    timer = undefined;
    try {
      if (unwrittenUris.size > 0) store.setAll(unwrittenUris);
    } catch {
      // With storage full, these images load from the server again.
    }
    unwrittenUris.clear();
  }

  return {
    getUri: (path: string) => unwrittenUris.get(remoteId + path) ?? store.get(remoteId + path),
    setUri(path: string, uri: string) {
      unwrittenUris.set(remoteId + path, uri);
      timer ??= setTimeout(writeChanges, WRITE_DELAY_MS);
    },
    writeChanges,
  };
}

/** Returns `endpoint` with its deferred images read from `cache` first. */
export function addImageCache(
  endpoint: Endpoint,
  cache: ReturnType<typeof openImageCache>,
): Endpoint {
  async function loadDataUri(path: string, signal?: AbortSignal) {
    const cachedUri = cache.getUri(path);
    if (cachedUri !== undefined) return cachedUri;
    const source = endpoint.getImageSource(path);
    if (!source || !('loadDataUri' in source)) throw new ConnectionClosedError();
    const uri = await source.loadDataUri(signal);
    cache.setUri(path, uri);
    return uri;
  }

  return {
    ...endpoint,
    getImageSource: (path) => ({
      cacheKey: path,
      loadDataUri: (signal) => loadDataUri(path, signal),
    }),
  };
}

/** Serves the cached images of `remoteId` until the first connection opens. */
export function createOfflineEndpoint(platform: PlatformServices, remoteId: string): Endpoint {
  return addImageCache(CLOSED_ENDPOINT, openImageCache(platform, remoteId));
}
