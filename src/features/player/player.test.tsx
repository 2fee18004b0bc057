import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { startExternalSource, startQueue } from '../../../dev/server/playback-scenarios';
import { launchPlayer, performDrag } from '../../../tests/support/player';
import { advanceTime, launchSignedInApp, press } from '../../../tests/support/render-app';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';
import { publishQueue } from '../../simulated-server/playback';
import { serializeQueue } from '../../simulated-server/queue-state';

const queryButton = (name) => screen.queryByRole('button', { name });
const launchWithQueue = (options, version?) =>
  launchPlayer({ version, prepareServer: (server) => startQueue(server, options) });

describe('opening', () => {
  test('an upward drag on the mini player opens the player', async () => {
    await launchSignedInApp({ prepareServer: startDemoPlayback });
    await performDrag('expand-player', { translationY: -400 });
    expect(queryButton('Close player')).toBeOnTheScreen();
  });

  test('a short drag returns to the mini player', async () => {
    await launchSignedInApp({ prepareServer: startDemoPlayback });
    await performDrag('expand-player', { translationY: -40 });
    expect(queryButton('Close player')).toBeNull();
  });

  test('the status bar becomes light', async () => {
    await launchSignedInApp({ prepareServer: startDemoPlayback });
    const pushStackEntry = jest.spyOn(StatusBar, 'pushStackEntry');
    await press('Open player');
    expect(pushStackEntry).toHaveBeenLastCalledWith(
      expect.objectContaining({ barStyle: 'light-content' }),
    );
  });
});

describe('music', () => {
  test('acceptance 6: Repeat cycles through all, one and off', async () => {
    const { queue } = await launchPlayer();
    for (const [label, repeatMode] of [
      ['All', 'all'],
      ['One', 'one'],
      ['Off', 'off'],
    ]) {
      await press('Repeat');
      expect(queryButton('Repeat')).toHaveAccessibilityValue({ text: label });
      expect(queue.repeatMode).toBe(repeatMode);
    }
  });

  test("a refused Shuffle rolls back and shows the server's message", async () => {
    const { server } = await launchPlayer();
    server.refuseCommand('player_queues/shuffle', 12, 'The order is fixed.');
    await press('Shuffle');
    expect(queryButton('Shuffle')).not.toBeSelected();
    expect(screen.getByText('The order is fixed.')).toBeOnTheScreen();
  });

  test('the time advances without events', async () => {
    await launchPlayer();
    await advanceTime(1000);
    await advanceTime(1000);
    expect(screen.getByText('1:40')).toBeOnTheScreen();
  });

  test('the seek bar catches up after the device has slept', async () => {
    const { platform } = await launchWithQueue({ elapsedSeconds: 0 });
    await act(() => platform.appLifecycle.setActive(false));
    jest.setSystemTime(Date.now() + 111_000);
    await act(() => platform.appLifecycle.setActive(true));
    await advanceTime();
    const { transform } = screen.getByTestId('seek-fill').props.jestAnimatedStyle.value;
    expect(transform).toEqual([{ scaleX: expect.closeTo(0.5, 1) }]);
  });

  test('a drag on the seek bar seeks once, relative to its start', async () => {
    const { server } = await launchWithQueue({ elapsedSeconds: 10 });
    await fireEvent(screen.getByTestId('seek-bar'), 'layout', {
      nativeEvent: { layout: { width: 222 } },
    });
    await performDrag('seek-drag', { translationX: 50 });
    expect(server.getReceivedArguments('players/cmd/seek')).toEqual([
      { player_id: 'kitchen', position: 60 },
    ]);
  });

  test.each([
    ['2.11', 4, 1],
    ['2.7', 4, 1],
    ['2.11', 2, 0],
  ])(
    'on %s, Previous after %i s plays index %i from its start',
    async (version, elapsedSeconds, expectedIndex) => {
      const { queue } = await launchWithQueue(
        { itemCount: 3, currentIndex: 1, elapsedSeconds },
        version,
      );
      await press('Previous');
      expect(queue).toMatchObject({ currentIndex: expectedIndex, elapsedSeconds: 0 });
    },
  );

  test('Next stays enabled when the server withholds the next item', async () => {
    const { server, queue } = await launchPlayer();
    await act(() =>
      server.emitEvent('queue_updated', queue.id, { ...serializeQueue(queue), next_item: null }),
    );
    await advanceTime();
    expect(queryButton('Next')).toBeEnabled();
  });

  test('a guest is not offered Favorite, which the server would refuse', async () => {
    await launchPlayer({
      prepareServer(server) {
        startDemoPlayback(server);
        server.state.users[0].user.role = 'guest';
      },
    });
    expect(queryButton('Favorite')).toBeNull();
  });

  test('the audio format is shown', async () => {
    await launchPlayer();
    expect(screen.getByText('FLAC · 24-bit · 96 kHz')).toBeOnTheScreen();
  });

  test("the menu opens the track's album", async () => {
    await launchPlayer();
    await press('More');
    await press(/Go to album/);
    expect(queryButton('Play in Kitchen + 1')).toBeOnTheScreen();
  });

  test('the controls are disabled while the server is unreachable', async () => {
    const { server } = await launchPlayer();
    server.setReachable(false);
    await advanceTime();
    for (const name of ['Pause', 'Previous', 'Next', 'Repeat', 'Sleep timer', 'Transfer'])
      expect(queryButton(name)).toBeDisabled();
  });
});

