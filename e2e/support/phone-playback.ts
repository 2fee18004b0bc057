import { portableCryptography } from '../../dev/stand-ins/portable-cryptography';
import { addSendspinHost } from '../../src/simulated-server/sendspin/sendspin-host';
import type { AppDriver } from './app-driver';

/** Runs in the page: connects an analyser to each new gain node, which carries all of the audio. */
export const tapAudioOutput = `{
  const { createGain } = AudioContext.prototype;
  AudioContext.prototype.createGain = function () {
    const gainNode = createGain.call(this);
    window.analyser = gainNode.connect(this.createAnalyser());
    return gainNode;
  };
}`;

/** Runs in the page: the largest sample of the last 43 ms. */
export const measureAudioPeak = `() => {
  const samples = new Float32Array(2048);
  window.analyser?.getFloatTimeDomainData(samples);
  return Math.max(...samples.map(Math.abs));
}`;

export async function playDemoOnPhone(app: AppDriver) {
  await app.press('Try demo');
  await app.press('Rooms', 'tab');
  await app.press(/^This phone/, 'radio');
  await app.press('Library', 'tab');
  await app.press(/^Blue Hour/);
  await app.press('Play in This phone');
}

/** Gives the app's server the Sendspin provider, which it lacks by default. */
export function enablePhonePlayback({ server, socketHosts }: AppDriver) {
  socketHosts.set(
    '/sendspin',
    addSendspinHost(server, () => Promise.resolve(portableCryptography)),
  );
}
