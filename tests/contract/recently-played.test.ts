import { playInRoom } from '../../src/connection/play-in-room';
import { seekTo } from '../../src/connection/transport';
import { getAlbumTracks } from '../../src/music-assistant/item-contents';
import { getLibraryPage, getRecentlyPlayed } from '../../src/music-assistant/library';
import { setUpContractSession } from './contract-session';
import { describeWithPlayers, setUpContractTarget, waitUntil } from './contract-target';

const target = setUpContractTarget();

describeWithPlayers('recently played', () => {
  const fixture = setUpContractSession(target);

  test('an album is listed, without its artist, once one of its tracks has ended', async () => {
    const { client, playerIds } = target;
    const { session } = fixture;
    const query = { mediaType: 'album' } as const;
    const [album] = (await getLibraryPage(client, query, { offset: 0, limit: 1 })).items;
    const [track] = await getAlbumTracks(client, album);
    const getUris = async () => (await getRecentlyPlayed(client, 50)).map(({ uri }) => uri);
    const otherUris = (await getUris()).filter((uri) => uri !== album.uri);

    await playInRoom(session, playerIds[0], {
      uris: [album.uri],
      option: 'replace',
      isShuffled: false,
    });
    await waitUntil(
      () => session.playback.getState().queues[playerIds[0]].playbackState === 'playing',
    );
    await seekTo(session, playerIds[0], track.durationSeconds - 6);

    await waitUntil(async () => (await getUris())[0] === album.uri);
    expect(await getUris()).toEqual([album.uri, ...otherUris]);
  }, 60_000);
});
