import type { NetworkMonitor } from '../../platform/network-monitor';
import type { Codec } from '../../sendspin/player-state';

/** About 30 s of Opus, and 15 s of FLAC. The server refills it after every seek and skip. */
const OPUS_BUFFER_CAPACITY_BYTES = 480_000;
export const LOSSLESS_BUFFER_CAPACITY_BYTES = 2_000_000;
/** One failure can be a damaged chunk. A second one blames the decoder. */
const MAXIMUM_FAILURE_COUNT = 2;

/** Chooses each connection's codecs: FLAC on Wi-Fi, Opus on mobile data, and PCM last. */
export function createCodecSelector(networkMonitor: NetworkMonitor) {
  const failureCounts: Record<Codec, number> = { flac: 0, opus: 0, pcm: 0 };

  return {
    recordFailure: (codec: Codec) => void (failureCounts[codec] += 1),
    createOffer() {
      const isMobileData = networkMonitor.getConnectionType() === 'cellular';
      const compressedCodecs: Codec[] = isMobileData ? ['opus', 'flac'] : ['flac', 'opus'];
      const codecs: Codec[] = [
        ...compressedCodecs.filter((codec) => failureCounts[codec] < MAXIMUM_FAILURE_COUNT),
        'pcm',
      ];
      const isOpus = codecs[0] === 'opus';
      return {
        codecs,
        bufferCapacityBytes: isOpus ? OPUS_BUFFER_CAPACITY_BYTES : LOSSLESS_BUFFER_CAPACITY_BYTES,
      };
    },
  };
}
