import { getLibraryPage } from '../../src/music-assistant/library';
import type { MediaItem } from '../../src/music-assistant/media-item';
import {
  addPlaylistTracks,
  BUILTIN_PROVIDER_ID,
  createPlaylist,
  deletePlaylist,
  getLibraryPlaylists,
  getPlaylist,
  getPlaylistTracks,
  movePlaylistTrack,
  removePlaylistTrack,
  renamePlaylist,
} from '../../src/music-assistant/playlists';
import { searchLibrary } from '../../src/music-assistant/search';
import { waitForTask } from '../../src/music-assistant/tasks';
import { setUpContractTarget } from './contract-target';

// A real server can keep a task pending for a minute.
jest.setTimeout(120_000);

const target = setUpContractTarget();
const getClient = () => Promise.resolve(target.client);

let playlist: MediaItem;
let libraryTracks: MediaItem[];

const listTracks = () => getPlaylistTracks(target.client, playlist, { bypassesCache: true });
const listNames = async () => (await listTracks()).map(({ name }) => name);
const getNames = (...indexes: number[]) => indexes.map((index) => libraryTracks[index]!.name);

async function addUris(uris: string[]) {
  await waitForTask(await addPlaylistTracks(target.client, playlist, uris), getClient);
}

beforeEach(async () => {
  const page = await getLibraryPage(target.client, { mediaType: 'track' }, { offset: 0, limit: 3 });
  libraryTracks = page.items as MediaItem[];
  playlist = await createPlaylist(target.client, `Contract ${Date.now()}`, BUILTIN_PROVIDER_ID);
  await addUris(libraryTracks.map(({ uri }) => uri));
});

describe('an existing playlist', () => {
  afterEach(() => deletePlaylist(target.client, playlist));

  test('is listed as editable, with its service and its owner', async () => {
    const listed = (await getLibraryPlaylists(target.client)).find(
      ({ uri }) => uri === playlist.uri,
    );
    expect(listed).toMatchObject({
      isEditable: true,
      providerInstanceIds: [BUILTIN_PROVIDER_ID],
      access: playlist.access,
    });
  });

  test('lists added tracks in order, from position 1', async () => {
    expect(await listTracks()).toMatchObject(
      libraryTracks.map(({ name }, index) => ({ name, position: index + 1 })),
    );
  });

  test('skips a track that it already has', async () => {
    await addUris([libraryTracks[0]!.uri]);
    expect(await listNames()).toEqual(getNames(0, 1, 2));
  });

  test('lists nothing for an unknown track, and reports no error', async () => {
    await addUris(['library://track/99999999']);
    expect(await listNames()).toEqual(getNames(0, 1, 2));
  });

  test('that is read-only refuses an addition through the task', async () => {
    const playlists = await getLibraryPlaylists(target.client);
    const readOnlyPlaylist = playlists.find(({ isEditable }) => !isEditable)!;
    const task = await addPlaylistTracks(target.client, readOnlyPlaylist, [libraryTracks[0]!.uri]);
    await expect(waitForTask(task, getClient)).rejects.toMatchObject({
      details: expect.stringMatching(/not editable/),
    });
  });

  test('takes back a removed track by the URI that it listed', async () => {
    const removedTrack = (await listTracks())[1]!;
    await waitForTask(await removePlaylistTrack(target.client, playlist, removedTrack), getClient);
    await addUris([removedTrack.uri]);
    expect(await listNames()).toEqual(getNames(0, 2, 1));
  });

  test('refuses a removal whose URI is at another position', async () => {
    const outdatedTrack = { ...(await listTracks())[1]!, position: 1 };
    await expect(removePlaylistTrack(target.client, playlist, outdatedTrack)).rejects.toMatchObject(
      {
        code: 3,
      },
    );
  });

  test('moves a track to its final position', async () => {
    await movePlaylistTrack(target.client, playlist, (await listTracks())[0]!, 2);
    expect(await listNames()).toEqual(getNames(1, 0, 2));
  });

  test('keeps its tracks under a new name', async () => {
    const name = `${playlist.name} renamed`;
    await renamePlaylist(target.client, playlist, name);
    expect((await getPlaylist(target.client, playlist)).name).toBe(name);
    expect(await listNames()).toEqual(getNames(0, 1, 2));
  });
});

test('a deleted playlist is not found', async () => {
  await deletePlaylist(target.client, playlist);
  await expect(getPlaylist(target.client, playlist)).rejects.toMatchObject({ code: 2 });
});

test('a repeated search no longer lists a deleted playlist', async () => {
  const request = { query: playlist.name, mediaTypes: ['playlist', 'album'] as const, limit: 5 };
  const hitsBefore = await searchLibrary(target.client, request);
  await deletePlaylist(target.client, playlist);
  expect([hitsBefore.length, (await searchLibrary(target.client, request)).length]).toEqual([1, 0]);
});
