import { adaptAudioContext } from '../../src/platform/adapt-audio-context';
import {
  SAMPLE_RATE,
  type AudioServices,
  type MediaControlsCommand,
} from '../../src/platform/audio';

const COMMANDS_BY_ACTION = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
] as const;

function setCommandListener(listener: ((command: MediaControlsCommand) => void) | null) {
  for (const [action, type] of COMMANDS_BY_ACTION) {
    navigator.mediaSession.setActionHandler(action, listener && (() => listener({ type })));
  }
}

/** The preview plays through Web Audio. A browser reports no interruptions. */
export const browserAudio: AudioServices = {
  session: {
    openOutput(initialGain) {
      const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'playback' });
      return Promise.resolve(
        adaptAudioContext(context, initialGain, {
          getLatencySeconds: () => context.baseLatency + context.outputLatency,
          close: () => context.close(),
        }),
      );
    },
    deactivate: () => Promise.resolve(),
    subscribe: () => () => undefined,
  },

  mediaControls: {
    show({ title, artist, isPlaying }) {
      navigator.mediaSession.metadata = new MediaMetadata({ title, artist });
      navigator.mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
      return Promise.resolve();
    },
    hide() {
      navigator.mediaSession.metadata = null;
      navigator.mediaSession.playbackState = 'none';
      return Promise.resolve();
    },
    subscribe(listener) {
      setCommandListener(listener);
      return () => setCommandListener(null);
    },
  },
};
