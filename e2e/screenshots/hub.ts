import { addDemoAlarms } from '../../src/simulated-server/hub/demo-hub';
import type { AppDriver } from '../support/app-driver';
import { startHub } from '../support/hub-driver';
import type { Scenario } from '../support/scenario';

async function scrollToEnd({ page }: AppDriver) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
}

export const scenarios: Scenario[] = [
  async (app, capture) => {
    const hub = await startHub(app);
    await app.press('Add server');
    await app.typeText('Address', hub.url);
    await app.press('Home Assistant', 'radio');
    await capture('hub-sign-in');
    await app.press('Cloud', 'radio');
    await app.press('Test');
    await capture('hub-page');
    await hub.logInOnPage();
    await app.waitForText(/Remote access is off/);
    await capture('hub-remote-access-off');
  },
  async (app, capture) => {
    const hub = await startHub(app);
    hub.state.hasIntegration = false;
    await app.signIn();
    await app.press('Settings', 'tab');
    await app.press(/^Accounts/);
    await app.press(/^Edit /);
    await app.findControl('Delete account').scrollIntoViewIfNeeded();
    await capture('hub-not-linked');
    await app.press('Link Home Assistant');
    await app.typeText('Home Assistant address', hub.url);
    await capture('hub-link');
    await app.press('Log in');
    await hub.logInOnPage();
    await app.waitForText(/Alarms need/);
    await app.findControl('Delete account').scrollIntoViewIfNeeded();
    await capture('hub-requirements');
  },
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Scenes', 'tab');
    await app.findControl(/^Alarm at 9:00/).waitFor();
    await scrollToEnd(app);
    await capture('alarms');
    await app.press(/^Alarm at 6:45/);
    await capture('alarm-editor');
    await app.findControl('Delete alarm').scrollIntoViewIfNeeded();
    await capture('alarm-editor-end');
    await app.press('Delete alarm');
    await capture('alarm-deleted');
  },
  async (app, capture) => {
    const hub = await startHub(app);
    hub.state.timeZone = 'America/New_York';
    hub.state.unexposedPlayerIds.push('kitchen');
    await hub.signIn();
    await app.press('Scenes', 'tab');
    await app.findControl('Add alarm').waitFor();
    await scrollToEnd(app);
    await capture('alarms-empty');
    await app.press('Add alarm');
    await app.press('Save');
    await capture('alarm-editor-invalid');
  },
  async (app, capture) => {
    const hub = await startHub(app);
    const album = app.server.state.mediaItems.get('library://album/9');
    if (album) album.name = 'A Very Long Title That Never Seems To End, '.repeat(3).slice(0, 120);
    addDemoAlarms(hub.state);
    hub.state.timeZone = 'America/New_York';
    hub.state.unexposedPlayerIds.push('kitchen');
    await hub.signIn();
    await app.press('Scenes', 'tab');
    await app.findControl('Add alarm').waitFor();
    hub.commands.call_service = hub.commands.get_config = hub.closeConnections;
    await app.press(/^Alarm at 9:00/, 'switch');
    await app.findControl('Retry Home Assistant').waitFor();
    await scrollToEnd(app);
    await capture('alarms-unreachable');
  },
];
