import { fireEvent, screen } from '@testing-library/react-native';
import { scrollToRow } from '../../../tests/support/library-driver';
import { advanceTime, launchSignedInApp, press } from '../../../tests/support/render-app';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';

const TRACK_URI = 'library://track/3';
const getItem = (server, uri) => server.state.mediaItems.get(uri);
const getImageUris = () =>
  screen
    .queryAllByTestId('cached-image', { includeHiddenElements: true })
    .map((image) => image.props.source.uri);

async function openTrackMenu(options = {}) {
  const app = await launchSignedInApp(options);
  await press(/^Blue Hour/);
  await scrollToRow(0);
  await press('More options for The Ferry Home');
  return app;
}

/** Leaves one track, whose own image is `track-art` and whose album's is `blue-hour`. */
async function showTrackWithImage(version, path: string | null) {
  await launchSignedInApp({
    version,
    prepareServer(server) {
      const track = getItem(server, TRACK_URI);
      track.metadata.images = [{ type: 'thumb', path, proxy_id: path && 'track-art' }];
      server.state.mediaItems = new Map([[TRACK_URI, track]]);
    },
  });
  await press('Tracks', 'radio');
}

function failImage() {
  return fireEvent(screen.getByTestId('cached-image', { includeHiddenElements: true }), 'error');
}

describe.each(['2.7', '2.11'] as const)('on server %s', (version) => {
  test('Favorite is saved on the server', async () => {
    const { server } = await openTrackMenu({ version });
    await press('Favorite');
    expect(getItem(server, TRACK_URI).favorite).toBe(true);
  });

  test("removing a service item's favorite clears its library version, without a dislike", async () => {
    const { server } = await launchSignedInApp({ version });
    await press('Browse');
    await press(/^Perihelion/);
    await press('More options');
    await press('Favorite');
    await press('Remove from favorites');
    expect(getItem(server, 'library://album/12')).toMatchObject({
      name: 'Perihelion',
      favorite: null,
    });
  });

  test('a local image file loads through the proxy', async () => {
    await showTrackWithImage(version, '/music/track-art.flac');
    expect(getImageUris()).toEqual([expect.stringMatching(/:8095\/imageproxy.*track-art/)]);
  });

  test("an image with a null path is replaced by the album's", async () => {
    await showTrackWithImage(version, null);
    expect(getImageUris()).toEqual([expect.stringContaining('blue-hour')]);
  });

  test("an image that fails is replaced by the album's, then by the placeholder", async () => {
    await showTrackWithImage(version, '/music/track-art.flac');
    await failImage();
    expect(getImageUris()).toEqual([expect.stringContaining('blue-hour')]);
    await failImage();
    await advanceTime(60_000);
    expect(getImageUris()).toEqual([]);
  });
});

test('a favorite is visible before the server answers', async () => {
  const { server } = await openTrackMenu();
  server.suspendCommand('music/favorites/set_item');
  await fireEvent.press(screen.getByRole('button', { name: 'Favorite' }));
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('a refused favorite is withdrawn with the reason', async () => {
  const { server } = await openTrackMenu();
  server.refuseCommand('music/favorites/set_item', 22, 'Guests cannot do this.');
  await press('Favorite');
  expect(screen.getByRole('button', { name: 'Favorite' })).toBeOnTheScreen();
  expect(screen.getByText('Guests cannot do this.')).toBeOnTheScreen();
});

test('a second toggle waits for the first', async () => {
  const { server } = await openTrackMenu();
  server.suspendCommand('music/favorites/set_item');
  await press('Favorite');
  await press('Remove from favorites');
  expect(server.getReceivedArguments('music/favorites/set_item')).toHaveLength(1);
});

test('a favorite set on another device appears in the open menu', async () => {
  const { server } = await openTrackMenu();
  server.emitEvent('favorite_updated', TRACK_URI, { uri: TRACK_URI, favorite: true });
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('Add to queue appends the track', async () => {
  const { server } = await openTrackMenu({ prepareServer: startDemoPlayback });
  await press('Add to queue');
  expect(server.state.queues.get('kitchen')!.items.at(-1)!.media_item.uri).toBe(TRACK_URI);
});

test('Go to artist opens the artist', async () => {
  await openTrackMenu();
  await press(/^Go to artist/);
  expect(screen.getByRole('heading', { name: 'Top tracks' })).toBeOnTheScreen();
});

test("Go to album loads the rest of the album's header", async () => {
  await launchSignedInApp();
  await press('Tracks', 'radio');
  await scrollToRow(0);
  await press('More options for Apogee');
  await press(/^Go to album/);
  expect(screen.getByRole('link', { name: 'Kepler Bloom' })).toBeOnTheScreen();
});

test('commands are disabled while offline', async () => {
  const { server } = await openTrackMenu();
  server.setReachable(false);
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Play next' })).toBeDisabled();
});
