import assert from 'node:assert/strict';
import type { AppDriver } from './support/app-driver';
import { startHub } from './support/hub-driver';
import { testFlow } from './support/test-flow';

/** Resolves with the URL of a cover that has loaded through ingress and is not `previousUrl`. */
async function waitForIngressCover({ page }: AppDriver, previousUrl = '') {
  const handle = await page.waitForFunction(
    (excludedUrl) =>
      [...document.images].find(
        ({ src, naturalWidth }) =>
          /hassio_ingress.*\/imageproxy\/blue-hour/.test(src) &&
          naturalWidth > 0 &&
          !src.endsWith(excludedUrl.split('&').at(-1) || ' '),
      )?.src,
    previousUrl,
  );
  return handle.jsonValue();
}

testFlow('covers load through ingress, also after its session has expired', async (app) => {
  const hub = await startHub(app);
  await hub.signIn();
  const firstUrl = await waitForIngressCover(app);

  hub.supervisor.expireSessions();
  app.server.closeConnections();
  assert.notEqual(await waitForIngressCover(app, firstUrl), firstUrl);
});

testFlow('acceptance 10: a hub administrator creates an alarm, which plays', async (app) => {
  const hub = await startHub(app);
  await hub.signIn();
  await app.press('Scenes', 'tab');
  await app.press('Add alarm');
  await app.page.getByLabel('Time').fill('06:30');
  await app.press('Choose music');
  await app.typeText('Search', 'Understory');
  await app.press(/^Understory/);
  await app.press(/^Study/, 'checkbox');
  await app.press('Save and test now');
  await app.waitForText('Alarm started');
  await app.press('Back');

  await app.findControl(/^Alarm at 6:30/, 'switch').waitFor();
  assert.equal(app.server.state.players.get('study')?.playback_state, 'playing');
});
