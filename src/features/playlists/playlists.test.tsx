import { act, fireEvent, screen } from '@testing-library/react-native';
import { addLongPlaylist } from '../../../dev/server/playlist-fixtures';
import { getRowNames, getScrollView } from '../../../tests/support/library-driver';
import { advanceTime, launchSignedInApp, press, typeText } from '../../../tests/support/render-app';
import { decodeValue } from '../../music-assistant/decoding';
import { mediaItemSchema } from '../../music-assistant/media-item';
import { getPlaylistTracks } from '../../simulated-server/catalog';
import { setEntries } from '../../simulated-server/playlists';

const OWN_PLAYLIST = 'library://playlist/2';
const OWN_TRACK_NAMES = [
  'Deep Blue Nothing',
  'Blue Door',
  'Primary Blue',
  'Midnight Blue Line',
  'Bluebell Wood',
];
const SERVICE_PLAYLIST = 'library://playlist/3';
const READ_ONLY_PLAYLIST = 'library://playlist/4';
const MARIGOLD = 'Marigold';

type App = Awaited<ReturnType<typeof launchSignedInApp>>;

function findItem({ server }: App, uriOrName: string) {
  const items = [...server.state.mediaItems.values()];
  const wireItem = items.find(({ uri, name }) => uri === uriOrName || name === uriOrName);
  return decodeValue(mediaItemSchema, wireItem);
}

async function showPlaylist(app: App, uriOrName: string) {
  const playlist = findItem(app, uriOrName);
  await act(() => app.services.navigator.pushScreen({ name: 'playlist', params: { playlist } }));
  await advanceTime();
}

async function openPlaylist(options?: Parameters<typeof launchSignedInApp>[0], uri = OWN_PLAYLIST) {
  const app = await launchSignedInApp(options);
  await showPlaylist(app, uri);
  return app;
}

async function openAddToPlaylist(app: App, itemName: string) {
  const item = findItem(app, itemName);
  await act(() => app.services.navigator.openModal({ name: 'addToPlaylist', params: { item } }));
  await advanceTime();
}

async function addToPlaylist(app: App, itemName: string, playlistName = /Out of the Blue/) {
  await openAddToPlaylist(app, itemName);
  await press(playlistName);
  await advanceTime(400);
}

async function removeTrack(name: string) {
  await press(`More options for ${name}`);
  await press('Remove from playlist');
  await advanceTime(400);
}

async function moveTrackDown(name: string) {
  await press('More options');
  await press('Reorder');
  await fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceTime();
}

const getServerTrackNames = ({ server }: App, uri = OWN_PLAYLIST) =>
  getPlaylistTracks(server.state, uri).map(({ name }) => name);

const omitName = (name: string) => OWN_TRACK_NAMES.filter((other) => other !== name);

async function getOfferedEdits() {
  await press('More options');
  return ['Reorder', 'Rename', 'Delete playlist'].filter((name) =>
    screen.queryByRole('button', { name }),
  );
}

