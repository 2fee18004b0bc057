import assert from 'node:assert/strict';
import { listenOnLoopback } from '../dev/server/listen-on-loopback';
import { createTestServer } from '../dev/server/test-server';
import { testFlow } from './support/test-flow';

testFlow('acceptance 11: deleting the active account activates the other one', async (app) => {
  const cabinServer = createTestServer({ serverId: 'cabin' });
  cabinServer.state.info.name = 'Cabin';
  const cabinListener = await listenOnLoopback(cabinServer);

  async function openAccounts() {
    await app.press('Settings', 'tab');
    await app.press('Accounts');
  }

  try {
    await app.signIn();
    await openAccounts();
    await app.submitToken(cabinListener.url, cabinServer.token);
    await app.findControl(/Blue Hour/).waitFor();
    await openAccounts();
    await app.press('Delete Cabin');
    await app.press('Delete');
    await app.findControl(/Blue Hour/).waitFor();
    await openAccounts();
    const accountRow = app.findControl(/Music Assistant/, 'radio');
    assert.equal(await accountRow.getAttribute('aria-checked'), 'true');
  } finally {
    await cabinListener.close();
  }
});

testFlow('the library is drawn from the cache while the server is down', async (app) => {
  await app.signIn();
  await app.findControl(/Blue Hour/).waitFor();
  app.server.setReachable(false);
  await app.page.reload();
  await app.waitForText('Server unreachable');
  await app.findControl(/Blue Hour/).waitFor();
});
