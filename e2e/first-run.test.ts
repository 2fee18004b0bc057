import assert from 'node:assert/strict';
import { testFlow } from './support/test-flow';

const countStoredKeys = () => localStorage.length + sessionStorage.length;

testFlow('acceptance 1: a valid address and token open Home with the albums', async (app) => {
  await app.signIn();
  await app.findControl(/Blue Hour/).waitFor();
  assert.equal(await app.findControl('Library', 'tab').getAttribute('aria-selected'), 'true');
});

testFlow(
  'acceptance 2: an unreachable address shows "Server unreachable" and saves nothing',
  async (app) => {
    app.server.setReachable(false);
    await app.submitToken(app.serverUrl, app.server.token);
    await app.waitForText('Server unreachable');
    assert.equal(await app.page.evaluate(countStoredKeys), 0);
  },
);

testFlow('acceptance 12: exiting the demo returns to Welcome with nothing stored', async (app) => {
  await app.press('Try demo');
  await app.press('Settings', 'tab');
  await app.press('Exit demo');
  await app.findControl('Add server').waitFor();
  assert.equal(await app.page.evaluate(countStoredKeys), 0);
});

testFlow('an album plays and pauses after a reload', async (app) => {
  await app.signIn();
  await app.page.reload();
  await app.press(/Blue Hour/);
  await app.press('Play in Dining room');
  await app.press('Pause');
  await app.findControl('Play').waitFor();
  await app.page.reload();
  await app.findControl('Play').waitFor();
  assert.equal(app.server.state.queues.get('dining-room')?.playbackState, 'paused');
});
