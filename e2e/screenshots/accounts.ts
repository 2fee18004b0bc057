import { revokeToken } from '../../src/simulated-server/commands/authentication';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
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
    await app.press('Test');
    await capture('add-account-incorrect-password');
    await app.press('Back');
    await capture('add-account-discard');
    await app.press('Keep editing');
    await app.press('Away from home');
    await app.typeText('Remote address', 'http://music.example.test');
    await app.press('More options');
    await app.press('Add header');
    await app.findControl('Add header').scrollIntoViewIfNeeded();
    await capture('add-account-options');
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
    await app.signIn();
    await app.press('Settings', 'tab');
    await capture('settings');
    await app.press('Send crash reports', 'switch');
    await capture('settings-crash-reports');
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
    await app.findControl(/Blue Hour/).waitFor();
    app.server.setReachable(false);
    // React cannot draw an object as an album's title.
    await app.page.addInitScript(() => {
      for (const key of Object.keys(localStorage)) {
        const text = localStorage.getItem(key) ?? '';
        localStorage.setItem(key, text.replace('"name":"Blue Hour"', '"name":{}'));
      }
    });
    await app.page.reload();
    await app.waitForText('Something went wrong');
    await capture('recovery');
  },
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Settings', 'tab');
    await capture('settings-demo');
  },
];
