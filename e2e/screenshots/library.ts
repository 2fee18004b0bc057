import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import type { Scenario } from '../support/scenario';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    startDemoPlayback(app.server);
    await app.signIn();
    await capture('library');
    await app.press(/Blue Hour/);
    await capture('album');
    await app.press(/Harbor Lights Kitchen/);
    await capture('room-picker');
    await app.press('Close');
    await app.press('Back');
    app.server.setReachable(false);
    await capture('library-offline');
  },
  async (app, capture) => {
    const resumeAlbums = app.server.suspendCommand('music/albums/library_items');
    app.server.state.mediaItems.clear();
    await app.signIn();
    await capture('library-loading');
    resumeAlbums();
    await capture('library-empty');
  },
];
