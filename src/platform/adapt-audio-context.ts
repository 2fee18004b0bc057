import { SAMPLE_RATE, type AudioOutput } from './audio';

const GAIN_TIME_CONSTANT_SECONDS = 0.02;
/**
 * react-native-audio-api truncates a time to a frame, and Chromium interpolates a start between two
 * frames. Both select the exact frame for a time that is this many frames late.
 */
const FRAME_ROUNDING_MARGIN = 1e-4;

const START_TIMEOUT_MS = 3000;
const START_POLL_INTERVAL_MS = 10;

interface SampleBuffer {
  numberOfChannels: number;
  getChannelData: (channel: number) => Float32Array;
}

interface ConnectableNode {
  connect(destination: unknown): unknown;
}

/** The part of Web Audio that a browser and react-native-audio-api have in common. */
export interface WebAudioContext {
  currentTime: number;
  destination: unknown;
  createGain(): ConnectableNode & {
    gain: {
      value: number;
      setTargetAtTime(target: number, time: number, constant: number): unknown;
    };
  };
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SampleBuffer;
  createBufferSource(): ConnectableNode & {
    buffer: SampleBuffer | null;
    start(time: number): void;
    stop(time: number): void;
  };
  decodeAudioData(file: ArrayBuffer): Promise<SampleBuffer>;
}

function convertFrameToTime(frame: number): number {
  return (frame + FRAME_ROUNDING_MARGIN) / SAMPLE_RATE;
}

/**
 * Rejects when `context` renders nothing within `START_TIMEOUT_MS`. react-native-audio-api resolves
 * `resume` also after a failure, and on Android reports `suspended` while the stream is starting.
 */
export async function waitUntilRendering(context: Pick<WebAudioContext, 'currentTime'>) {
  for (let elapsedMs = 0; context.currentTime === 0; elapsedMs += START_POLL_INTERVAL_MS) {
    if (elapsedMs >= START_TIMEOUT_MS) {
      throw new Error(`The audio context rendered nothing within ${START_TIMEOUT_MS} ms.`);
    }
    await new Promise<void>((resolve) => setTimeout(resolve, START_POLL_INTERVAL_MS));
  }
}

/** `context` must run at `SAMPLE_RATE`. */
export function adaptAudioContext(
  context: WebAudioContext,
  initialGain: number,
  device: Pick<AudioOutput, 'getLatencySeconds' | 'close'>,
): AudioOutput {
  const gainNode = context.createGain();
  gainNode.gain.value = initialGain;
  gainNode.connect(context.destination);
  // react-native-audio-api decodes on another thread through a raw pointer, without retaining the
  // file. This reference prevents its garbage collection until the decode has ended.
  const filesInUse = new Set<ArrayBuffer>();

  return {
    ...device,
    getCurrentFrame: () => Math.round(context.currentTime * SAMPLE_RATE),

    async decodeFile(file) {
      filesInUse.add(file);
      const buffer = await context.decodeAudioData(file).finally(() => filesInUse.delete(file));
      return Array.from({ length: buffer.numberOfChannels }, (_, channel) =>
        buffer.getChannelData(channel),
      );
    },

    scheduleAudio(channels, startFrame) {
      const buffer = context.createBuffer(channels.length, channels[0]?.length ?? 0, SAMPLE_RATE);
      channels.forEach((samples, channel) => buffer.getChannelData(channel).set(samples));
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(gainNode);
      source.start(convertFrameToTime(startFrame));
      return {
        stopAt: (frame) => source.stop(convertFrameToTime(frame)),
        // No `disconnect`: react-native-audio-api frees only a finished source, and a disconnected
        // one is not rendered, so it never finishes.
        cancel: () => source.stop(0),
      };
    },

    setGain(gain) {
      gainNode.gain.setTargetAtTime(gain, context.currentTime, GAIN_TIME_CONSTANT_SECONDS);
    },
  };
}
