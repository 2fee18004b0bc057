import { getNowPlaying } from '../../src/connection/now-playing';
import { runRemoteCommand } from '../../src/features/surfaces';
import { getLibraryPage } from '../../src/music-assistant/library';
import { sendTransportCommand } from '../../src/music-assistant/player-commands';
import { getQueues, playMedia } from '../../src/music-assistant/queue-commands';
import { SURFACE_MESSAGE_VERSION } from '../../src/platform/surface-messages';
import { openSession } from '../support/open-session';
import { describeWithPlayers, setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget();

describeWithPlayers('a command from the watch, on a session that is still connecting', () => {
  let roomId: string;

  async function runCommand(action) {
    const session = openSession(target.client.endpoint, target.token);
    const command = {
      version: SURFACE_MESSAGE_VERSION,
      source: 'watch',
      action,
      sentAt: Date.now(),
      accountId: session.id,
      roomId,
    } as const;
    const commandError = await runRemoteCommand(session, command, false);
    return { commandError, nowPlaying: getNowPlaying(session.playback.getState(), roomId) };
  }

  const waitForQueue = (predicate) =>
    waitUntil(async () =>
      (await getQueues(target.client)).find((queue) => queue.id === roomId && predicate(queue)),
    );

  beforeEach(async () => {
    roomId = target.playerIds[0]!;
    const range = { offset: 0, limit: 2 };
    const { items } = await getLibraryPage(target.client, { mediaType: 'album' }, range);
    const uris = items.map(({ uri }) => uri);
    await playMedia(target.client, roomId, { uris, option: 'replace', isShuffled: false });
    await waitForQueue((queue) => queue.playbackState === 'playing');
  });

  afterEach(() => sendTransportCommand(target.client, roomId, 'stop'));

  test('Pause stops the room', async () => {
    expect((await runCommand('pause')).commandError).toBeNull();
    await waitForQueue((queue) => queue.playbackState !== 'playing');
  });

  test('Next resolves after the server has announced the next track', async () => {
    const { nextItem } = await waitForQueue((queue) => queue.nextItem !== null);
    expect(await runCommand('next')).toMatchObject({
      commandError: null,
      nowPlaying: { title: nextItem!.name },
    });
  });
});