describe('other media', () => {
  test('live radio has no seek bar, Shuffle or Next', async () => {
    await launchWithQueue({ mediaType: 'radio' });
    expect(screen.queryByRole('slider', { name: 'Position' })).toBeNull();
    expect([queryButton('Shuffle'), queryButton('Next')]).toEqual([null, null]);
  });

  test('live radio shows the song that the station names', async () => {
    const { server, queue } = await launchWithQueue({ mediaType: 'radio' });
    queue.items[0].streamdetails.stream_metadata = { title: 'Night Bus', artist: 'Oda Lune' };
    await act(() => publishQueue(server, queue));
    await advanceTime();
    expect(queryButton(/Night Bus.*Oda Lune/)).toBeOnTheScreen();
  });

  test.each([
    ['podcast_episode', 'Skip forward 30 seconds', 40],
    ['audiobook', 'Skip back 15 seconds', 0],
  ])('for %s at 10 s, "%s" seeks to %i s', async (mediaType, label, expectedSeconds) => {
    const { queue } = await launchWithQueue({ mediaType, elapsedSeconds: 10 });
    await press(label);
    expect(queue.elapsedSeconds).toBe(expectedSeconds);
  });

  describe('Spotify Connect over an old queue', () => {
    const prepareServer = (server) => {
      startQueue(server, { itemCount: 5 });
      startExternalSource(server, { canSkip: false });
    };

    test('shows the external track and its source', async () => {
      await launchPlayer({ prepareServer });
      expect(queryButton(/Paper Kites Over Leith/)).toBeOnTheScreen();
      expect(screen.getByText('Playing from Spotify Connect')).toBeOnTheScreen();
    });

    test('offers only the controls that the source supports', async () => {
      await launchPlayer({ prepareServer });
      expect(
        ['Pause', 'Next', 'Previous', 'Shuffle', 'Queue', 'Transfer'].filter(queryButton),
      ).toEqual(['Pause']);
      expect(screen.getByRole('slider', { name: 'Position' })).toBeDisabled();
    });
  });
});

describe('lyrics', () => {
  test.each(['2.11', '2.7'])('on %s, the highlight follows the music', async (version) => {
    await launchPlayer({ version });
    await press('Lyrics');
    await advanceTime(7000);
    expect(
      screen.getByRole('button', { name: 'The green ones are for coming home', selected: true }),
    ).toBeOnTheScreen();
  });

  test('a tap on a line seeks to it', async () => {
    const { queue } = await launchPlayer();
    await press('Lyrics');
    await press('A radio turned low');
    expect(queue.elapsedSeconds).toBe(144);
  });

  test('a track without lyrics says so', async () => {
    await launchWithQueue({});
    await press('Lyrics');
    expect(screen.getByText('No lyrics')).toBeOnTheScreen();
  });
});

describe('sleep timer', () => {
  test('the player shows the remaining time', async () => {
    await launchPlayer();
    await press('Sleep timer');
    await press('30 minutes');
    expect(queryButton('Sleep timer')).toHaveAccessibilityValue({ text: '30 min' });
  });

  test('it can be turned off', async () => {
    const { server } = await launchPlayer();
    await press('Sleep timer');
    await press('When this one ends');
    await press('Sleep timer');
    await press('Turn off timer');
    expect(server.state.players.get('kitchen')?.sleep_timer_expires_at).toBeNull();
  });

  test('a timer for the end of a paused track is shown', async () => {
    const prepareServer = (server) => {
      startDemoPlayback(server);
      server.state.players.get('kitchen').sleep_timer_mode = 'end_of_item';
    };
    await launchPlayer({ prepareServer });
    expect(queryButton('Sleep timer')).toHaveAccessibilityValue({ text: '1 track' });
  });

  test('2.7 does not offer it', async () => {
    await launchPlayer({ version: '2.7' });
    expect(queryButton('Sleep timer')).toBeNull();
  });
});
