import { addLongPlaylist } from '../../dev/server/playlist-fixtures';
import { createTestServer } from '../../dev/server/test-server';
import { connectToServer } from '../../tests/support/connect-client';
import { decodeValue } from './decoding';
import { mediaItemSchema } from './media-item';
import { getPlaylistTracks } from './playlists';

const COMMAND = 'music/playlists/playlist_tracks';
const GATEWAY_FRAME_LIMIT_BYTES = 4 * 1024 * 1024;
/** The size of one track from a real server. The simulated tracks are smaller. */
const TRACK_BYTE_COUNT = 2300;

async function readLongPlaylist(trackCount) {
  const server = createTestServer();
  const playlist = decodeValue(mediaItemSchema, addLongPlaylist(server.state, 'Long', trackCount));
  const { client } = await connectToServer(server);
  const tracks = await getPlaylistTracks(client, playlist);
  client.close();
  return { tracks, requests: server.getReceivedArguments(COMMAND) };
}

test('no page exceeds the frame limit of the server’s remote access gateway', async () => {
  const { requests } = await readLongPlaylist(3000);
  const maximumTrackCount = Math.max(...requests.map((args) => args!.limit as number));
  expect(maximumTrackCount * TRACK_BYTE_COUNT).toBeLessThan(GATEWAY_FRAME_LIMIT_BYTES);
});

test('pages join with no track missing or repeated', async () => {
  const { tracks } = await readLongPlaylist(1100);
  const expectedNames = Array.from({ length: 1100 }, (_, index) => `Song ${index + 1}`);
  expect(tracks.map(({ name }) => name)).toEqual(expectedNames);
});
