import type { AudioChannels, AudioOutput, ScheduledAudio } from '../../platform/audio';
import { CONTINUITY_TOLERANCE_US } from './chunk-buffer';
import { createOutputClock } from './output-clock';
import { applyPlacement, computePlacement } from './placement';
import { FRAMES_PER_MICROSECOND, getEndTimestampUs } from './stream-format';

/** The audio thread can render a block between reading its clock and scheduling. */
const SCHEDULING_MARGIN_FRAMES = 30_000 * FRAMES_PER_MICROSECOND;

interface TimelineEntry {
  audio: ScheduledAudio;
  startFrame: number;
  endFrame: number;
  endTimestampUs: number;
}

export interface BatchTiming {
  timestampUs: number;
  /** The local time at which the first frame must leave the output. */
  dueTimeUs: number;
  toleranceUs: number;
}

/** The audio that is scheduled on one output. */
export function createOutputTimeline(output: AudioOutput, getLocalTimeUs: () => number) {
  const clock = createOutputClock(output, getLocalTimeUs);
  let entries: TimelineEntry[] = [];

  function findFrame(entry: TimelineEntry, timestampUs: number): number {
    const gapUs = timestampUs - entry.endTimestampUs;
    const isContinuous = Math.abs(gapUs) <= CONTINUITY_TOLERANCE_US;
    return entry.endFrame + (isContinuous ? 0 : Math.round(gapUs * FRAMES_PER_MICROSECOND));
  }

  function cancelEntries(shouldCancel: (entry: TimelineEntry) => boolean) {
    entries = entries.filter((entry) => {
      if (!shouldCancel(entry)) return true;
      entry.audio.cancel();
      return false;
    });
  }

  return {
    output,
    isRunning: clock.isRunning,
    isClockSettled: clock.isSettled,

    /** Reads the output's clock and releases the audio that has played. */
    advance() {
      clock.takeReading();
      const currentFrame = output.getCurrentFrame();
      cancelEntries((entry) => entry.endFrame < currentFrame);
    },

    appendBatch(channels: AudioChannels, { timestampUs, dueTimeUs, toleranceUs }: BatchTiming) {
      const frameCount = channels[0]?.length ?? 0;
      const lastEntry = entries.at(-1);
      const placement = computePlacement({
        frameCount,
        targetFrame: clock.convertToFrame(dueTimeUs - output.getLatencySeconds() * 1e6),
        continuationFrame: lastEntry ? findFrame(lastEntry, timestampUs) : null,
        earliestFrame: Math.max(
          output.getCurrentFrame() + SCHEDULING_MARGIN_FRAMES,
          lastEntry?.endFrame ?? 0,
        ),
        toleranceFrames: toleranceUs * FRAMES_PER_MICROSECOND,
      });
      const { startFrame, skippedFrameCount, addedFrameCount } = placement;
      if (skippedFrameCount >= frameCount) return;
      entries.push({
        audio: output.scheduleAudio(applyPlacement(channels, placement), startFrame),
        startFrame,
        endFrame: startFrame + frameCount - skippedFrameCount + addedFrameCount,
        endTimestampUs: getEndTimestampUs({ timestampUs, frameCount }),
      });
    },

    removeAudioFrom(timestampUs: number) {
      cancelEntries((entry) => findFrame(entry, timestampUs) <= entry.startFrame);
      const lastEntry = entries.at(-1);
      if (!lastEntry || lastEntry.endTimestampUs <= timestampUs) return;
      lastEntry.endFrame = findFrame(lastEntry, timestampUs);
      lastEntry.endTimestampUs = timestampUs;
      lastEntry.audio.stopAt(lastEntry.endFrame);
    },
  };
}

export type OutputTimeline = ReturnType<typeof createOutputTimeline>;
