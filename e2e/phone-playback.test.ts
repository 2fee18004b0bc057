import assert from 'node:assert/strict';
import { measureAudioPeak, playDemoOnPhone, tapAudioOutput } from './support/phone-playback';
import { testFlow } from './support/test-flow';

testFlow('the demo plays audibly on this phone until it is paused', async (app) => {
  await app.page.evaluate(tapAudioOutput);

  await playDemoOnPhone(app);
  await app.page.waitForFunction(`(${measureAudioPeak})() > 0.02`);

  await app.press('Pause');
  await app.page.waitForFunction(`(${measureAudioPeak})() === 0`);
  assert.equal(await app.page.evaluate(() => navigator.mediaSession.playbackState), 'paused');
});
