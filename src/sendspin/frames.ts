import { concatBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import { ProtocolError } from './errors';

/** The first byte of a binary frame. */
export const FrameType = {
  json: 0,
  fragment: 1,
  legacyFragment: 2,
  legacyLastFragment: 3,
  audio: 4,
} as const;

/** For a reassembled or unencrypted message. A player's largest is about 20 kB. */
export const MAXIMUM_MESSAGE_BYTE_COUNT = 1024 * 1024;

const FIRST_FRAGMENT_FLAG = 0x02;
const LAST_FRAGMENT_FLAG = 0x01;

interface Fragment {
  isFirst: boolean;
  isLast: boolean;
  /** The first fragment's data starts with the type of the whole frame. */
  data: Uint8Array;
}

export function checkMessageSize(byteCount: number, maximumByteCount: number) {
  if (byteCount > maximumByteCount) {
    throw new ProtocolError(`A message of ${byteCount} bytes exceeds ${maximumByteCount} bytes.`);
  }
}

export function encodeJsonFrame(message: object): Uint8Array {
  return concatBytes(Uint8Array.of(FrameType.json), utf8.decode(JSON.stringify(message)));
}

export function decodeJsonFrame(frame: Uint8Array): string {
  return utf8.encode(frame.subarray(1));
}

export function decodeAudioFrame(frame: Uint8Array, headerByteCount: number) {
  if (frame.length <= headerByteCount) {
    throw new ProtocolError(`An audio frame of ${frame.length} bytes has no payload.`);
  }
  const header = new DataView(frame.buffer, frame.byteOffset, headerByteCount);
  return {
    timestampUs: header.getInt32(1) * 2 ** 32 + header.getUint32(5),
    data: frame.subarray(headerByteCount),
  };
}

export function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

function parseFlaggedFragment(frame: Uint8Array): Fragment | null {
  if (frame[0] !== FrameType.fragment) return null;
  const flags = frame[1];
  if (flags === undefined || flags > (FIRST_FRAGMENT_FLAG | LAST_FRAGMENT_FLAG)) {
    throw new ProtocolError('A fragment has missing or reserved flags.');
  }
  return {
    isFirst: (flags & FIRST_FRAGMENT_FLAG) !== 0,
    isLast: (flags & LAST_FRAGMENT_FLAG) !== 0,
    data: frame.subarray(2),
  };
}

function parseLegacyFragment(frame: Uint8Array, isAssembling: boolean): Fragment | null {
  const isLast = frame[0] === FrameType.legacyLastFragment;
  if (!isLast && frame[0] !== FrameType.legacyFragment) return null;
  return { isFirst: !isAssembling && !isLast, isLast, data: frame.subarray(1) };
}

/** Returns a function that takes each frame and returns a whole one, or null while it needs more. */
export function createFrameAssembler(hasFragmentFlags: boolean) {
  let parts: Uint8Array[] = [];
  let byteCount = 0;

  return (frame: Uint8Array): Uint8Array | null => {
    const isAssembling = parts.length > 0;
    const fragment = hasFragmentFlags
      ? parseFlaggedFragment(frame)
      : parseLegacyFragment(frame, isAssembling);
    if (!fragment && !isAssembling) return frame;
    if (!fragment || fragment.isFirst === isAssembling) {
      throw new ProtocolError('A frame is out of sequence in a fragmented message.');
    }

    byteCount += frame.length;
    checkMessageSize(byteCount, MAXIMUM_MESSAGE_BYTE_COUNT);
    parts.push(fragment.data);
    if (!fragment.isLast) return null;
    const wholeFrame = concatBytes(...parts);
    parts = [];
    byteCount = 0;
    return wholeFrame;
  };
}
