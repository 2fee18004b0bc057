import { formatRemoteId } from '../../src/remote-access/remote-id';
import type { AppDriver } from '../support/app-driver';
import { startRemoteAccess } from '../support/remote-access';
import type { Scenario } from '../support/scenario';

const revealFields = (app: AppDriver) => app.findControl('More options').scrollIntoViewIfNeeded();

export const scenarios: Scenario[] = [
  async (app, capture) => {
    const gateway = await startRemoteAccess(app);
    await gateway.fillForm('A'.repeat(26));
    await app.press('Test');
    await app.waitForText('No server was found with this Remote ID.');
    await capture('remote-unknown-id');
    await app.typeText('Remote ID', formatRemoteId(gateway.remoteId));
    await app.press('Test');
    await gateway.waitForCover();
    await capture('remote-library');
    await app.press('Settings', 'tab');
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
    await revealFields(app);
    await capture('remote-fetch');
    await app.press('Get ID from server');
    await capture('remote-fetched');
  },
];
