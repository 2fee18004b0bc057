import * as v from 'valibot';
import { decodeBase64, decodeUtf8, encodeBase64 } from './binary-string';

export const MAXIMUM_CHUNK_COUNT = 1024;
/** For all incomplete messages together. */
export const MAXIMUM_BUFFERED_BYTES = 32 * 1024 * 1024;
export const MAXIMUM_INCOMPLETE_MESSAGE_COUNT = 8;
/** From one chunk of a message to its next. */
export const CHUNK_TIMEOUT_MS = 30_000;
/** In base64 and with its envelope, a chunk stays under the 64 KiB that every peer accepts. */
const OUTGOING_CHUNK_BYTES = 45 * 1024;

/** The gateway writes `type` first, so an ordinary message is not parsed twice. */
const CHUNK_PATTERN = /^\{\s*"type":\s*"__chunk__"/;

const chunkSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.number(),
    seq: v.number(),
    count: v.pipe(v.number(), v.integer(), v.minValue(1)),
    b64: v.string(),
  }),
);

interface IncompleteMessage {
  chunkCount: number;
  /** Binary strings. */
  payloads: string[];
  timer?: ReturnType<typeof setTimeout>;
}

export function splitIntoChunks(bytes: Uint8Array, id: number): string[] {
  const count = Math.ceil(bytes.length / OUTGOING_CHUNK_BYTES);
  return Array.from({ length: count }, (_value, seq) => {
    const payload = bytes.subarray(seq * OUTGOING_CHUNK_BYTES, (seq + 1) * OUTGOING_CHUNK_BYTES);
    return JSON.stringify({ type: '__chunk__', id, seq, count, b64: encodeBase64(payload) });
  });
}

/** Passes each whole message to `onMessage`. A sequence that breaks a limit goes to `onError`. */
export function createChunkAssembler(
  onMessage: (text: string) => void,
  onError: (error: Error) => void,
) {
  const messages = new Map<number, IncompleteMessage>();
  let bufferedByteCount = 0;

  function startMessage(id: number, chunkCount: number): IncompleteMessage {
    if (chunkCount > MAXIMUM_CHUNK_COUNT) {
      throw new Error(`Chunk count ${chunkCount} exceeds the limit of ${MAXIMUM_CHUNK_COUNT}.`);
    }
    if (messages.size >= MAXIMUM_INCOMPLETE_MESSAGE_COUNT) {
      throw new Error(`More than ${MAXIMUM_INCOMPLETE_MESSAGE_COUNT} messages are incomplete.`);
    }
    const message = { chunkCount, payloads: [] };
    messages.set(id, message);
    return message;
  }

  /** Returns the message that `frame` completes, or null. */
  function addChunk(frame: string): string | null {
    const { id, seq, count, b64 } = v.parse(chunkSchema, frame);
    const message = messages.get(id) ?? startMessage(id, count);
    if (seq !== message.payloads.length || count !== message.chunkCount) {
      throw new Error(`Chunk ${seq} of ${count} in message ${id} is out of sequence.`);
    }
    const payload = decodeBase64(b64);
    bufferedByteCount += payload.length;
    if (bufferedByteCount > MAXIMUM_BUFFERED_BYTES) {
      throw new Error(`Chunks exceed the limit of ${MAXIMUM_BUFFERED_BYTES} bytes.`);
    }
    message.payloads.push(payload);
    clearTimeout(message.timer);

    if (message.payloads.length < count) {
      const reason = `Message ${id} received no chunk for ${CHUNK_TIMEOUT_MS} ms.`;
      message.timer = setTimeout(() => reportFailure(new Error(reason)), CHUNK_TIMEOUT_MS);
      return null;
    }
    const binary = message.payloads.join('');
    messages.delete(id);
    bufferedByteCount -= binary.length;
    return decodeUtf8(binary);
  }

  function dispose() {
    for (const { timer } of messages.values()) clearTimeout(timer);
    messages.clear();
    bufferedByteCount = 0;
  }

  function reportFailure(error: Error) {
    dispose();
    onError(error);
  }

  function receiveFrame(frame: string) {
    let text: string | null = frame;
    try {
      if (CHUNK_PATTERN.test(frame)) text = addChunk(frame);
    } catch (error) {
      reportFailure(error as Error);
      return;
    }
    if (text !== null) onMessage(text);
  }

  return { receiveFrame, dispose };
}
