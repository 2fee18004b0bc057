import { base64 } from '@scure/base';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../../platform/audio';
import { ProtocolError } from '../errors';
import type { Payload } from '../messages';
import type { Codec } from '../player-state';

export const BIT_DEPTH = 16;
export const PCM_BYTES_PER_FRAME = (CHANNEL_COUNT * BIT_DEPTH) / 8;
export const FRAMES_PER_MICROSECOND = SAMPLE_RATE / 1e6;

const FLAC_HEADER_BYTE_COUNT = 42;
const FLAC_MAXIMUM_BLOCK_SIZE_OFFSET = 10;
const OPUS_MAXIMUM_PACKET_BYTE_COUNT = 61_440;
/** By the configuration number in an Opus packet's first byte (RFC 6716, section 3.1). */
const OPUS_FRAME_DURATIONS_MS = [
  [10, 20, 40, 60, 10, 20, 40, 60, 10, 20, 40, 60],
  [10, 20, 10, 20],
  [2.5, 5, 10, 20, 2.5, 5, 10, 20, 2.5, 5, 10, 20, 2.5, 5, 10, 20],
].flat();

export interface StreamFormat {
  codec: Codec;
  /** For FLAC, the signature and the STREAMINFO block. Otherwise empty. */
  header: Uint8Array;
}

export interface AudioChunk {
  format: StreamFormat;
  /** The server time at which the first frame must be heard. */
  timestampUs: number;
  /** For FLAC this is the stream's block size; only decoding gives the exact count. */
  frameCount: number;
  data: Uint8Array;
}

/** Throws for a format that `client/hello` did not list. */
export function parseStreamFormat(wire: NonNullable<Payload<'stream/start'>['player']>) {
  const { codec, sample_rate: sampleRate, channels, bit_depth: bitDepth } = wire;
  const hasListedDepth = codec === 'opus' || bitDepth === BIT_DEPTH;
  if (sampleRate !== SAMPLE_RATE || channels !== CHANNEL_COUNT || !hasListedDepth) {
    throw new ProtocolError(`Unsupported ${codec} format: ${sampleRate} Hz, ${channels} channels.`);
  }
  const header = base64.decode(codec === 'flac' ? (wire.codec_header ?? '') : '');
  if (codec === 'flac' && header.length < FLAC_HEADER_BYTE_COUNT) {
    throw new ProtocolError(`A FLAC codec_header of ${header.length} bytes has no STREAMINFO.`);
  }
  return { codec, header } satisfies StreamFormat;
}

function countOpusFrames(packet: Uint8Array): number {
  if (packet.length > OPUS_MAXIMUM_PACKET_BYTE_COUNT) return 0;
  const tableOfContents = packet[0] ?? 0;
  const opusFrameCounts = [1, 2, 2, (packet[1] ?? 0) & 0x3f];
  const durationMs =
    (OPUS_FRAME_DURATIONS_MS[tableOfContents >> 3] ?? 0) *
    (opusFrameCounts[tableOfContents & 0x03] ?? 0);
  return (durationMs * SAMPLE_RATE) / 1000;
}

function countFrames({ codec, header }: StreamFormat, data: Uint8Array): number {
  if (codec === 'pcm') return data.length / PCM_BYTES_PER_FRAME;
  if (codec === 'opus') return countOpusFrames(data);
  return new DataView(header.buffer, header.byteOffset).getUint16(FLAC_MAXIMUM_BLOCK_SIZE_OFFSET);
}

export function createChunk(
  format: StreamFormat,
  timestampUs: number,
  data: Uint8Array,
): AudioChunk {
  const frameCount = countFrames(format, data);
  if (frameCount === 0 || !Number.isInteger(frameCount)) {
    throw new ProtocolError(`A ${format.codec} chunk of ${data.length} bytes is malformed.`);
  }
  return { format, timestampUs, frameCount, data };
}

export function getEndTimestampUs(audio: { timestampUs: number; frameCount: number }): number {
  return audio.timestampUs + audio.frameCount / FRAMES_PER_MICROSECOND;
}
