import { setPlaybackState } from '../../src/simulated-server/playback';
import { startAlbum, startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { getPlayer, getQueue } from '../../src/simulated-server/server-state';
import type { Scenario } from '../support/scenario';

const LONG_NAME =
  'The very long name of a speaker in the guest room at the top of the stairs, next to the window that looks onto the garden';

export const scenarios: Scenario[] = [
  async (app, capture) => {
    startDemoPlayback(app.server);
    startAlbum(app.server, 'living-room', 'library://album/3');
    setPlaybackState(app.server, getQueue(app.server.state, 'living-room'), 'idle', 0);
    await app.signIn();
    await app.press('Rooms', 'tab');
    await capture('rooms');
    await app.press('Group speakers');
    await capture('speaker-picker');
    const resumeGrouping = app.server.suspendCommand('players/cmd/set_members');
    await app.press(/Living room/, 'checkbox');
    await app.press('Confirm');
    await capture('speaker-picker-pending');
    resumeGrouping();
    await app.press('Done');
    await app.press('Pause all');
    await capture('rooms-paused');
    app.server.setReachable(false);
    await capture('rooms-offline');
  },
  async (app, capture) => {
    const { state } = app.server;
    startDemoPlayback(app.server);
    Object.assign(getPlayer(state, 'dining-room'), { name: LONG_NAME, volume_control: 'none' });
    Object.assign(getPlayer(state, 'living-room'), { name: LONG_NAME, volume_level: 100 });
    getPlayer(state, 'kitchen').volume_muted = true;
    await app.signIn();
    await app.press('Rooms', 'tab');
    await capture('rooms-long-names');
    await app.press('Group speakers');
    await capture('speaker-picker-long-names');
    app.server.setReachable(false);
    await capture('speaker-picker-offline');
  },
  async (app, capture) => {
    startDemoPlayback(app.server);
    app.server.refuseCommand('players/cmd/set_members', 17, 'Living room is busy.');
    await app.signIn();
    await app.press('Open player');
    await app.press('Speakers');
    await app.press(/Living room/, 'checkbox');
    await app.press('Confirm');
    await app.waitForText('Couldn’t change the speakers');
    await capture('speaker-picker-refused');
  },
  async (app, capture) => {
    app.server.state.players.clear();
    await app.signIn();
    await app.press('Rooms', 'tab');
    await capture('rooms-empty');
  },
];
