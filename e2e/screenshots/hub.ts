import { addDemoAlarms } from '../../src/simulated-server/hub/demo-hub';
import { startHub } from '../support/hub-driver';
import type { Scenario } from '../support/scenario';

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
    await capture('hub-not-linked', app.findControl('Link Home Assistant'));
    await app.press('Link Home Assistant');
    await app.typeText('Home Assistant address', hub.url);
    await capture('hub-link');
    await app.press('Log in');
    await hub.logInOnPage();
    await app.waitForText(/Alarms need/);
    await capture(
      'hub-requirements',
      app.page.getByText('Music Assistant integration', { exact: true }),
    );
  },
  async (app, capture) => {
    await app.press('Try demo');
    await app.press('Scenes', 'tab');
    await capture('alarms', app.findControl(/^Alarm at 6:45/));
    await app.press(/^Alarm at 6:45/);
    await capture('alarm-editor');
    await capture('alarm-editor-end', app.findControl('Delete alarm'));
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
    await capture('alarms-empty', app.findControl(/^Wake up to music/));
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
    await capture('alarms-unreachable', app.findControl(/^Alarm at 9:00/));
  },
];
