import { createAudioScheduler } from '../../sendspin/audio/audio-scheduler';
import type { AudioChunk } from '../../sendspin/audio/stream-format';
import { getLocalTimeUs } from '../../sendspin/monotonic-clock';
import type { Codec } from '../../sendspin/player-state';
import { LOSSLESS_BUFFER_CAPACITY_BYTES } from './codec-selection';
import type { OutputController } from './output-controller';
import type { PlaybackController } from './playback-controller';
import type { PlayerStateStore } from './player-state-store';

/** The connection that the audio comes from, or last came from. */
interface AudioSource {
  convertToLocalTime: (serverTimeUs: number) => number;
  onDecodeFailure: (codec: Codec) => void;
  onOutputFailure: (error: unknown) => void;
}

/** Runs one scheduler across connections, so that a change of network is not heard. */
export function createAudioPipeline(
  playback: PlaybackController,
  output: OutputController,
  stateStore: PlayerStateStore,
) {
  let source: AudioSource | null = null;
  let isAwaitingFirstChunk = false;
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  const scheduler = createAudioScheduler({
    bufferCapacityBytes: LOSSLESS_BUFFER_CAPACITY_BYTES,
    getLocalTimeUs,
    getDueTimeUs: (timestampUs) =>
      (source?.convertToLocalTime(timestampUs) ?? 0) - stateStore.getState().delayMs * 1000,
    isGrouped: playback.isGrouped,
    onDecodeFailure: (codec) => source?.onDecodeFailure(codec),
  });

  function scheduleUpdate() {
    updateTimer = setTimeout(updateScheduler, scheduler.getUpdateIntervalMs());
  }

  function updateScheduler() {
    scheduleUpdate();
    scheduler.setOutput(output.getOutput());
    scheduler.update().catch((error: unknown) => source?.onOutputFailure(error));
  }

  playback.activity.subscribe(({ isStreaming }, previous) => {
    if (isStreaming === previous.isStreaming) return;
    clearTimeout(updateTimer);
    if (isStreaming) scheduleUpdate();
    else scheduler.clearAudio();
  });

  return {
    clearAudio: scheduler.clearAudio,

    startStream(newSource: AudioSource) {
      source = newSource;
      isAwaitingFirstChunk = true;
    },

    addChunk: (chunk: AudioChunk) => {
      // A resumed stream repeats audio that the lost connection had already delivered.
      if (isAwaitingFirstChunk) scheduler.clearAudio(chunk.timestampUs);
      isAwaitingFirstChunk = false;
      scheduler.addChunk(chunk);
    },
  };
}
