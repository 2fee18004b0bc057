import * as fc from 'fast-check';
import { createHttpProxy, MAXIMUM_BODY_BYTES, REQUEST_TIMEOUT_MS } from './http-proxy';

beforeEach(() => void jest.useFakeTimers());

describe('HTTP proxy', () => {
  function startRequest() {
    const proxy = createHttpProxy(jest.fn());
    const receiveHeader = (size, id = '1') =>
      proxy.receiveFrame(JSON.stringify({ type: 'http-proxy-response', id, status: 200, size }));
    return { ...proxy, receiveHeader, response: proxy.sendRequest('/imageproxy/a') };
  }

  test('joins the binary frames of a body', async () => {
    await fc.assert(
      fc.property(fc.array(fc.uint8Array({ minLength: 1 })), async (frames) => {
        const { receiveHeader, receiveFrame, response } = startRequest();
        const expectedBody = new Uint8Array(Buffer.concat(frames));
        receiveHeader(expectedBody.length);
        for (const frame of frames) receiveFrame(frame.slice().buffer);
        expect((await response).body).toEqual(expectedBody);
      }),
    );
  });

  test('rejects a body that the next header interrupts', async () => {
    const { receiveHeader, response } = startRequest();
    receiveHeader(10);
    receiveHeader(10, '2');
    await expect(response).rejects.toThrow('abandoned');
  });

  test('rejects a body that is longer than its header says', async () => {
    const { receiveHeader, receiveFrame, response } = startRequest();
    receiveHeader(1);
    receiveFrame(new ArrayBuffer(2));
    await expect(response).rejects.toThrow('longer than');
  });

  test('rejects a body above the size limit', async () => {
    const { receiveHeader, response } = startRequest();
    receiveHeader(MAXIMUM_BODY_BYTES + 1);
    await expect(response).rejects.toThrow('exceeds the limit');
  });

  test('rejects a request that gets no response', async () => {
    const { response } = startRequest();
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expect(response).rejects.toThrow('timed out');
  });
});
