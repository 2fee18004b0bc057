import { adaptAudioContext } from '../../../src/platform/adapt-audio-context';
import { SAMPLE_RATE } from '../../../src/platform/audio';
import { createAudioScheduler } from '../../../src/sendspin/audio/audio-scheduler';
import { createOggOpusPages } from '../../../src/sendspin/audio/ogg-opus';
import { createChunk } from '../../../src/sendspin/audio/stream-format';
import type { Codec } from '../../../src/sendspin/player-state';

// This module runs in Chromium. Bytes cross the page boundary as base64.

const UPDATE_INTERVAL_FRAMES = 16 * 128;

export interface RecordedStream {
  codec: Codec;
  header: string;
  chunks: { timestampUs: number; data: string }[];
}

const decodeBase64 = (text: string) => Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0));

function encodeChannels(buffer: AudioBuffer): string[] {
  return [0, 1].map((channel) => {
    const bytes = new Uint8Array(buffer.getChannelData(channel).buffer);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  });
}

function createChunks({ codec, header, chunks }: RecordedStream) {
  const format = { codec, header: decodeBase64(header) };
  return chunks.map(({ timestampUs, data }) =>
    createChunk(format, timestampUs, decodeBase64(data)),
  );
}

/** Plays `stream` through the app's scheduler and adapter. Timestamp 0 is the context's frame 0. */
async function renderStream(stream: RecordedStream, frameCount: number) {
  const context = new OfflineAudioContext(2, frameCount, SAMPLE_RATE);
  const failedCodecs: Codec[] = [];
  const scheduler = createAudioScheduler({
    bufferCapacityBytes: 2_000_000,
    getLocalTimeUs: () => context.currentTime * 1e6,
    getDueTimeUs: (timestampUs) => timestampUs,
    isGrouped: () => true,
    onDecodeFailure: (codec) => failedCodecs.push(codec),
  });
  scheduler.setOutput(
    adaptAudioContext(context, 1, { getLatencySeconds: () => 0, close: () => Promise.resolve() }),
  );
  createChunks(stream).forEach(scheduler.addChunk);

  for (let frame = 128; frame < frameCount; frame += UPDATE_INTERVAL_FRAMES) {
    void context
      .suspend(frame / SAMPLE_RATE)
      .then(scheduler.update)
      .then(() => context.resume());
  }
  const buffer = await context.startRendering();
  if (failedCodecs.length > 0) throw new Error(`${failedCodecs.length} batches did not decode.`);
  return encodeChannels(buffer);
}

/** Decodes an Opus stream as one file, so with no batch boundary. */
async function decodeContinuously(stream: RecordedStream) {
  const file = await new Blob(createOggOpusPages(createChunks(stream))).arrayBuffer();
  return encodeChannels(await new OfflineAudioContext(2, 1, SAMPLE_RATE).decodeAudioData(file));
}

Object.assign(globalThis, { renderStream, decodeContinuously });
