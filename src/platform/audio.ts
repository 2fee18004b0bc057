import type { ImageSource } from './image';

/** Every output is stereo at this rate. The server resamples to it. */
export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;

/** One array of samples per channel, all of the same length. */
export type AudioChannels = Float32Array[];

export interface ScheduledAudio {
  /** Ends the audio at `frame` of the output's clock. */
  stopAt: (frame: number) => void;
  /** Silences the audio at once and releases it. */
  cancel: () => void;
}

/** A running audio device. Its clock counts the frames rendered since it was opened. */
export interface AudioOutput {
  getCurrentFrame: () => number;
  /** The time from rendering a frame to hearing it, or 0 where the system does not report it. */
  getLatencySeconds: () => number;
  /** Decodes a whole WAV, FLAC or Ogg Opus file, off the JavaScript thread. */
  decodeFile: (file: ArrayBuffer) => Promise<AudioChannels>;
  scheduleAudio: (channels: AudioChannels, startFrame: number) => ScheduledAudio;
  /** Ramps to `gain`, from 0 to 1. */
  setGain: (gain: number) => void;
  close: () => Promise<void>;
}

export type AudioSessionEvent =
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  | { type: 'outputDisconnected' };

/** The app's claim on the device's audio: the audio session on iOS, audio focus on Android. */
export interface AudioSession {
  /** Activates the session and starts an output. Rejects when the system refuses, as in a call. */
  openOutput: (initialGain: number) => Promise<AudioOutput>;
  /** Lets other apps play again. Call it after closing the output. */
  deactivate: () => Promise<void>;
  subscribe: (listener: (event: AudioSessionEvent) => void) => () => void;
}

/** The lock screen shows artwork almost as wide as the display. */
export const MEDIA_CONTROLS_ARTWORK_PIXEL_SIZE = 1024;

export interface MediaControlsState {
  title: string;
  artist: string;
  artwork: ImageSource | null;
  isPlaying: boolean;
  elapsedSeconds: number;
  durationSeconds: number | null;
}

export type MediaControlsCommand =
  { type: 'play' | 'pause' | 'next' | 'previous' } | { type: 'seek'; positionSeconds: number };

/** Lock-screen and headset controls. On Android, showing them keeps the app running. */
export interface MediaControls {
  show: (state: MediaControlsState) => Promise<void>;
  hide: () => Promise<void>;
  subscribe: (listener: (command: MediaControlsCommand) => void) => () => void;
}

export interface AudioServices {
  session: AudioSession;
  mediaControls: MediaControls;
}
