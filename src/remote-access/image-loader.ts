import { encodeBase64 } from './binary-string';
import type { ProxyResponse } from './http-proxy';

interface PendingImage {
  result: Promise<string>;
  /** One for each caller. Undefined for a caller that cannot abort. */
  signals: (AbortSignal | undefined)[];
}

function createDataUri({ status, contentType = '', body }: ProxyResponse): string {
  if (status !== 200) throw new Error(`The image request failed with status ${status}.`);
  const mediaType = /^image\/[\w.+-]+/.exec(contentType)?.[0] ?? 'image/jpeg';
  return `data:${mediaType};base64,${encodeBase64(body)}`;
}

/**
 * Returns a function that loads the image at a path as a data URI. All channels share one
 * congestion window, so `concurrency` bounds the image data that can precede a command's reply.
 * A queued request is dropped when all of its callers have aborted.
 */
export function createImageLoader(
  sendRequest: (path: string) => Promise<ProxyResponse>,
  concurrency: number,
) {
  const pendingImages = new Map<string, PendingImage>();
  const queue: (() => void)[] = [];
  let activeCount = 0;

  function startQueuedRequest() {
    const start = activeCount < concurrency ? queue.shift() : undefined;
    if (!start) return;
    activeCount += 1;
    start();
  }

  async function requestImage(path: string, signals: PendingImage['signals']) {
    await new Promise<void>((resolve) => {
      queue.push(resolve);
      startQueuedRequest();
    });
    try {
      if (signals.every((signal) => signal?.aborted)) throw new Error('The request was aborted.');
      return createDataUri(await sendRequest(path));
    } finally {
      pendingImages.delete(path);
      activeCount -= 1;
      startQueuedRequest();
    }
  }

  return function loadImage(path: string, signal?: AbortSignal): Promise<string> {
    const signals = pendingImages.get(path)?.signals ?? [];
    signals.push(signal);
    const result = pendingImages.get(path)?.result ?? requestImage(path, signals);
    pendingImages.set(path, { result, signals });
    return result;
  };
}
