import { SAMPLE_RATE } from '../../platform/audio';
import { ProtocolError } from '../errors';
import { getEndTimestampUs, type AudioChunk, type StreamFormat } from './stream-format';

const BATCH_FRAME_COUNT = SAMPLE_RATE / 2;
/** With 20 preceding packets, Opus output is within -90 dBFS of a continuous decode. */
const PRECEDING_CHUNK_COUNT = 20;
/** Counted for each chunk, so that the limit also bounds the number of tiny chunks. */
const CHUNK_OVERHEAD_BYTE_COUNT = 32;
/** Timestamps are rounded, so audio that starts this close to the previous end continues it. */
export const CONTINUITY_TOLERANCE_US = 1000;

/** Consecutive chunks of one format, decoded together. */
export interface Batch {
  format: StreamFormat;
  timestampUs: number;
  frameCount: number;
  chunks: AudioChunk[];
  /** The chunks that lead up to the batch without a gap. Kept for Opus only. */
  precedingChunks: AudioChunk[];
  /** False while later chunks could still extend the batch. */
  isComplete: boolean;
}

function isContinuation(previous: AudioChunk | undefined, chunk: AudioChunk): boolean {
  return (
    previous?.format === chunk.format &&
    Math.abs(chunk.timestampUs - getEndTimestampUs(previous)) <= CONTINUITY_TOLERANCE_US
  );
}

function measureChunk(chunk: AudioChunk): number {
  return chunk.data.length + CHUNK_OVERHEAD_BYTE_COUNT;
}

/** Holds encoded audio until shortly before it plays. */
export function createChunkBuffer(maximumByteCount: number) {
  let chunks: AudioChunk[] = [];
  let precedingChunks: AudioChunk[] = [];
  let byteCount = 0;

  function removeFirstChunk() {
    const chunk = chunks.shift();
    if (!chunk) return;
    byteCount -= measureChunk(chunk);
    if (chunk.format.codec !== 'opus') return;
    if (!isContinuation(precedingChunks.at(-1), chunk)) precedingChunks = [];
    precedingChunks = [...precedingChunks, chunk].slice(-PRECEDING_CHUNK_COUNT);
  }

  return {
    /** Throws `ProtocolError` when the buffer is full. */
    addChunk: (chunk: AudioChunk) => {
      if (byteCount + measureChunk(chunk) > maximumByteCount) {
        throw new ProtocolError(`The server sent more than ${maximumByteCount} bytes ahead.`);
      }
      byteCount += measureChunk(chunk);
      chunks.push(chunk);
    },

    /** Returns the next batch without removing it. */
    peekBatch(): Batch | null {
      const firstChunk = chunks[0];
      if (!firstChunk) return null;
      const batchChunks: AudioChunk[] = [];
      let frameCount = 0;
      for (const chunk of chunks) {
        if (chunk !== firstChunk && !isContinuation(batchChunks.at(-1), chunk)) break;
        batchChunks.push(chunk);
        frameCount += chunk.frameCount;
        if (frameCount >= BATCH_FRAME_COUNT) break;
      }
      return {
        format: firstChunk.format,
        timestampUs: firstChunk.timestampUs,
        frameCount,
        chunks: batchChunks,
        precedingChunks: isContinuation(precedingChunks.at(-1), firstChunk) ? precedingChunks : [],
        isComplete: frameCount >= BATCH_FRAME_COUNT || batchChunks.length < chunks.length,
      };
    },

    removeLeadingChunks(shouldRemove: (chunk: AudioChunk) => boolean) {
      while (chunks[0] && shouldRemove(chunks[0])) removeFirstChunk();
    },

    removeChunksFrom(timestampUs: number) {
      const isKept = (chunk: AudioChunk) => chunk.timestampUs < timestampUs;
      chunks = chunks.filter(isKept);
      precedingChunks = precedingChunks.filter(isKept);
      byteCount = chunks.reduce((sum, chunk) => sum + measureChunk(chunk), 0);
    },
  };
}
