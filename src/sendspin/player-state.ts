export const MAXIMUM_NAME_BYTE_COUNT = 64;
export const MAXIMUM_DELAY_MS = 5000;

export type Codec = 'flac' | 'opus' | 'pcm';

/** What the server can read and change. */
export interface PlayerState {
  /** From 0 to 100. */
  volume: number;
  isMuted: boolean;
  /** The latency after the audio output. Audio is played earlier by this much. */
  delayMs: number;
}

/** The protocol's loudness curve. */
export function getGain({ volume, isMuted }: PlayerState): number {
  return isMuted ? 0 : (volume / 100) ** 1.5;
}
