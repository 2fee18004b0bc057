import type { Scenario } from '../support/scenario';

/** The empty states that the features' own scenarios omit. */
export const scenarios: Scenario[] = [
  async (app, capture) => {
    const { mediaItems } = app.server.state;
    for (const item of mediaItems.values()) {
      if (item.media_type === 'playlist') mediaItems.delete(item.uri);
    }
    await app.signIn();
    await app.press(/^Blue Hour/);
    await app.press('More options for The Ferry Home');
    await app.press('Add to playlist');
    await app.waitForText('No playlists to add to');
    await capture('playlist-add-empty');
  },
  async (app, capture) => {
    app.server.state.mediaItems.clear();
    app.server.commands['music/browse'] = () => Promise.resolve([]);
    await app.signIn();
    await app.press('Browse');
    await app.waitForText('No services to browse');
    await capture('browse-empty');
    await app.press('Scenes', 'tab');
    await app.press('New scene');
    await app.press('Choose music');
    await app.waitForText('Nothing here yet');
    await capture('media-picker-empty');
  },
  async (app, capture) => {
    app.server.suspendCommand('players/all');
    await app.signIn();
    await app.press('Rooms', 'tab');
    app.server.setReachable(false);
    await app.waitForText('Server unreachable');
    await capture('rooms-not-saved');
  },
];
