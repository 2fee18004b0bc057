import { utf8 } from '@scure/base';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../../platform/audio';
import type { AudioChunk } from './stream-format';

const PAGE_HEADER_BYTE_COUNT = 27;
const SEGMENT_BYTE_COUNT = 255;
const FIRST_PAGE_FLAG = 0x02;
const LAST_PAGE_FLAG = 0x04;
const CAPTURE_PATTERN = utf8.decode('OggS');

const CHECKSUM_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte << 24;
  for (let bit = 0; bit < 8; bit += 1) {
    remainder = remainder < 0 ? (remainder << 1) ^ 0x04c11db7 : remainder << 1;
  }
  return remainder;
});

function computeChecksum(page: Uint8Array): number {
  let checksum = 0;
  for (let index = 0; index < page.length; index += 1) {
    checksum = (checksum << 8) ^ (CHECKSUM_TABLE[(checksum >>> 24) ^ (page[index] ?? 0)] ?? 0);
  }
  return checksum;
}

/** A page (RFC 3533) that holds exactly one packet. */
function createPage(packet: Uint8Array, pageIndex: number, endFrame: number, flags = 0) {
  const segmentCount = Math.floor(packet.length / SEGMENT_BYTE_COUNT) + 1;
  const packetOffset = PAGE_HEADER_BYTE_COUNT + segmentCount;
  const page = new Uint8Array(packetOffset + packet.length);
  const view = new DataView(page.buffer);
  page.set(CAPTURE_PATTERN);
  view.setUint8(5, flags);
  view.setUint32(6, endFrame, true);
  view.setUint32(18, pageIndex, true);
  view.setUint8(26, segmentCount);
  page.fill(SEGMENT_BYTE_COUNT, PAGE_HEADER_BYTE_COUNT, packetOffset - 1);
  view.setUint8(packetOffset - 1, packet.length % SEGMENT_BYTE_COUNT);
  page.set(packet, packetOffset);
  view.setInt32(22, computeChecksum(page), true);
  return page;
}

/** The two header pages of RFC 7845. The pre-skip is 0: the server's timestamps account for it. */
function createHeaderPages(): Uint8Array[] {
  const identification = new Uint8Array(19);
  identification.set([...utf8.decode('OpusHead'), 1, CHANNEL_COUNT]);
  new DataView(identification.buffer).setUint32(12, SAMPLE_RATE, true);
  const comments = new Uint8Array(16);
  comments.set(utf8.decode('OpusTags'));
  return [createPage(identification, 0, 0, FIRST_PAGE_FLAG), createPage(comments, 1, 0)];
}

const HEADER_PAGES = createHeaderPages();

export function createOggOpusPages(chunks: AudioChunk[]): Uint8Array[] {
  let endFrame = 0;
  const audioPages = chunks.map((chunk, index) => {
    endFrame += chunk.frameCount;
    const flags = index === chunks.length - 1 ? LAST_PAGE_FLAG : 0;
    return createPage(chunk.data, HEADER_PAGES.length + index, endFrame, flags);
  });
  return [...HEADER_PAGES, ...audioPages];
}
