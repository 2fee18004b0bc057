import { act, fireEvent, screen } from '@testing-library/react-native';
import { serveLargeLibrary } from '../../../dev/server/large-library';
import {
  advanceFrames,
  getRowNames,
  getScrollView,
  resizeViewport,
  scrollToRow,
  touchIndexBar,
} from '../../../tests/support/library-driver';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
} from '../../../tests/support/render-app';
import { addDemoActivity } from '../../simulated-server/demo/demo-activity';

const getItem = (server, uri) => server.state.mediaItems.get(uri);
const serveTracks = (server) => serveLargeLibrary(server, { trackCount: 50_000 });
const getTrackOffsets = (server) =>
  server.getReceivedArguments('music/tracks/library_items').map((args) => args.offset);

describe.each(['2.7', '2.11'] as const)('on server %s', (version) => {
  test('the provider filter lists only that account', async () => {
    await launchSignedInApp({ version });
    await press('Filter');
    await press('Streamly · Work', 'radio');
    await press('Close');
    expect(screen.getByText('2 albums · Streamly · Work')).toBeOnTheScreen();
    expect(screen.queryByText('Blue Hour')).toBeNull();
  });

  test('a malformed item costs only that item', async () => {
    await launchSignedInApp({
      version,
      prepareServer: (server) => (getItem(server, 'library://album/2').name = { broken: true }),
    });
    expect(screen.getByText('Blue Hour')).toBeOnTheScreen();
    expect(screen.queryByText('Isla Fenn')).toBeNull();
    expect(screen.getByText('Doors in June')).toBeOnTheScreen();
  });

  test('null and absent optional fields, and an unused field of another type, lose nothing', async () => {
    const changes = { artists: null, metadata: null, year: undefined, version: { edition: 2 } };
    await launchSignedInApp({
      version,
      prepareServer: (server) => Object.assign(getItem(server, 'library://album/1'), changes),
    });
    expect(screen.getByText('Blue Hour')).toBeOnTheScreen();
  });

  test('a null result is an empty library', async () => {
    await launchSignedInApp({
      version,
      prepareServer: (server) => (server.commands['music/albums/library_items'] = () => null),
    });
    expect(screen.getByText('No albums yet')).toBeOnTheScreen();
  });

  test('authors that mix strings and objects are all named', async () => {
    const authors = ['Imogen Thrale', { name: 'Noor Hallam', item_id: '3' }, 7];
    await launchSignedInApp({
      version,
      prepareServer: (server) => (getItem(server, 'library://audiobook/1').authors = authors),
    });
    await press('Audiobooks', 'radio');
    expect(screen.getByText('Imogen Thrale, Noor Hallam')).toBeOnTheScreen();
  });

  test('the end of 50,000 tracks is one request away', async () => {
    const { server } = await launchSignedInApp({ version, prepareServer: serveTracks });
    await press('Tracks', 'radio');
    await touchIndexBar(25);
    await advanceFrames();
    expect(getRowNames()).toContainEqual(expect.stringMatching(/^Zinc /));
    expect(getTrackOffsets(server).filter((offset) => offset < 47_000)).toEqual([0]);
  });
});

