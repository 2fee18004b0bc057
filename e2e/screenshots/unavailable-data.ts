import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import type { Scenario } from '../support/scenario';

const REFUSAL = [17, 'Try again later.'] as const;

/** The loading, error, offline and permission states that the features' own scenarios omit. */
export const scenarios: Scenario[] = [
  async (app, capture) => {
    await app.page.goto(`${app.page.url()}&denyLocalNetwork`);
    app.server.setReachable(false);
    await app.submitToken(app.serverUrl, app.server.token);
    await capture('add-account-permission-denied');
  },
  async (app, capture) => {
    const resumePlayers = app.server.suspendCommand('players/all');
    app.server.refuseCommand('music/albums/library_items', ...REFUSAL);
    await app.signIn();
    await app.press('Rooms', 'tab');
    await capture('rooms-loading');
    resumePlayers();
    await app.press('Library', 'tab');
    await app.findControl('Retry').waitFor();
    await capture('library-error');
    await app.press(/^Nothing playing/);
    await capture('room-picker');
  },
  async (app, capture) => {
    const resumeTracks = app.server.suspendCommand('music/albums/album_tracks');
    await app.signIn();
    await app.press(/^Blue Hour/);
    await capture('album-loading');
    resumeTracks();
    await app.press('Back');
    const resumeFolders = app.server.suspendCommand('music/browse');
    await app.press('Browse');
    await capture('browse-loading');
    resumeFolders();
    await app.findControl(/^Home library/).waitFor();
    app.server.refuseCommand('music/browse', ...REFUSAL);
    await app.press(/^Home library/);
    await app.findControl('Retry').waitFor();
    await capture('folder-error');
  },
  async (app, capture) => {
    startDemoPlayback(app.server);
    await app.signIn();
    await app.press(/^Blue Hour/);
    await app.findControl('More options for The Ferry Home').waitFor();
    app.server.setReachable(false);
    await app.waitForText('Server unreachable');
    await capture('album-offline');
    await app.press('More options for The Ferry Home');
    await capture('item-menu-offline');
    await app.press('Close');
    await app.press('Scenes', 'tab');
    await capture('scenes-offline');
    await app.press('Settings', 'tab');
    await capture('settings-offline');
  },
];
