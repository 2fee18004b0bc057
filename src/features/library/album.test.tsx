import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
} from '../../../tests/support/render-app';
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

test('the header is drawn before the tracks arrive', async () => {
  const { server } = await launchSignedInApp();
  server.suspendCommand('music/albums/album_tracks');
  await press(/Blue Hour/);
  expect(screen.getByRole('heading', { name: 'Blue Hour' })).toBeOnTheScreen();
});

test("a member's album is sent to its leader's queue", async () => {
  const { server } = await launchSignedInApp({ prepareServer: startDemoPlayback });
  await press('Rooms', 'tab');
  await press(/Dining room/, 'radio');
  await press('Library', 'tab');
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

test('Retry loads albums that failed', async () => {
  let restoreCommand;
  await launchSignedInApp({
    prepareServer: (server) =>
      (restoreCommand = server.refuseCommand('music/albums/library_items', 17, 'Busy.')),
  });
  expect(screen.getByText('Busy.')).toBeOnTheScreen();
  restoreCommand();
  await press('Retry');
  expect(screen.getByRole('button', { name: /Blue Hour/ })).toBeOnTheScreen();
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
