import type { AudioOutput } from '../../platform/audio';
import { FRAMES_PER_MICROSECOND } from './stream-format';

/** Long enough to catch a reading just after a render callback, short enough to follow drift. */
const WINDOW_DURATION_US = 3_000_000;
/** No device renders blocks this long, so a reading this far behind means that it stopped. */
const STALL_THRESHOLD_FRAMES = 250_000 * FRAMES_PER_MICROSECOND;

/**
 * Relates local time to an output's frame clock. That clock advances a block at a time, so each
 * reading is behind by up to a block, and the most advanced recent reading is the most accurate.
 */
export function createOutputClock(output: AudioOutput, getLocalTimeUs: () => number) {
  let readings: { localTimeUs: number; offsetFrames: number }[] = [];
  let bestOffsetFrames = -Infinity;

  return {
    /** False until the output has rendered its first block. */
    isRunning: () => readings.length > 0,

    takeReading() {
      const frame = output.getCurrentFrame();
      const localTimeUs = getLocalTimeUs();
      if (frame === 0) return;
      const offsetFrames = frame - localTimeUs * FRAMES_PER_MICROSECOND;
      if (bestOffsetFrames - offsetFrames > STALL_THRESHOLD_FRAMES) readings = [];
      readings = readings.filter((old) => localTimeUs - old.localTimeUs < WINDOW_DURATION_US);
      readings.push({ localTimeUs, offsetFrames });
      bestOffsetFrames = Math.max(...readings.map((reading) => reading.offsetFrames));
    },

    /** The frame that the output renders at `localTimeUs`. */
    convertToFrame: (localTimeUs: number) =>
      Math.round(localTimeUs * FRAMES_PER_MICROSECOND + bestOffsetFrames),
  };
}
