import type { AudioOutput } from '../../platform/audio';
import { FRAMES_PER_MICROSECOND } from './stream-format';

const HISTORY_DURATION_US = 30_000_000;
/** A shorter history estimates the drift well only from frequent readings. */
const SETTLING_DURATION_US = 20_000_000;
/** Long enough to contain a reading that was taken just after a render callback. */
const RECENT_DURATION_US = 3_000_000;
const MINIMUM_DRIFT_INTERVAL_US = 5_000_000;
const MAXIMUM_DRIFT = 150e-6;
/** A difference this large between recent and older readings means that the output had a glitch. */
const STEP_THRESHOLD_US = 3000;
/** No device renders blocks this long, so one reading this far behind means that it had stopped. */
const STALL_THRESHOLD_US = 250_000;

interface Reading {
  localTimeUs: number;
  /** The output's time minus the local time. */
  offsetUs: number;
}

function projectOffset(reading: Reading, drift: number, localTimeUs: number): number {
  return reading.offsetUs + drift * (localTimeUs - reading.localTimeUs);
}

/** `readings` must not be empty. */
function findMostAdvanced(readings: Reading[], drift: number): Reading {
  return readings.reduce((best, reading) =>
    reading.offsetUs > projectOffset(best, drift, reading.localTimeUs) ? reading : best,
  );
}

/**
 * Relates local time to an output's frame clock. That clock advances a block at a time, so each
 * reading is behind by up to a block, and the most advanced readings are the accurate ones.
 */
export function createOutputClock(output: AudioOutput, getLocalTimeUs: () => number) {
  let readings: Reading[] = [];
  let drift = 0;

  const getHistoryDurationUs = () =>
    (readings.at(-1)?.localTimeUs ?? 0) - (readings[0]?.localTimeUs ?? 0);

  function discardOutdatedReadings(nowUs: number) {
    const recent = readings.filter(({ localTimeUs }) => nowUs - localTimeUs < RECENT_DURATION_US);
    if (recent.length === readings.length) return;
    const older = findMostAdvanced(readings.slice(0, -recent.length), drift);
    const { localTimeUs, offsetUs } = findMostAdvanced(recent, drift);
    const stepUs = offsetUs - projectOffset(older, drift, localTimeUs);
    if (Math.abs(stepUs) > STEP_THRESHOLD_US) readings = recent;
  }

  function updateDrift() {
    const sampleCount = Math.ceil(readings.length / 3);
    const first = findMostAdvanced(readings.slice(0, sampleCount), drift);
    const last = findMostAdvanced(readings.slice(-sampleCount), drift);
    const intervalUs = last.localTimeUs - first.localTimeUs;
    if (intervalUs < MINIMUM_DRIFT_INTERVAL_US) return;
    const slope = (last.offsetUs - first.offsetUs) / intervalUs;
    drift = Math.max(-MAXIMUM_DRIFT, Math.min(MAXIMUM_DRIFT, slope));
  }

  return {
    /** False until the output has rendered its first block. */
    isRunning: () => readings.length > 0,
    isSettled: () => getHistoryDurationUs() >= SETTLING_DURATION_US,

    takeReading() {
      const frame = output.getCurrentFrame();
      const localTimeUs = getLocalTimeUs();
      if (frame === 0) return;
      const offsetUs = frame / FRAMES_PER_MICROSECOND - localTimeUs;
      const previousOffsetUs = readings.at(-1)?.offsetUs ?? offsetUs;
      if (previousOffsetUs - offsetUs > STALL_THRESHOLD_US) readings = [];
      readings.push({ localTimeUs, offsetUs });
      while (getHistoryDurationUs() > HISTORY_DURATION_US) readings.shift();
    },

    /** The frame that the output renders at `localTimeUs`. The clock must be running. */
    convertToFrame(localTimeUs: number): number {
      discardOutdatedReadings(readings.at(-1)?.localTimeUs ?? 0);
      updateDrift();
      const offsetUs = projectOffset(findMostAdvanced(readings, drift), drift, localTimeUs);
      return Math.round((localTimeUs + offsetUs) * FRAMES_PER_MICROSECOND);
    },
  };
}
