import * as v from 'valibot';
import { URL } from 'whatwg-url-minimum';
import type { ImageSource } from '../platform/image';
import { optionalBoolean, optionalString } from './decoding';
import type { Endpoint } from './endpoint';

/** Identifies an image independently of the address in use and of the displayed size. */
export interface ImageReference {
  path: string;
  provider: string;
  /** True when `path` is a URL that the phone can load itself. */
  isRemote: boolean;
  proxyId: string | null;
}

/** The image proxy refuses every other size. */
const PROXY_SIZES = [80, 160, 256, 512];
const LARGEST_PROXY_SIZE = 1024;
/** An image may be enlarged by this factor, which is invisible and often saves a size step. */
const MAXIMUM_ENLARGEMENT = 1.2;
/** In characters. Only an inline `data:` image comes near it. */
export const MAXIMUM_IMAGE_PATH_LENGTH = 2_000_000;

export const imageSchema = v.pipe(
  v.object({
    type: optionalString,
    path: v.pipe(v.string(), v.maxLength(MAXIMUM_IMAGE_PATH_LENGTH)),
    provider: optionalString,
    remotely_accessible: optionalBoolean,
    proxy_id: optionalString,
  }),
  v.transform((wire) => ({
    isThumbnail: wire.type === 'thumb',
    reference: {
      path: wire.path,
      provider: wire.provider ?? 'builtin',
      isRemote: wire.remotely_accessible ?? false,
      proxyId: wire.proxy_id,
    } satisfies ImageReference,
  })),
);

function decodeProxyPath(encodedPath: string): string | null {
  try {
    return decodeURIComponent(encodedPath);
  } catch {
    return null;
  }
}

/** Converts a player's absolute image URL, which names the server's own LAN address, to a reference. */
export function parseImageUrl(text: string): ImageReference | null {
  const url = text.length > MAXIMUM_IMAGE_PATH_LENGTH ? null : URL.parse(text);
  if (!url) return null;

  const proxyId = /\/imageproxy\/([\w-]+)$/.exec(url.pathname)?.[1];
  if (proxyId) return { path: '', provider: 'builtin', isRemote: false, proxyId };

  const encodedPath = url.pathname.endsWith('/imageproxy') ? url.searchParams.get('path') : null;
  if (encodedPath === null)
    return { path: text, provider: 'builtin', isRemote: true, proxyId: null };

  const path = decodeProxyPath(encodedPath);
  const provider = url.searchParams.get('provider') ?? 'builtin';
  return path === null ? null : { path, provider, isRemote: false, proxyId: null };
}

/** `encodeURIComponent` throws on a lone surrogate, as in a file name that is not UTF-8. */
const hasLoneSurrogate = (text: string) => /[\ud800-\udfff]/u.test(text);

/** Returns the source of `image` for display at `pixelSize`, through `endpoint` where possible. */
export function getImageSource(
  endpoint: Endpoint,
  image: ImageReference,
  pixelSize: number,
): ImageSource | null {
  if (hasLoneSurrogate(image.proxyId ?? image.provider + image.path)) return null;
  const size =
    PROXY_SIZES.find((candidate) => candidate * MAXIMUM_ENLARGEMENT >= pixelSize) ??
    LARGEST_PROXY_SIZE;

  if (image.proxyId) {
    return endpoint.getImageSource(`/imageproxy/${encodeURIComponent(image.proxyId)}?size=${size}`);
  }
  if (image.path.startsWith('data:image/') || (image.isRemote && /^https?:/i.test(image.path))) {
    return { uri: image.path, cacheKey: image.path };
  }
  // Servers without proxy ids decode `path` twice.
  const path = encodeURIComponent(encodeURIComponent(image.path));
  const provider = encodeURIComponent(image.provider);
  return endpoint.getImageSource(
    `/imageproxy?provider=${provider}&size=${size}&fmt=jpeg&path=${path}`,
  );
}
