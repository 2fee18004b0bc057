import { act, screen } from '@testing-library/react-native';
import { connectToServer } from '../../../tests/support/connect-client';
import { advanceTime, launchSignedInApp, press } from '../../../tests/support/render-app';
import { startDemoPlayback } from '../../simulated-server/demo/demo-server';

/** The library's version of the service's album Perihelion, once that has been a favorite. */
const ALBUM_URI = 'library://album/12';
const PLAYING_TRACK_URI = 'library://track/2';

async function setFavoriteElsewhere(server, uri: string, isFavorite: boolean) {
  const { client } = await connectToServer(server);
  const [media_type, library_item_id] = uri.split('/').slice(2);
  await act(() =>
    isFavorite
      ? client.sendCommand('music/favorites/add_item', { item: uri })
      : client.sendCommand('music/favorites/remove_item', { media_type, library_item_id }),
  );
  client.close();
  await advanceTime(2000);
}

async function favoriteServiceAlbum() {
  await press('Browse');
  await press(/^Perihelion/);
  await press('More options');
  await press('Favorite');
}

async function openPlayer(version) {
  const app = await launchSignedInApp({
    version,
    prepareServer(server) {
      server.state.mediaItems.get(PLAYING_TRACK_URI).favorite = true;
      startDemoPlayback(server);
    },
  });
  await press(/^Open player/);
  return app;
}

test("a service's item follows a change of its library version", async () => {
  const { server } = await launchSignedInApp();
  await favoriteServiceAlbum();
  await setFavoriteElsewhere(server, ALBUM_URI, false);
  expect(screen.getByRole('button', { name: 'Favorite' })).toBeOnTheScreen();
});

test("a service's item stays a favorite after a reconnection", async () => {
  const { server } = await launchSignedInApp();
  await favoriteServiceAlbum();
  server.closeConnections();
  await advanceTime(3000);
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test("the player's heart follows a removal on 2.7", async () => {
  const { server } = await openPlayer('2.7');
  await setFavoriteElsewhere(server, PLAYING_TRACK_URI, false);
  expect(screen.getByRole('button', { name: 'Favorite' })).not.toBeSelected();
});

test("a late reply does not replace another client's newer change", async () => {
  const { server } = await openPlayer('2.11');
  const setItem = server.commands['music/favorites/set_item'];
  server.commands['music/favorites/set_item'] = (...parameters) => {
    setItem(...parameters);
    return new Promise((resolve) => setTimeout(resolve, 1000));
  };
  await press('Favorite');
  await setFavoriteElsewhere(server, PLAYING_TRACK_URI, true);
  expect(screen.getByRole('button', { name: 'Favorite' })).toBeSelected();
});
