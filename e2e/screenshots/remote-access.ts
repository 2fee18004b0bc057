import { formatRemoteId } from '../../src/remote-access/remote-id';
import { enablePhonePlayback } from '../support/phone-playback';
import { startRemoteAccess } from '../support/remote-access';
import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    enablePhonePlayback(app);
    const gateway = await startRemoteAccess(app);
    await gateway.fillForm('A'.repeat(26));
    await app.press('Test');
    await app.waitForText('No server was found with this Remote ID.');
    await capture('remote-unknown-id', app.findControl('Remote ID', 'textbox'));
    await app.typeText('Remote ID', formatRemoteId(gateway.remoteId));
    await app.press('Test');
    await gateway.waitForCover();
    await capture('remote-library');
    await app.press('Settings', 'tab');
    await app.waitForText(/^Lossless on Wi-Fi/);
    await capture('remote-settings');
    gateway.stop();
    await app.waitForText(/^Your server is offline/);
    await capture('remote-offline');
  },
  async (app, capture) => {
    await startRemoteAccess(app);
    for (const { user } of app.server.state.users) user.role = 'admin';
    await app.signIn();
    await app.press('Settings', 'tab');
    await app.press(/^Music Assistant/);
    await app.press('Away from home');
    const remoteIdField = app.findControl('Remote ID', 'textbox');
    await capture('remote-fetch', remoteIdField);
    await app.press('Get ID from server');
    await capture('remote-fetched', remoteIdField);
  },
];
