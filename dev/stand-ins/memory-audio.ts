import {
  CHANNEL_COUNT,
  SAMPLE_RATE,
  type AudioChannels,
  type AudioOutput,
  type AudioServices,
  type AudioSessionEvent,
  type MediaControlsCommand,
  type MediaControlsState,
} from '../../src/platform/audio';

const WAV_HEADER_BYTE_COUNT = 44;

function decodeWav(file: ArrayBuffer): AudioChannels {
  if (String.fromCharCode(...new Uint8Array(file, 0, 4)) !== 'RIFF') {
    throw new Error('The in-memory output decodes only WAV.');
  }
  const samples = new Int16Array(file, WAV_HEADER_BYTE_COUNT);
  return Array.from({ length: CHANNEL_COUNT }, (_, channel) =>
    new Float32Array(samples.length / CHANNEL_COUNT).map(
      (_zero, frame) => (samples[frame * CHANNEL_COUNT + channel] ?? 0) / 32_768,
    ),
  );
}

/** An output that renders nothing. `scheduledAudio` holds what has not been canceled. */
export function createMemoryOutput(getCurrentFrame: () => number, initialGain = 1) {
  const scheduledAudio = new Set<{
    channels: AudioChannels;
    startFrame: number;
    endFrame: number;
  }>();
  const state = { gain: initialGain, isClosed: false };
  const output: AudioOutput = {
    getCurrentFrame,
    getLatencySeconds: () => 0,
    decodeFile: (file) => Promise.resolve(file).then(decodeWav),
    scheduleAudio(channels, startFrame) {
      const entry = { channels, startFrame, endFrame: startFrame + (channels[0]?.length ?? 0) };
      scheduledAudio.add(entry);
      return {
        stopAt: (frame) => void (entry.endFrame = frame),
        cancel: () => void scheduledAudio.delete(entry),
      };
    },
    setGain: (gain) => void (state.gain = gain),
    close: () => Promise.resolve(void (state.isClosed = true)),
  };

  function isAudible(): boolean {
    const frame = getCurrentFrame();
    const hasSignal = [...scheduledAudio].some(
      ({ channels, startFrame, endFrame }) =>
        startFrame <= frame && frame < endFrame && channels[0]?.some((sample) => sample !== 0),
    );
    return hasSignal && !state.isClosed && state.gain > 0;
  }

  return { ...output, scheduledAudio, state, isAudible };
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The audio session and the media controls. Tests read `state` and emit the system's events. */
export function createMemoryAudio() {
  const sessionEvents = createEmitter<AudioSessionEvent>();
  const commands = createEmitter<MediaControlsCommand>();
  const state = {
    isSessionActive: false,
    refusesOutput: false,
    output: null as ReturnType<typeof createMemoryOutput> | null,
    controls: null as MediaControlsState | null,
  };

  const services: AudioServices = {
    session: {
      subscribe: sessionEvents.subscribe,
      deactivate: () => Promise.resolve(void (state.isSessionActive = false)),
      openOutput(initialGain) {
        if (state.refusesOutput) return Promise.reject(new Error('The audio session is taken.'));
        const openedAt = Date.now();
        const getCurrentFrame = () => ((Date.now() - openedAt) * SAMPLE_RATE) / 1000;
        state.isSessionActive = true;
        state.output = createMemoryOutput(getCurrentFrame, initialGain);
        return Promise.resolve(state.output);
      },
    },
    mediaControls: {
      subscribe: commands.subscribe,
      show: (controls) => Promise.resolve(void (state.controls = controls)),
      hide: () => Promise.resolve(void (state.controls = null)),
    },
  };

  return {
    services,
    state,
    isAudible: () => state.output?.isAudible() ?? false,
    emitSessionEvent: sessionEvents.emit,
    emitCommand: commands.emit,
  };
}