test('a segment appears only when the server has such items', async () => {
  await launchSignedInApp({
    prepareServer: (server) => (server.commands['music/podcasts/count'] = () => 0),
  });
  expect(screen.getByRole('radio', { name: 'Radio' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Podcasts' })).toBeNull();
});

test('the favorites filter lists only favorites', async () => {
  await launchSignedInApp({ prepareServer: (server) => addDemoActivity(server.state) });
  await press('Artists', 'radio');
  await press('Filter');
  await press('Favorites', 'radio');
  await press('Close');
  expect(getRowNames()).toEqual(['Kepler Bloom', 'Marlow Vane']);
});

test('a filter that matches nothing can be cleared', async () => {
  await launchSignedInApp();
  await press('Filter');
  await press('Favorites', 'radio');
  await press('Close');
  await press('Clear filters');
  expect(screen.getByText('11 albums')).toBeOnTheScreen();
});

test('a segment opens with rows on its first visit, before any reply', async () => {
  const { server } = await launchSignedInApp();
  await advanceTime(1000);
  server.suspendCommand('music/artists/library_items');
  await press('Artists', 'radio');
  expect(screen.getByText('Kepler Bloom')).toBeOnTheScreen();
});

test('a launch does not reload an unvisited segment that the cache has', async () => {
  const { platform, server } = await launchSignedInApp();
  await advanceTime(1000);
  await launchApp(platform);
  await advanceTime(1000);
  expect(getTrackOffsets(server)).toEqual([0]);
});

test('the order survives a relaunch', async () => {
  const { platform } = await launchSignedInApp();
  await press('Sort by: Title');
  await press('Release year', 'radio');
  await launchApp(platform);
  expect(screen.getAllByText(/^(Loud Print|Blue Hour)$/)[0]).toHaveTextContent('Loud Print');
});

test('a pull reloads the list', async () => {
  const { server } = await launchSignedInApp();
  getItem(server, 'library://album/1').name = 'Blue Minute';
  await act(() => getScrollView().props.refreshControl.props.onRefresh());
  await advanceTime();
  expect(screen.getByText('Blue Minute')).toBeOnTheScreen();
});

test('a burst of changes on the server appears after one reload', async () => {
  const { server } = await launchSignedInApp();
  const album = Object.assign(getItem(server, 'library://album/1'), { name: 'Blue Minute' });
  for (let count = 0; count < 200; count += 1)
    server.emitEvent('media_item_updated', album.uri, album);
  await advanceTime(3000);
  expect(screen.getByText('Blue Minute')).toBeOnTheScreen();
  expect(server.getReceivedArguments('music/albums/library_items')).toHaveLength(2);
});

test('a list that has outgrown its cached last page shows its new length', async () => {
  const prepareServer = (server) => serveLargeLibrary(server, { trackCount: 100 });
  const { server } = await launchSignedInApp({ prepareServer });
  await press('Tracks', 'radio');
  await scrollToRow(60);
  await scrollToRow(0);
  serveLargeLibrary(server, { trackCount: 300 });
  server.emitEvent('media_item_added', 'library://track/generated-299');
  await advanceTime(3000);
  expect(screen.getByText('300 tracks')).toBeOnTheScreen();
});

test('a played album appears under Recently played', async () => {
  await launchSignedInApp();
  await press(/^Cold Current/);
  await press(/^Play in/);
  await press('Back');
  await advanceTime(32_000);
  expect(screen.getByRole('button', { name: 'Cold Current' })).toBeOnTheScreen();
});

test('the scroll position survives opening a screen and going back', async () => {
  await launchSignedInApp({ prepareServer: serveTracks });
  await press('Tracks', 'radio');
  await scrollToRow(300);
  const expectedNames = getRowNames();
  await press('Browse');
  await press('Back');
  expect(expectedNames).toContainEqual(expect.stringMatching(/ 305$/));
  expect(getRowNames()).toEqual(expectedNames);
});

test('every album is drawn after a rotation to landscape', async () => {
  await launchSignedInApp({ prepareServer: serveTracks });
  await resizeViewport(852, 393);
  await scrollToRow(10);
  expect(screen.getByText(/^Amber \w+ 45$/)).toBeOnTheScreen();
});

test('a long press on a cover opens the item menu', async () => {
  await launchSignedInApp();
  await fireEvent(screen.getByRole('button', { name: /^Blue Hour/ }), 'longPress');
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Play next' })).toBeOnTheScreen();
});

test('a swipe selects the next segment', async () => {
  await launchSignedInApp();
  await fireEvent(getScrollView(), 'pageSelected', { nativeEvent: { position: 1 } });
  await advanceTime();
  expect(screen.getByRole('radio', { name: 'Artists' })).toBeChecked();
  expect(getRowNames()).toContain('The Blue Herons');
});

test('a malformed item keeps its cell of the grid', async () => {
  await launchSignedInApp({
    prepareServer: (server) => (getItem(server, 'library://album/2').name = { broken: true }),
  });
  expect(screen.getByText('Can’t be shown')).toBeOnTheScreen();
});

test('a short index bar draws only the letters that fit', async () => {
  await launchSignedInApp({ prepareServer: serveTracks });
  const bar = screen.getByRole('slider', { name: 'Jump in list' });
  await fireEvent(bar, 'layout', { nativeEvent: { layout: { height: 130 } } });
  expect(bar).toHaveTextContent('ADGJMPSVY');
});

test('a list of unknown length continues past its first page', async () => {
  await launchSignedInApp({ prepareServer: serveTracks });
  await press('Filter');
  await press('Home library', 'radio');
  await press('Close');
  await press('Tracks', 'radio');
  await scrollToRow(60);
  await scrollToRow(100);
  expect(getRowNames()).toContainEqual(expect.stringMatching(/ 105$/));
});

test('Retry loads a later page that failed', async () => {
  const { server } = await launchSignedInApp({ prepareServer: serveTracks });
  await press('Tracks', 'radio');
  const restoreCommand = server.refuseCommand('music/tracks/library_items', 17, 'Busy.');
  await scrollToRow(300);
  restoreCommand();
  await press('Retry');
  expect(getRowNames()).toContainEqual(expect.stringMatching(/ 305$/));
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
