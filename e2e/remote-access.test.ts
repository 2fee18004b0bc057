import assert from 'node:assert/strict';
import { startRemoteAccess } from './support/remote-access';
import { testFlow } from './support/test-flow';

testFlow('an account with only a Remote ID shows covers, also after a relaunch', async (app) => {
  const gateway = await startRemoteAccess(app);
  await gateway.fillForm(gateway.remoteId.toLowerCase());
  await app.press('Test');
  await gateway.waitForCover();

  await app.page.reload();
  await gateway.waitForCover();

  const cover = app.page.locator('img[src^="data:image/jpeg"]').first();
  const width = await cover.evaluate((image: HTMLImageElement) =>
    image.decode().then(() => image.naturalWidth),
  );
  assert.ok(width > 0);
});
