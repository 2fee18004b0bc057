import { createImageLoader } from './image-loader';

describe('image loader', () => {
  function createLoader() {
    const requestedPaths: string[] = [];
    const loadImage = createImageLoader((path) => {
      requestedPaths.push(path);
      const body = new Uint8Array(3);
      return Promise.resolve({ status: 200, contentType: 'image/png', body });
    }, 1);
    return { loadImage, requestedPaths };
  }

  test('requests an image once for concurrent callers', async () => {
    const { loadImage, requestedPaths } = createLoader();
    const uris = await Promise.all([loadImage('/a'), loadImage('/a')]);
    expect(uris).toEqual(['data:image/png;base64,AAAA', 'data:image/png;base64,AAAA']);
    expect(requestedPaths).toEqual(['/a']);
  });

  test('drops a queued request only when all of its callers have aborted', async () => {
    const { loadImage, requestedPaths } = createLoader();
    const controller = new AbortController();
    const { signal } = controller;
    const loads = [loadImage('/a', signal), loadImage('/b', signal), loadImage('/b')];
    controller.abort();
    await Promise.allSettled(loads);
    expect(requestedPaths).toEqual(['/b']);
  });
});
