import { concatBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import {
  CHANNEL_COUNT,
  SAMPLE_RATE,
  type AudioChannels,
  type AudioOutput,
} from '../../platform/audio';
import type { Batch } from './chunk-buffer';
import { createOggOpusPages } from './ogg-opus';
import { BIT_DEPTH, PCM_BYTES_PER_FRAME } from './stream-format';

const WAV_HEADER_BYTE_COUNT = 44;

function createWavHeader(frameCount: number): Uint8Array {
  const dataByteCount = frameCount * PCM_BYTES_PER_FRAME;
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  header.set(utf8.decode('RIFF'));
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  header.set(utf8.decode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // The length of the format chunk.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * PCM_BYTES_PER_FRAME, true);
  view.setUint16(32, PCM_BYTES_PER_FRAME, true);
  view.setUint16(34, BIT_DEPTH, true);
  header.set(utf8.decode('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

function createFileParts({ format, chunks, precedingChunks, frameCount }: Batch): Uint8Array[] {
  if (format.codec === 'opus') return createOggOpusPages([...precedingChunks, ...chunks]);
  const header = format.codec === 'flac' ? format.header : createWavHeader(frameCount);
  return [header, ...chunks.map((chunk) => chunk.data)];
}

/**
 * Web Audio decodes only whole files, so each batch becomes one. An Opus decoder has state: its
 * file starts with the preceding packets, whose output is discarded.
 */
export async function decodeBatch(output: AudioOutput, batch: Batch): Promise<AudioChannels> {
  const channels = await output.decodeFile(concatBytes(...createFileParts(batch)).buffer);
  return batch.format.codec === 'opus'
    ? channels.map((samples) => samples.subarray(-batch.frameCount))
    : channels;
}
