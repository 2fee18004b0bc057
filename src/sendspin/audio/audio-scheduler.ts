import type { AudioOutput } from '../../platform/audio';
import type { Codec } from '../player-state';
import { createChunkBuffer, type Batch } from './chunk-buffer';
import { decodeBatch } from './decode-batch';
import { createOutputTimeline, type OutputTimeline } from './output-timeline';
import { getEndTimestampUs } from './stream-format';

/** Not a multiple of any common block duration, so that clock readings cover the whole block. */
const UPDATE_INTERVAL_MS = 47;
/** In a group, until the output's clock has settled. React Native runs timers once a display frame. */
const SETTLING_UPDATE_INTERVAL_MS = 15;

/** Audio is handed to the output this early, so a busy JavaScript thread causes no dropout. */
const SCHEDULE_AHEAD_US = 2_000_000;
/** A batch that is due this soon is decoded without waiting for more chunks. */
const INCOMPLETE_BATCH_LEAD_US = 600_000;
const GROUPED_TOLERANCE_US = 100;
/** Alone, nobody can hear an offset, so the samples stay untouched until it threatens the buffer. */
const UNGROUPED_TOLERANCE_US = 250_000;

export interface SchedulerOptions {
  /** The largest capacity that the server is told. */
  bufferCapacityBytes: number;
  getLocalTimeUs: () => number;
  /** The local time at which audio with this server timestamp must leave the output. */
  getDueTimeUs: (timestampUs: number) => number;
  isGrouped: () => boolean;
  onDecodeFailure: (codec: Codec) => void;
}

/** Buffers audio and plays it on time. Call `update` at the interval from `getUpdateIntervalMs`. */
export function createAudioScheduler(options: SchedulerOptions) {
  const { getLocalTimeUs, getDueTimeUs } = options;
  // The server counts audio as played at its timestamp, which late playback has not yet reached.
  const buffer = createChunkBuffer(2 * options.bufferCapacityBytes);
  let timeline: OutputTimeline | null = null;
  let isDecoding = false;
  /** Changes when a decode that is in progress becomes obsolete. */
  let generation = 0;

  const getToleranceUs = () =>
    options.isGrouped() ? GROUPED_TOLERANCE_US : UNGROUPED_TOLERANCE_US;

  function findDueBatch(latencyUs: number): Batch | null {
    const batch = buffer.peekBatch();
    if (!batch) return null;
    const leadUs = getDueTimeUs(batch.timestampUs) - latencyUs - getLocalTimeUs();
    return leadUs < (batch.isComplete ? SCHEDULE_AHEAD_US : INCOMPLETE_BATCH_LEAD_US)
      ? batch
      : null;
  }

  async function scheduleBatch(target: OutputTimeline, batch: Batch) {
    const initialGeneration = generation;
    const channels = await decodeBatch(target.output, batch).catch(() => null);
    if (generation !== initialGeneration) return;
    buffer.removeLeadingChunks((chunk) => batch.chunks.includes(chunk));
    if (!channels) {
      options.onDecodeFailure(batch.format.codec);
      return;
    }
    const { timestampUs } = batch;
    const dueTimeUs = getDueTimeUs(timestampUs);
    target.appendBatch(channels, { timestampUs, dueTimeUs, toleranceUs: getToleranceUs() });
  }

  async function update() {
    timeline?.advance();
    if (isDecoding) return;
    const cutoffTimeUs = getLocalTimeUs() - getToleranceUs();
    buffer.removeLeadingChunks((chunk) => getDueTimeUs(getEndTimestampUs(chunk)) < cutoffTimeUs);

    isDecoding = true;
    try {
      while (timeline?.isRunning()) {
        const batch = findDueBatch(timeline.output.getLatencySeconds() * 1e6);
        if (!batch) break;
        await scheduleBatch(timeline, batch);
      }
    } finally {
      isDecoding = false;
    }
  }

  return {
    update,
    addChunk: buffer.addChunk,

    getUpdateIntervalMs: () =>
      timeline && !timeline.isClockSettled() && options.isGrouped()
        ? SETTLING_UPDATE_INTERVAL_MS
        : UPDATE_INTERVAL_MS,

    clearAudio: (fromTimestampUs = -Infinity) => {
      generation += 1;
      buffer.removeChunksFrom(fromTimestampUs);
      timeline?.removeAudioFrom(fromTimestampUs);
    },

    /** Without an output, audio is discarded as it falls due, so a later output joins in sync. */
    setOutput(output: AudioOutput | null) {
      if (output === (timeline?.output ?? null)) return;
      generation += 1;
      timeline?.removeAudioFrom(-Infinity);
      timeline = output && createOutputTimeline(output, getLocalTimeUs);
    },
  };
}
