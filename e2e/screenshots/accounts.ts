import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    await capture('welcome');
    await app.press('Add server');
    await capture('add-account');
    await app.typeText('Address', app.serverUrl);
    await app.typeText('Username', 'listener');
    await app.typeText('Password', 'incorrect');
    await app.press('Test');
    await capture('add-account-incorrect-password');
    app.server.setReachable(false);
    await app.press('Test');
    await capture('add-account-unreachable');
  },
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Settings', 'tab');
    await capture('settings-demo');
  },
];
