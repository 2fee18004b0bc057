import { AudioContext, AudioManager } from 'react-native-audio-api';
import { adaptAudioContext, waitUntilRendering } from '../adapt-audio-context';
import { SAMPLE_RATE, type AudioSession } from '../audio';
import NativeAudioRoute from '../specs/NativeAudioRoute';

export const audioSession: AudioSession = {
  async openOutput(initialGain) {
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
    await AudioManager.setAudioSessionActivity(true);
    // On Android this call requests audio focus.
    AudioManager.observeAudioInterruptions(true);
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    try {
      await context.resume();
      await waitUntilRendering(context);
    } catch (error) {
      await context.close();
      throw error;
    }
    return adaptAudioContext(context, initialGain, {
      getLatencySeconds: () => NativeAudioRoute.getOutputLatencySeconds(),
      close: () => context.close(),
    });
  },

  async deactivate() {
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  },

  subscribe(listener) {
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) =>
        listener(
          type === 'began'
            ? { type: 'interruptionBegan' }
            : { type: 'interruptionEnded', shouldResume },
        ),
      ),
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') listener({ type: 'outputDisconnected' });
      }),
      NativeAudioRoute.onBecomingNoisy(() => listener({ type: 'outputDisconnected' })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
