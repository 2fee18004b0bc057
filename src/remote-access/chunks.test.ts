import * as fc from 'fast-check';
import {
  CHUNK_TIMEOUT_MS,
  createChunkAssembler,
  MAXIMUM_BUFFERED_BYTES,
  MAXIMUM_CHUNK_COUNT,
  MAXIMUM_INCOMPLETE_MESSAGE_COUNT,
} from './chunks';

beforeEach(() => void jest.useFakeTimers());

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
