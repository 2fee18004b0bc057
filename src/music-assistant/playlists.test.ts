import { addLongPlaylist } from '../../dev/server/playlist-fixtures';
import { createTestServer } from '../../dev/server/test-server';
import { connectToServer } from '../../tests/support/connect-client';
import { decodeValue } from './decoding';
import { mediaItemSchema } from './media-item';
import { getPlaylistTracks } from './playlists';

async function readLongPlaylist(trackCount, options?) {
  const server = createTestServer();
  const playlist = decodeValue(mediaItemSchema, addLongPlaylist(server.state, 'Long', trackCount));
  const { client } = await connectToServer(server);
  const tracks = await getPlaylistTracks(client, playlist, options);
  client.close();
  const requests = server.getReceivedArguments('music/playlists/playlist_tracks');
  return { names: tracks.map(({ name }) => name), requestCount: requests.length };
}

test('a playlist of 3,000 tracks is read in one request', async () => {
  expect((await readLongPlaylist(3000)).requestCount).toBe(1);
});

test('pages of both sizes join with no track missing or repeated', async () => {
  const { names } = await readLongPlaylist(5600, { onProgress: () => undefined });
  expect(names).toEqual(Array.from({ length: 5600 }, (_, index) => `Song ${index + 1}`));
});
