import { revokeToken } from '../../src/simulated-server/commands/authentication';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { enablePhonePlayback } from '../support/phone-playback';
import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    await capture('welcome');
    await app.page.goto(`${app.page.url()}&advertise=${new URL(app.serverUrl).port}`);
    await app.press('Add server');
    await capture('add-account');
    await app.press(/version/, 'radio');
    await app.typeText('Username', 'listener');
    await app.typeText('Password', 'incorrect');
    const resumeLogin = app.server.suspendCommand('auth/login');
    await app.press('Test');
    await capture('add-account-pending');
    resumeLogin();
    await app.waitForText('That username or password isn’t right.');
    await capture('add-account-incorrect-password');
    await app.press('Back');
    await capture('add-account-discard');
    await app.press('Keep editing');
    await app.press('Away from home');
    await app.typeText('Remote address', 'http://music.example.test');
    await app.press('More options');
    await app.press('Add header');
    await capture('add-account-options', app.findControl('Add header'));
    // The question comes before any request, and it is not answered.
    await app.press('Test');
    await capture('add-account-cleartext');
  },
  async (app, capture) => {
    app.server.setReachable(false);
    await app.submitToken(app.serverUrl, app.server.token);
    await capture('add-account-unreachable');
  },
  async (app, capture) => {
    startDemoPlayback(app.server);
    enablePhonePlayback(app);
    await app.signIn();
    await app.press('Settings', 'tab');
    await capture('settings');
    await app.press('Send crash reports', 'switch');
    await capture('settings-crash-reports', app.findControl('Send crash reports', 'switch'));
    await app.press('About');
    await capture('settings-about');
    await app.press('Licenses');
    await app.press(/^@gorhom/);
    await capture('settings-licenses');
    await app.press('Settings', 'tab');
    await app.press('Diagnostics');
    await capture('settings-diagnostics');
    await app.press('Back');
    await app.press('Accounts');
    await capture('accounts');
    await app.press('Delete Music Assistant');
    await capture('accounts-delete');

    app.server.setReachable(false);
    await app.page.reload();
    await app.waitForText('Server unreachable');
    await capture('offline-launch');

    app.server.setReachable(true);
    for (const token of app.server.state.tokens) revokeToken(app.server, token.token_id);
    await app.waitForText('Edit account');
    await capture('edit-account-needs-sign-in');
  },
  async (app, capture) => {
    await app.signIn();
    await app.press('Podcasts', 'radio');
    // The podcast screen sorts its episodes by date while it renders.
    await app.page.evaluate(
      `Date.parse = () => { throw new Error('Injected render failure.'); }; undefined`,
    );
    await app.press(/^Liner Notes/);
    await app.waitForText('Something went wrong');
    await capture('recovery');
  },
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Settings', 'tab');
    await capture('settings-demo');
  },
];
