import { serveLargeLibrary } from '../../dev/server/large-library';
import { addDemoActivity } from '../../src/simulated-server/demo/demo-activity';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { getMediaItem } from '../../src/simulated-server/server-state';
import type { AppDriver } from '../support/app-driver';
import type { Scenario } from '../support/scenario';

const LONG_TITLE =
  'A Very Long Evening at the Harbor Hall, Recorded Live With the Municipal Orchestra and Friends (Remastered Deluxe Edition)';

async function openDemoLibrary(app: AppDriver) {
  addDemoActivity(app.server.state);
  startDemoPlayback(app.server);
  await app.signIn();
  await app.waitForText('Recently played');
}

export const scenarios: Scenario[] = [
  async (app, capture) => {
    await openDemoLibrary(app);
    await capture('library');
    await app.press(/^Blue Hour/);
    await capture('album');
    await app.press('More options for The Ferry Home');
    await app.press('Favorite');
    await capture('item-menu');
    await app.press(/^Go to artist/);
    await capture('artist');
    await app.page.mouse.move(200, 500);
    await app.page.mouse.wheel(0, 620);
    await capture('artist-scrolled');
    await app.press('Library', 'tab');
    await app.press('Filter');
    await app.press('Favorites', 'radio');
    await capture('library-filter');
    await app.press('Music Assistant', 'radio');
    await app.press('Close');
    await capture('library-no-matches');
    await app.press('Clear filters');
    app.server.setReachable(false);
    await capture('library-offline');
  },
  async (app, capture) => {
    await openDemoLibrary(app);
    await app.press('Playlists', 'radio');
    await capture('library-playlists');
    await app.press('Podcasts', 'radio');
    await capture('library-podcasts');
    await app.press(/^Liner Notes/);
    await capture('podcast');
    await app.press('Back');
    await app.press('Audiobooks', 'radio');
    await app.press(/^The Lighthouse Ledger/);
    await capture('audiobook');
    await app.press('Back');
    await app.press('Browse');
    await capture('browse');
    await app.press('Streamly · Family');
    await capture('folder');
  },
  async (app, capture) => {
    serveLargeLibrary(app.server, { trackCount: 50_000 });
    await app.signIn();
    await app.waitForText('5,000 albums');
    await capture('library-large');
    await app.press('Tracks', 'radio');
    await app.waitForText('50,000 tracks');
    await app.findControl('Jump in list', 'slider').hover();
    await app.page.mouse.down();
    await capture('library-index');
    await app.page.mouse.up();
    await app.press('Artists', 'radio');
    await app.press(/^Sort by/);
    await capture('library-sort');
  },
  async (app, capture) => {
    const resumeAlbums = app.server.suspendCommand('music/albums/library_items');
    getMediaItem(app.server.state, 'library://album/4').name = LONG_TITLE;
    await app.signIn();
    await capture('library-loading');
    resumeAlbums();
    const restoreTracks = app.server.refuseCommand('music/albums/album_tracks', 17, 'Try later.');
    await app.press(/^A Very Long Evening/);
    await capture('album-error');
    restoreTracks();
    await app.press('Retry');
    await capture('album-discs');
  },
  async (app, capture) => {
    app.server.state.mediaItems.clear();
    await app.signIn();
    await capture('library-empty');
  },
];
