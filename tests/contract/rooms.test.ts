import { setGroupMuted, setGroupVolume, setPlayerVolume } from '../../src/connection/volume';
import { applySpeakerSelection, getLockReason } from '../../src/features/rooms/speaker-selection';
import { sendMemberChange } from '../../src/music-assistant/grouping';
import { getLibraryPage } from '../../src/music-assistant/library';
import { playMedia } from '../../src/music-assistant/queue-commands';
import { setUpContractSession } from './contract-session';
import { describeWithPlayers, setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget();

describeWithPlayers('rooms', () => {
  const fixture = setUpContractSession(target);
  let first, second, third;

  beforeEach(() => {
    [first, second, third] = target.playerIds;
  });

  const selectSpeakers = (roomId, selectedIds) =>
    applySpeakerSelection(fixture.session, roomId, selectedIds);

  /** Polls until `field` of the three players equals `expected`, and returns the players. */
  function waitForField(field, expected) {
    return waitUntil(async () => {
      const players = await fixture.readPlayers();
      return players.every((player, index) => player[field] === expected[index]) && players;
    });
  }

  async function playAlbum(roomId) {
    const [album] = (
      await getLibraryPage(target.client, { mediaType: 'album' }, { offset: 0, limit: 1 })
    ).items;
    await playMedia(target.client, roomId, { uris: [album.uri], option: 'replace' });
    await waitUntil(
      () => fixture.session.playback.getState().queues[roomId].playbackState === 'playing',
    );
  }

  test('a selection of three speakers makes two follow the first', async () => {
    await selectSpeakers(first, [first, second, third]);
    expect((await fixture.readPlayers()).map(({ leaderId }) => leaderId)).toEqual([
      null,
      first,
      first,
    ]);
  });

  test('adding an unknown player succeeds and changes nothing', async () => {
    await sendMemberChange(target.client, first, { addedIds: ['unknown-player'] });
    expect((await fixture.readPlayers())[0].memberIds).toEqual([]);
  });

  test('when the leader leaves, the music continues in the other two', async () => {
    await selectSpeakers(first, [first, second, third]);
    await playAlbum(first);
    expect(await selectSpeakers(first, [second, third])).toBe(second);
    await expect(
      waitForField('playbackState', ['idle', 'playing', 'playing']),
    ).resolves.toBeTruthy();
  });

  test('the leader of a playing group can join another room, and its music stays behind', async () => {
    await playAlbum(first);
    await selectSpeakers(first, [first, second]);
    await waitUntil(
      () => !fixture.session.playback.getState().players[third].compatibleIds.includes(first),
    );
    expect(getLockReason(fixture.session.playback.getState(), third, first)).toBeNull();
    expect(await selectSpeakers(third, [third, first])).toBe(third);
    await expect(waitForField('playbackState', ['idle', 'playing', 'idle'])).resolves.toBeTruthy();
  });

  test('group volume is proportional downward and upward', async () => {
    await selectSpeakers(first, [first, second, third]);
    await Promise.all(
      target.playerIds.map((id, index) => setPlayerVolume(fixture.session, id, 10 * (index + 1))),
    );
    await setGroupVolume(fixture.session, first, 15);
    await waitForField('volume', [5, 10, 15]);
    await setGroupVolume(fixture.session, first, 36);
    await expect(waitForField('volume', [12, 24, 36])).resolves.toBeTruthy();
  });

  test('muting a group leaves the speaker outside it', async () => {
    await selectSpeakers(first, [first, second]);
    await setGroupMuted(fixture.session, first, true);
    await expect(waitForField('isMuted', [true, true, false])).resolves.toBeTruthy();
    await setGroupMuted(fixture.session, first, false);
  });
});