describe.each(['2.7', '2.11'] as const)('on server %s', (version) => {
  test('all 1,200 tracks of a playlist load', async () => {
    await openPlaylist(
      { version, prepareServer: ({ state }) => void addLongPlaylist(state, 'Marathon', 1200) },
      'Marathon',
    );
    expect(screen.getByText(/^1,200 tracks/)).toBeOnTheScreen();
  });

  test('adding an album reports only the tracks that were added', async () => {
    const app = await launchSignedInApp({ version });
    await addToPlaylist(app, 'Cold Current');
    expect(screen.getByText('Added 7 tracks to Out of the Blue')).toBeOnTheScreen();
  });

  test('an addition that succeeds but adds nothing says so', async () => {
    const app = await launchSignedInApp({ version });
    await addToPlaylist(app, MARIGOLD, /Night Drive/);
    expect(screen.getByText('Nothing was added to Night Drive')).toBeOnTheScreen();
  });

  test('removal hits the chosen track after the list changed elsewhere', async () => {
    const app = await openPlaylist({ version });
    app.server.state.playlistEntries.get(OWN_PLAYLIST)!.shift();
    await removeTrack('Primary Blue');
    expect(getServerTrackNames(app)).toEqual(omitName('Primary Blue').slice(1));
  });

  test("a refused removal shows the server's message and keeps the track", async () => {
    const app = await openPlaylist({ version });
    app.server.state.mediaItems.get(OWN_PLAYLIST)!.is_editable = false;
    await removeTrack('Blue Door');
    expect(screen.getByText('Playlist Out of the Blue is not editable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'More options for Blue Door' })).toBeOnTheScreen();
  });

  test('a new playlist on the chosen service receives the track', async () => {
    const app = await launchSignedInApp({ version });
    await openAddToPlaylist(app, MARIGOLD);
    await press('New playlist');
    await typeText('Name', '  Road\ntrip ');
    await press(/Home library/, 'radio');
    await press('Create');
    await advanceTime(400);
    const playlist = findItem(app, 'Road trip');
    expect(playlist.providerInstanceIds).toEqual(['filesystem_local--home']);
    expect(getServerTrackNames(app, playlist.uri)).toEqual([MARIGOLD]);
  });
});

test('a track plays the playlist from that track', async () => {
  const { server } = await openPlaylist();
  await press(/^Primary Blue/);
  expect(server.state.players.get('dining-room')?.current_media?.title).toBe('Primary Blue');
});

test('a change on the server appears without a refresh', async () => {
  const app = await openPlaylist();
  const { server } = app;
  setEntries(server, server.state.mediaItems.get(OWN_PLAYLIST)!, [findItem(app, MARIGOLD).uri]);
  await advanceTime();
  expect(screen.getByText(MARIGOLD)).toBeOnTheScreen();
});

test('the item menu leads to Add to playlist', async () => {
  await openPlaylist();
  await press('More options for Blue Door');
  await press('Add to playlist');
  expect(screen.getByRole('button', { name: /Dinner at Eight/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Fresh Ink Weekly/ })).toBeNull();
});

test('an addition that is pending for 59 s is visible, and the next one waits for it', async () => {
  const app = await openPlaylist();
  app.server.state.taskDelayMs = 59_000;
  await addToPlaylist(app, MARIGOLD);
  app.server.state.taskDelayMs = 0;
  await addToPlaylist(app, 'Lanterns');
  await advanceTime(55_000);
  expect(screen.getByText('Adding “Marigold”…')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.queryByText(/^Adding/)).toBeNull();
  expect(getServerTrackNames(app)).toEqual([...OWN_TRACK_NAMES, MARIGOLD, 'Lanterns']);
});

test('a task that ends while the socket is closed is still reported', async () => {
  const app = await launchSignedInApp();
  app.server.state.taskDelayMs = 500;
  await addToPlaylist(app, MARIGOLD);
  app.server.closeConnections();
  await advanceTime(11_000);
  expect(screen.getByText('Added “Marigold” to Out of the Blue')).toBeOnTheScreen();
});

test('two quick removals each hit their own track', async () => {
  const app = await openPlaylist();
  app.server.state.taskDelayMs = 3000;
  await removeTrack('Blue Door');
  await removeTrack('Primary Blue');
  expect(screen.getAllByText('Removing…')).toHaveLength(2);
  await advanceTime(7000);
  expect(getServerTrackNames(app)).toEqual(omitName('Blue Door').toSpliced(1, 1));
});

test('a removal that succeeds without removing is reported as failed', async () => {
  const { server } = await openPlaylist({ version: '2.7' });
  server.commands['music/playlists/remove_playlist_tracks'] = () => null;
  await removeTrack('Blue Door');
  expect(screen.getByText('Couldn’t remove “Blue Door”')).toBeOnTheScreen();
});

test('an addition whose result cannot be loaded is not reported as failed', async () => {
  const app = await launchSignedInApp();
  app.server.state.taskDelayMs = 1000;
  await addToPlaylist(app, MARIGOLD);
  app.server.refuseCommand('music/playlists/playlist_tracks', 17, 'Busy.');
  await advanceTime(1000);
  expect(screen.getByText('Your change to Out of the Blue was sent')).toBeOnTheScreen();
});

test('a playlist created from the library opens', async () => {
  await launchSignedInApp();
  await press('Playlists', 'radio');
  await press('New playlist');
  await typeText('Name', 'Indigo');
  await press('Create');
  expect(screen.getByRole('heading', { name: 'Indigo' })).toBeOnTheScreen();
});

test('a blank name is refused before anything is sent', async () => {
  const app = await launchSignedInApp();
  await openAddToPlaylist(app, MARIGOLD);
  await press('New playlist');
  await typeText('Name', '  ');
  await press('Create');
  expect(screen.getByText('Give the playlist a name.')).toBeOnTheScreen();
  expect(app.server.getReceivedArguments('music/playlists/create_playlist')).toEqual([]);
});

test('Undo returns a removed track to its position', async () => {
  const app = await openPlaylist();
  await removeTrack('Blue Door');
  await press('Undo');
  await advanceTime(400);
  expect(getServerTrackNames(app)).toEqual(OWN_TRACK_NAMES);
});

test('a move reorders the playlist on the server', async () => {
  const app = await openPlaylist();
  await moveTrackDown('Deep Blue Nothing');
  expect(getServerTrackNames(app).slice(0, 2)).toEqual(['Blue Door', 'Deep Blue Nothing']);
});

test("a refused move shows the server's message", async () => {
  const { server } = await openPlaylist();
  server.refuseCommand('music/playlists/move_playlist_track', 24, 'Still being reordered.');
  await moveTrackDown('Deep Blue Nothing');
  expect(screen.getByText('Still being reordered.')).toBeOnTheScreen();
  expect(screen.queryByText('Moving…')).toBeNull();
});

test('a renamed playlist shows its new name', async () => {
  await openPlaylist();
  await press('More options');
  await press('Rename');
  await typeText('Name', 'Indigo');
  await press('Save');
  expect(screen.getByRole('heading', { name: 'Indigo' })).toBeOnTheScreen();
});

test('a refused name stays in the form', async () => {
  const { server } = await openPlaylist();
  server.refuseCommand('music/playlists/update', 3, 'Invalid name.');
  await press('More options');
  await press('Rename');
  await typeText('Name', 'AC/DC');
  await press('Save');
  expect(screen.getByText('Invalid name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('AC/DC');
});

test('deleting needs a confirmation and closes the screen', async () => {
  const { server, services } = await openPlaylist();
  await press('More options');
  await press('Delete playlist');
  expect(server.state.mediaItems.has(OWN_PLAYLIST)).toBe(true);
  await press('Delete');
  expect(server.state.mediaItems.has(OWN_PLAYLIST)).toBe(false);
  expect(services.navigator.store.getState().stacks.library).toEqual([]);
});

test.each([
  ['2.11', 'user', OWN_PLAYLIST, ['Reorder', 'Rename', 'Delete playlist']],
  ['2.11', 'user', SERVICE_PLAYLIST, ['Delete playlist']],
  ['2.11', 'admin', READ_ONLY_PLAYLIST, []],
  ['2.11', 'guest', OWN_PLAYLIST, []],
  ['2.7', 'user', OWN_PLAYLIST, ['Delete playlist']],
  ['2.7', 'admin', OWN_PLAYLIST, ['Rename', 'Delete playlist']],
] as const)('on %s the role %s may apply to %s: %j', async (version, role, uri, expected) => {
  await openPlaylist(
    { version, prepareServer: ({ state }) => void (state.users[0]!.user.role = role) },
    uri,
  );
  expect(await getOfferedEdits()).toEqual(expected);
});

test.each([
  [false, []],
  [true, ['Reorder']],
])("another user's playlist with collaborative=%s offers %j", async (collaborative, expected) => {
  await openPlaylist({
    prepareServer({ state }) {
      state.mediaItems.get(OWN_PLAYLIST)!.access = { owner: 'neighbor', collaborative };
    },
  });
  expect(await getOfferedEdits()).toEqual(expected);
});

test('a custom role gets the edits that its scopes allow', async () => {
  await openPlaylist({
    prepareServer({ state, commands }) {
      state.users[0]!.user.role = 'children';
      commands['auth/scopes'] = () => ({ children: ['library.read'] });
    },
  });
  expect(await getOfferedEdits()).toEqual([]);
});

test('a pull shows a change that the service did not report', async () => {
  const app = await openPlaylist();
  const { playlistEntries } = app.server.state;
  playlistEntries.set(OWN_PLAYLIST, playlistEntries.get(OWN_PLAYLIST).slice(1));
  await act(() => getScrollView().props.refreshControl.props.onRefresh());
  await advanceTime();
  expect(getRowNames()).toEqual(OWN_TRACK_NAMES.slice(1));
});
