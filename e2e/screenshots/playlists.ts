import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import type { AppDriver } from '../support/app-driver';
import type { Scenario } from '../support/scenario';

const LONG_NAME =
  'Songs for the long drive north when the ferry is canceled and nobody in the car can agree on what to listen to next time';

async function openPlaylist(app: AppDriver, name: string) {
  startDemoPlayback(app.server);
  await app.signIn();
  await app.press('Search', 'tab');
  await app.typeText('Search', name);
  await app.press(new RegExp(`^${name} Playlist`));
}

export const scenarios: Scenario[] = [
  async (app, capture) => {
    await openPlaylist(app, 'Dinner at Eight');
    await capture('playlist');
    await app.press('More options');
    await capture('playlist-menu');
    await app.press('Reorder');
    await capture('playlist-reorder');
    await app.press('Done');
    app.server.state.taskDelayMs = 60_000;
    await app.press('More options for Marigold');
    await app.press('Remove from playlist');
    await app.press('More options for Lanterns');
    await app.press('Add to playlist');
    await capture('playlist-add');
    await app.press(/^Dinner at Eight Music Assistant/);
    await capture('playlist-pending');
    await app.press('More options');
    await app.press('Delete playlist');
    await capture('playlist-delete');
  },
  async (app, capture) => {
    const resumeTracks = app.server.suspendCommand('music/playlists/playlist_tracks');
    app.server.state.playlistEntries.set('library://playlist/2', []);
    await openPlaylist(app, 'Out of the Blue');
    await capture('playlist-loading');
    resumeTracks();
    await app.press('More options');
    await app.press('Rename');
    await app.typeText('Name', LONG_NAME);
    await capture('playlist-rename');
    await app.press('Save');
    await capture('playlist-empty');
    await app.press('More options');
    await app.press('Add to playlist');
    await app.press('New playlist');
    await capture('playlist-create');
    app.server.refuseCommand('music/playlists/create_playlist', 3, 'The name is not allowed.');
    await app.typeText('Name', 'AC/DC');
    await app.press('Create');
    await capture('playlist-create-refused');
  },
  async (app, capture) => {
    app.server.refuseCommand('music/playlists/playlist_tracks', 17, 'Try again later.');
    await openPlaylist(app, 'Dinner at Eight');
    await app.findControl('Retry').waitFor();
    await capture('playlist-error');
    app.server.refuseCommand('music/playlists/library_items', 17, 'Try again later.');
    const resumePlaylists = app.server.suspendCommand('music/playlists/library_items');
    await app.press('More options');
    await app.press('Add to playlist');
    await capture('playlist-add-loading');
    resumePlaylists();
    await app.waitForText('Couldn’t load your playlists');
    await capture('playlist-add-error');
  },
];
