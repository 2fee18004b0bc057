import * as fc from 'fast-check';
import { deriveRemoteId, pinCertificate } from './certificate-pinning';
import {
  CHUNK_TIMEOUT_MS,
  createChunkAssembler,
  MAXIMUM_BUFFERED_BYTES,
  MAXIMUM_CHUNK_COUNT,
  MAXIMUM_INCOMPLETE_MESSAGE_COUNT,
} from './chunks';
import { createHttpProxy, MAXIMUM_BODY_BYTES, REQUEST_TIMEOUT_MS } from './http-proxy';
import { createImageLoader } from './image-loader';
import { formatRemoteId, isRemoteId, normalizeRemoteId, resemblesRemoteId } from './remote-id';
import { openSignaling } from './signaling';

beforeEach(() => void jest.useFakeTimers());

const formatFingerprint = (bytes) =>
  Buffer.from(bytes)
    .toString('hex')
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');
const fingerprints = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(formatFingerprint);

describe('Remote ID', () => {
  test('is the first half of the fingerprint in base32, with 9 for 2', () => {
    expect(deriveRemoteId(formatFingerprint(Buffer.alloc(32, 0xd6)))).toBe(
      '93LNNVWW93LNNVWW93LNNVWW9Y',
    );
  });

  test('survives any letter case and separator', async () => {
    const separators = fc.constantFrom('', ' ', '-', '–', '\n', '\u00a0', '\u200b');
    await fc.assert(
      fc.property(fingerprints, separators, (fingerprint, separator) => {
        const remoteId = deriveRemoteId(fingerprint);
        const input = formatRemoteId(remoteId).replaceAll('-', separator).toLowerCase();
        expect(normalizeRemoteId(input)).toBe(remoteId);
        expect(isRemoteId(remoteId)).toBe(true);
      }),
    );
  });

  test('takes the digits 0, 1 and 8 for the letters O, I and B', () => {
    expect(normalizeRemoteId('018')).toBe('OIB');
  });

  test('is not mistaken for a host name of the same length', () => {
    expect(resemblesRemoteId('music-assistant-on-the-nas-rama')).toBe(false);
  });
});

describe('certificate pinning', () => {
  const expected = formatFingerprint(Buffer.alloc(32, 1));
  const other = formatFingerprint(Buffer.alloc(32, 2));
  const remoteId = deriveRemoteId(expected);
  const expectedLine = `a=fingerprint:sha-256 ${expected}`;

  test.each([
    ['no fingerprint', 'v=0'],
    ['another fingerprint', `a=fingerprint:sha-256 ${other}`],
    ['a second fingerprint', `${expectedLine}\nm=application\na=fingerprint:SHA-256 ${other}`],
    ['only another algorithm', `a=fingerprint:sha-512 ${expected}`],
    ['a truncated fingerprint', expectedLine.slice(0, -3)],
  ])('refuses an answer with %s', (_name, sdp) => {
    expect(() => pinCertificate(sdp, remoteId)).toThrow('certificateMismatch');
  });

  test('leaves no fingerprint but the expected one', async () => {
    const lines = fc.tuple(
      fc.constantFrom('\r\n', '\n', '\r', '\n '),
      fc.constantFrom('a=fingerprint:', 'A=Fingerprint:'),
      fc.constantFrom('sha-1 ', 'sha-512 ', 'md5 ', 'sha-256  ', ' sha-256 '),
      fingerprints,
    );
    await fc.assert(
      fc.property(fc.array(lines), (extraLines) => {
        const sdp = `v=0\r\n${expectedLine}${extraLines.flat().join('')}`;
        expect(pinCertificate(sdp, remoteId)).toBe(`v=0\r\n${expectedLine}`);
      }),
    );
  });
});

describe('chunks', () => {
  function createReceiver() {
    const onMessage = jest.fn();
    const onError = jest.fn();
    const { receiveFrame } = createChunkAssembler(onMessage, onError);
    const receiveChunk = (id, seq, count, payload = Buffer.from('a')) =>
      receiveFrame(
        JSON.stringify({ type: '__chunk__', id, seq, count, b64: payload.toString('base64') }),
      );
    return { receiveChunk, onMessage, getError: () => onError.mock.calls[0]?.[0].message };
  }

  test('join to the original text wherever the bytes were split', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), fc.nat(4), (text, extraSize) => {
        const { receiveChunk, onMessage } = createReceiver();
        const bytes = Buffer.from(text);
        const size = extraSize + 1;
        const count = Math.ceil(bytes.length / size);
        for (let seq = 0; seq < count; seq += 1)
          receiveChunk(1, seq, count, bytes.subarray(seq * size, (seq + 1) * size));
        expect(onMessage.mock.calls).toEqual([[text]]);
      }),
    );
  });

  test('of two messages may interleave', () => {
    const { receiveChunk, onMessage } = createReceiver();
    for (const seq of [0, 1])
      for (const id of [1, 2]) receiveChunk(id, seq, 2, Buffer.from(`${id}`));
    expect(onMessage.mock.calls).toEqual([['11'], ['22']]);
  });

  test('are refused when one repeats', () => {
    const { receiveChunk, getError } = createReceiver();
    receiveChunk(1, 0, 3);
    receiveChunk(1, 0, 3);
    expect(getError()).toMatch('out of sequence');
  });

  test('are refused above the count limit', () => {
    const { receiveChunk, getError } = createReceiver();
    receiveChunk(1, 0, MAXIMUM_CHUNK_COUNT + 1);
    expect(getError()).toMatch('limit of 1024');
  });

  test('are refused above the byte limit', () => {
    const { receiveChunk, getError } = createReceiver();
    const payload = Buffer.alloc(MAXIMUM_BUFFERED_BYTES / 32);
    for (let seq = 0; seq <= 32; seq += 1) receiveChunk(1, seq, 100, payload);
    expect(getError()).toMatch('limit of 33554432 bytes');
  });

  test('are refused when too many messages are incomplete', () => {
    const { receiveChunk, getError } = createReceiver();
    for (let id = 0; id <= MAXIMUM_INCOMPLETE_MESSAGE_COUNT; id += 1) receiveChunk(id, 0, 2);
    expect(getError()).toMatch('More than 8');
  });

  test('of a complete message leave no timeout behind', () => {
    const { receiveChunk, getError } = createReceiver();
    receiveChunk(1, 0, 2);
    receiveChunk(1, 1, 2);
    jest.advanceTimersByTime(CHUNK_TIMEOUT_MS);
    expect(getError()).toBeUndefined();
  });
});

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

describe('signaling', () => {
  function receiveMessage(text: string) {
    const onFailure = jest.fn();
    const openSocket = jest.fn().mockReturnValue({ send: jest.fn(), close: jest.fn() });
    openSignaling({ openSocket, signalingUrl: '' }, 'ID', { onFailure } as never);
    openSocket.mock.calls[0][1].onMessage(text);
    return onFailure;
  }

  test.each([
    ['Server not found.', 'unknownId'],
    ['Server disconnected', 'serverOffline'],
    ['Too many failed attempts.', 'rateLimited'],
    ['Session not found', 'serviceUnreachable'],
  ])('reads the error "%s" as %s', (error, expectedFailure) => {
    const onFailure = receiveMessage(JSON.stringify({ type: 'error', error }));
    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  test('ignores an unknown message', async () => {
    await fc.assert(
      fc.property(fc.oneof(fc.json(), fc.string()), (text) => {
        expect(receiveMessage(text)).not.toHaveBeenCalled();
      }),
    );
  });
});
