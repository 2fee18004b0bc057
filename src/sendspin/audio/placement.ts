import type { AudioChannels } from '../../platform/audio';
import { FRAMES_PER_MICROSECOND } from './stream-format';

/**
 * An error this far beyond the tolerance is removed by one splice, not by a change of speed. The
 * rest of the protocol's 1 ms is for the tolerance and for the error of the output's clock.
 */
const SPLICE_THRESHOLD_FRAMES = 500 * FRAMES_PER_MICROSECOND;
const CROSSFADE_FRAME_COUNT = 240;
/** An error this far beyond the tolerance is removed by silence or by skipping frames. */
const JUMP_THRESHOLD_FRAMES = 25_000 * FRAMES_PER_MICROSECOND;
/** The protocol allows 0.5%. */
const MAXIMUM_SPEED_DEVIATION = 0.004;

export interface PlacementRequest {
  frameCount: number;
  /** Where the server's timestamp puts the first frame. */
  targetFrame: number;
  /** Where the batch continues the scheduled audio, or null when nothing is scheduled. */
  continuationFrame: number | null;
  /** The first frame that is neither rendered nor taken by scheduled audio. */
  earliestFrame: number;
  /** The error that needs no correction. */
  toleranceFrames: number;
}

export interface Placement {
  startFrame: number;
  /** Leading frames that are too late to play. It can exceed the batch. */
  skippedFrameCount: number;
  /** Frames to repeat, or to drop when negative. */
  addedFrameCount: number;
  /** Whether they are one crossfaded block at the start, or single frames throughout. */
  isSpliced: boolean;
}

function clampMagnitude(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

function shouldSplice(excessFrameCount: number, playedFrameCount: number): boolean {
  const splicedFrameCount = Math.abs(excessFrameCount);
  return (
    splicedFrameCount > SPLICE_THRESHOLD_FRAMES &&
    splicedFrameCount + CROSSFADE_FRAME_COUNT <= playedFrameCount
  );
}

/** Decides where a batch plays: seamlessly after the previous one whenever that is close enough. */
export function computePlacement(request: PlacementRequest): Placement {
  const { targetFrame, continuationFrame, earliestFrame, toleranceFrames } = request;
  const errorFrames = targetFrame - (continuationFrame ?? Infinity);
  const excessFrames = errorFrames - clampMagnitude(errorFrames, toleranceFrames);

  if (continuationFrame !== null && Math.abs(excessFrames) <= JUMP_THRESHOLD_FRAMES) {
    const startFrame = Math.max(continuationFrame, earliestFrame);
    const skippedFrameCount = startFrame - continuationFrame;
    const playedFrameCount = Math.max(0, request.frameCount - skippedFrameCount);
    const excessFrameCount = Math.round(excessFrames);
    const isSpliced = shouldSplice(excessFrameCount, playedFrameCount);
    const limit = Math.floor(playedFrameCount * MAXIMUM_SPEED_DEVIATION);
    const addedFrameCount = isSpliced ? excessFrameCount : clampMagnitude(excessFrameCount, limit);
    return { startFrame, skippedFrameCount, addedFrameCount, isSpliced };
  }

  // Starting late within the tolerance keeps the first notes of a track.
  const startFrame = Math.max(targetFrame, earliestFrame);
  const lateFrameCount = startFrame - targetFrame;
  const skippedFrameCount = lateFrameCount <= toleranceFrames ? 0 : lateFrameCount;
  return { startFrame, skippedFrameCount, addedFrameCount: 0, isSpliced: false };
}

/** Repeats or drops single frames, evenly spaced and away from both ends. */
function stretchSamples(samples: Float32Array, addedFrameCount: number): Float32Array {
  if (addedFrameCount === 0) return samples;
  const stretched = new Float32Array(samples.length + addedFrameCount);
  const editCount = Math.abs(addedFrameCount);
  let readIndex = 0;
  let writeIndex = 0;
  for (let editIndex = 0; editIndex < editCount; editIndex += 1) {
    const endIndex = Math.round(((editIndex + 0.5) * samples.length) / editCount);
    stretched.set(samples.subarray(readIndex, endIndex), writeIndex);
    writeIndex += endIndex - readIndex;
    readIndex = endIndex - Math.sign(addedFrameCount);
  }
  stretched.set(samples.subarray(readIndex), writeIndex);
  return stretched;
}

/** Shifts `samples` by `addedFrameCount`, and crossfades from the unshifted ones to avoid a click. */
function spliceSamples(samples: Float32Array, addedFrameCount: number): Float32Array {
  const spliced = new Float32Array(samples.length + addedFrameCount);
  const fadeStartIndex = Math.max(0, addedFrameCount);
  spliced.set(samples.subarray(0, fadeStartIndex));
  spliced.set(samples.subarray(fadeStartIndex - addedFrameCount), fadeStartIndex);
  for (let step = 0; step < CROSSFADE_FRAME_COUNT; step += 1) {
    const index = fadeStartIndex + step;
    const weight = step / CROSSFADE_FRAME_COUNT;
    spliced[index] = weight * (spliced[index] ?? 0) + (1 - weight) * (samples[index] ?? 0);
  }
  return spliced;
}

export function applyPlacement(channels: AudioChannels, placement: Placement): AudioChannels {
  const correctSamples = placement.isSpliced ? spliceSamples : stretchSamples;
  return channels.map((samples) =>
    correctSamples(samples.subarray(placement.skippedFrameCount), placement.addedFrameCount),
  );
}
