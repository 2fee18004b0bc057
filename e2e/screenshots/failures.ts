import { serveLargeLibrary } from '../../dev/server/large-library';
import { addLongPlaylist } from '../../dev/server/playlist-fixtures';
import { CommandRefusal } from '../../src/simulated-server/command';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { addDemoAlarms } from '../../src/simulated-server/hub/demo-hub';
import { getMediaItem } from '../../src/simulated-server/server-state';
import type { AppDriver } from '../support/app-driver';
import { startHub } from '../support/hub-driver';
import type { Scenario } from '../support/scenario';

const REFUSAL = [17, 'Try again later.'] as const;

/** Runs in the page. The preview's secure store is its session storage. */
const failSecureStoreReads = `{
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (this === sessionStorage) throw new Error('Injected read failure.');
    return getItem.call(this, key);
  };
}; undefined`;

function refuseAfterFirstCall({ server }: AppDriver, command: string) {
  const handler = server.commands[command];
  if (!handler) throw new Error(`The simulated server has no command "${command}".`);
  server.commands[command] = (...parameters) => {
    server.commands[command] = () => Promise.reject(new CommandRefusal(...REFUSAL));
    return handler(...parameters);
  };
}

/** Failures of one part of a screen, of the hub and of the phone's storage. */
export const scenarios: Scenario[] = [
  async (app, capture) => {
    const hub = await startHub(app);
    await app.page.goto(`${app.page.url()}&failAuthorizationPage`);
    await app.press('Add server');
    await app.typeText('Address', hub.url);
    await app.press('Home Assistant', 'radio');
    await app.press('Test');
    await app.waitForText('The page didn’t load');
    await capture('hub-page-error');
  },
  async (app, capture) => {
    const hub = await startHub(app);
    addDemoAlarms(hub.state);
    await hub.signIn();
    await app.press('Scenes', 'tab');
    await app.press(/^Alarm at 6:45/);
    for (const { config } of hub.state.loadedAutomations.values())
      config.conditions = [{ condition: 'sun' }];
    await app.press('Save');
    await app.findControl('Replace').waitFor();
    await capture('alarm-replace');
    await app.page.route(`${hub.url}/api/**`, (route) => route.abort());
    await app.press('Replace');
    await app.waitForText('Couldn’t save the alarm');
    await capture('alarm-save-error');
  },
  async (app, capture) => {
    Object.assign(getMediaItem(app.server.state, 'library://album/2'), { name: {} });
    app.server.refuseCommand('music/recommendations', ...REFUSAL);
    startDemoPlayback(app.server);
    await app.signIn();
    await capture('library-malformed-tile', app.page.getByText('Can’t be shown'));
    await app.press('Browse');
    await capture('browse-recommendations-error', app.findControl('Retry'));
    await app.press('Settings', 'tab');
    await app.page.evaluate(failSecureStoreReads);
    await app.press(/^Music Assistant/);
    await app.waitForText('Couldn’t read this sign-in');
    await capture('edit-account-unreadable');
  },
  async (app, capture) => {
    serveLargeLibrary(app.server, { trackCount: 50_000 });
    await app.signIn();
    await app.waitForText('5,000 albums');
    app.server.refuseCommand('music/albums/library_items', ...REFUSAL);
    await app.press('Jump in list', 'slider');
    await app.waitForText('Couldn’t load this part of the list');
    await capture('library-page-error');
  },
  async (app, capture) => {
    addLongPlaylist(app.server.state, 'Road trip', 600);
    refuseAfterFirstCall(app, 'music/playlists/playlist_tracks');
    await app.signIn();
    await app.press('Playlists', 'radio');
    await app.press(/^Road trip/);
    await app.findControl('More options for Song 1').hover();
    await app.page.mouse.wheel(0, 100_000);
    await capture('playlist-page-error', app.findControl('Retry'));
  },
];
