import { act, fireEvent, screen } from '@testing-library/react-native';
import { connectToServer } from '../../../tests/support/connect-client';
import { getScrollView, scrollToRow } from '../../../tests/support/library-driver';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
} from '../../../tests/support/render-app';
import { getRoomSelection } from '../../connection/selected-room';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';

describe.each(['2.7', '2.11'] as const)('on server %s', (version) => {
  test('Play starts the album in the chosen room', async () => {
    const { server } = await launchSignedInApp({ version });
    await press('Rooms', 'tab');
    await press(/Study/, 'radio');
    await press('Library', 'tab');
    await press(/Blue Hour/);
    await press('Play in Study');
    expect(server.state.players.get('study')).toMatchObject({
      playback_state: 'playing',
      current_media: { title: 'Low Tide Radio' },
    });
  });

  test('Shuffle starts a shuffled queue', async () => {
    const { server } = await launchSignedInApp({ version });
    await press(/Blue Hour/);
    await press('Shuffle');
    expect(server.state.queues.get('dining-room')).toMatchObject({
      isShuffled: true,
      playbackState: 'playing',
    });
  });
});

test('the header is drawn in the first frame, before the tracks arrive', async () => {
  const { server } = await launchSignedInApp();
  server.suspendCommand('music/albums/album_tracks');
  await fireEvent.press(screen.getByRole('button', { name: /Blue Hour/ }));
  expect(screen.getByRole('heading', { name: 'Blue Hour' })).toBeOnTheScreen();
});

test("a member's album is sent to its leader's queue", async () => {
  const { server, session } = await launchSignedInApp({ prepareServer: startDemoPlayback });
  await act(() => getRoomSelection(session).selectRoom('dining-room'));
  await press(/Cold Current/);
  await press('Play in Dining room + 1');
  expect(server.getReceivedArguments('player_queues/play_media')).toMatchObject([
    { queue_id: 'kitchen' },
  ]);
});

test('the selected room survives a relaunch', async () => {
  const { platform } = await launchSignedInApp();
  await press('Rooms', 'tab');
  await press(/Study/, 'radio');
  await launchApp(platform);
  await press(/Blue Hour/);
  expect(screen.getByRole('button', { name: 'Play in Study' })).toBeOnTheScreen();
});

test('a read that the socket interrupted loads after the reconnection', async () => {
  const { server } = await launchSignedInApp();
  const resumeCommand = server.suspendCommand('music/albums/album_tracks');
  await press(/Blue Hour/);
  server.closeConnections();
  resumeCommand();
  await advanceTime(1500);
  expect(screen.getByText('Low Tide Radio')).toBeOnTheScreen();
});

test('an album with two discs labels them', async () => {
  await launchSignedInApp();
  await press(/^Four Corners/);
  expect(screen.getAllByRole('heading', { name: /^Disc \d$/ })).toHaveLength(2);
});

describe.each(['2.7', '2.11'] as const)('the catalog of server %s', (version) => {
  test('an artist that no service ranks still has top tracks', async () => {
    await launchSignedInApp({ version });
    await press('Artists', 'radio');
    await scrollToRow(0);
    await press(/^Marlow Vane/);
    expect(screen.getByRole('button', { name: 'Low Tide Radio Blue Hour' })).toBeOnTheScreen();
  });

  test("an artist's album that only a service holds is listed once", async () => {
    await launchSignedInApp({ version });
    await press('Artists', 'radio');
    await scrollToRow(0);
    await press(/^Kepler Bloom/);
    await scrollToRow(0);
    expect(screen.getAllByRole('button', { name: /^(Perihelion|Slow Orbit) 20/ })).toHaveLength(2);
  });

  test("a service's folder lists its own albums", async () => {
    await launchSignedInApp({ version });
    await press('Browse');
    await press('Streamly · Work');
    await press('Albums');
    expect(screen.getByRole('button', { name: 'Desk Plants Soft Office' })).toBeOnTheScreen();
  });

  test("Browse's favorites row follows another client's change", async () => {
    const { server } = await launchSignedInApp({ version });
    await press('Browse');
    await scrollToRow(0, getScrollView(screen.getByText('Streamly · Work')));
    const getTileCount = () => screen.queryAllByRole('button', { name: /Wading Songs/ }).length;
    const previousTileCount = getTileCount();
    const { client } = await connectToServer(server);
    await client.sendCommand('music/favorites/add_item', { item: 'library://album/10' });
    await advanceTime(3000);
    expect(getTileCount()).toBe(previousTileCount + 1);
  });
});

test('a list in the order of last play follows a play', async () => {
  await launchSignedInApp();
  await press('Sort by: Title');
  await press('Last played', 'radio');
  await press(/^Cold Current/);
  await press(/^Play in/);
  await press('Back');
  await advanceTime(32_000);
  const [firstTile] = screen.getAllByRole('button', { name: /^(Cold Current|Blue Hour) ./ });
  expect(firstTile).toHaveTextContent(/Cold Current/);
});

test("Browse's row of recently played items follows a play", async () => {
  const { server } = await launchSignedInApp();
  await press('Browse');
  await scrollToRow(0, getScrollView(screen.getByText('Streamly · Work')));
  const { client } = await connectToServer(server);
  const args = { queue_id: 'study', media: ['library://album/10'], option: 'replace' };
  await client.sendCommand('player_queues/play_media', args);
  await advanceTime(32_000);
  expect(screen.getByText('Recently played')).toBeOnTheScreen();
});

test('a podcast resumes its started episode', async () => {
  const { server } = await launchSignedInApp();
  await press('Podcasts', 'radio');
  await press(/^Liner Notes/);
  await press('Resume in Dining room');
  expect(server.state.players.get('dining-room')?.current_media?.title).toBe('Recording the Sea');
});

test('a chapter starts the audiobook at that chapter', async () => {
  const { server } = await launchSignedInApp();
  await press('Audiobooks', 'radio');
  await press(/^The Lighthouse Ledger/);
  await press(/^A Light Below/);
  expect(server.state.queues.get('dining-room')?.elapsedSeconds).toBe(3 * 2460);
});

test('an album without tracks has no Play button', async () => {
  const { server } = await launchSignedInApp();
  server.commands['music/albums/album_tracks'] = () => Promise.resolve([]);
  await press(/Blue Hour/);
  expect(screen.getByText('No tracks')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Play in/ })).toBeNull();
});

test('an artist without music has no Play button', async () => {
  const { server } = await launchSignedInApp();
  for (const name of ['top_tracks', 'artist_tracks', 'artist_albums'])
    server.commands[`music/artists/${name}`] = () => Promise.resolve([]);
  await press('Artists', 'radio');
  await press('Casa Almendra');
  expect(screen.getByText('No music yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Play in/ })).toBeNull();
});

test("a playlist's row names its service account as a detail line does", async () => {
  await launchSignedInApp();
  await press('Playlists', 'radio');
  expect(
    screen.getByRole('button', { name: 'Fresh Ink Weekly Streamly · Work' }),
  ).toBeOnTheScreen();
});
