import assert from 'node:assert/strict';
import { getPlaylistTracks } from '../src/simulated-server/catalog';
import { startDrag } from './support/drag';
import { testFlow } from './support/test-flow';

testFlow('acceptance 3: "blue" with the Albums filter is grouped by account', async (app) => {
  await app.signIn();
  await app.press('Search', 'tab');
  await app.press('Albums', 'radio');
  await app.typeText('Search', 'blue');
  await app.findControl('Streamly Family', 'group').getByText('Blue Meridian').waitFor();
  await app.findControl('Home library', 'group').getByText('Blue Hour').waitFor();
  assert.equal(await app.page.getByText(/^Track · /).count(), 0);
});

testFlow('a dragged track keeps its new position in the playlist', async (app) => {
  await app.signIn();
  await app.press('Search', 'tab');
  await app.typeText('Search', 'out of the blue');
  await app.press(/^Out of the Blue/);
  await app.press('More options');
  await app.press('Reorder');
  // While the closing menu covers the handle, Playwright scrolls and the pointer misses it.
  await app.page.getByText('Delete playlist').waitFor({ state: 'detached' });

  await startDrag(app.findControl('Reorder Deep Blue Nothing'), { y: 128 });
  const resumeMove = app.server.suspendCommand('music/playlists/move_playlist_track');
  await app.page.mouse.up();
  await app.waitForText('Moving…');
  resumeMove();
  await app.page.getByText('Moving…').waitFor({ state: 'hidden' });

  const tracks = getPlaylistTracks(app.server.state, 'library://playlist/2');
  assert.equal(tracks[2]?.name, 'Deep Blue Nothing');
});
