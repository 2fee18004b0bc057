import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { delayResult, interceptSearch } from '../../../dev/server/search-faults';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  press,
} from '../../../tests/support/render-app';
import { CommandRefusal } from '../../simulated-server/command';
import { STREAMLY_WORK } from '../../simulated-server/demo/demo-providers';

const getField = () => screen.getByPlaceholderText('Artists, albums, tracks');

async function openSearch(options?: Parameters<typeof launchSignedInApp>[0]) {
  const app = await launchSignedInApp(options);
  await press('Search', 'tab');
  return app;
}

async function typeQuery(text) {
  await fireEvent.changeText(getField(), text);
  await advanceTime(300);
  await advanceTime();
}

function getSection(name) {
  return within(screen.getAllByLabelText(name).find((view) => view.props.role === 'group')!);
}

const isWorkSearch = (args) => args.providers?.includes(STREAMLY_WORK);

describe.each(['2.7', '2.11'] as const)('on server %s', (version) => {
  test('acceptance 3: "blue" with the Albums filter shows only albums, by service and account', async () => {
    await openSearch({ version });
    await press('Albums', 'radio');
    await typeQuery('blue');
    expect(getSection('Home library').getByText('Blue Hour')).toBeOnTheScreen();
    expect(getSection('Streamly Family').getByText('Blue Meridian')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /Streamly\s+Family/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Track|Artist|Playlist)( ·|$)/)).toBeNull();
  });

  test('a library hit that maps to two accounts is under both', async () => {
    await openSearch({ version });
    await typeQuery('night signal');
    expect(getSection('Streamly Family').getAllByText('Night Signal')).toHaveLength(1);
    expect(getSection('Streamly Work').getAllByText('Night Signal')).toHaveLength(1);
  });

  test('library hits show while every service is still searching', async () => {
    const { server } = await openSearch({ version });
    interceptSearch(server, (args, runSearch) =>
      args.library_only || args.providers?.includes('library')
        ? runSearch()
        : delayResult(server, 8000, runSearch),
    );
    await typeQuery('herons');
    expect(getSection('Library').getByText('The Blue Herons')).toBeOnTheScreen();
    expect(getSection('Streamly Family').getByRole('progressbar')).toBeOnTheScreen();
  });

  test('a late reply for an earlier query is not shown', async () => {
    const { server } = await openSearch({ version });
    interceptSearch(server, (args, runSearch) =>
      args.search_query === 'blu' ? delayResult(server, 2000, runSearch) : runSearch(),
    );
    await typeQuery('blu');
    await typeQuery('blue door');
    await advanceTime(2000);
    expect(getSection('Library').getAllByText(/Blue/)).toHaveLength(1);
  });
});

test('on 2.7 the accounts share one request', async () => {
  const { server } = await openSearch({ version: '2.7' });
  await typeQuery('blue');
  expect(server.getReceivedArguments('music/search')).toHaveLength(2);
});

test('one character sends nothing', async () => {
  const { server } = await openSearch();
  await typeQuery(' b ');
  expect(screen.getByText('Enter at least 2 characters.')).toBeOnTheScreen();
  expect(server.getReceivedArguments('music/search')).toEqual([]);
});

test('only the text that stayed for 300 ms is sent, without pasted whitespace', async () => {
  const { server } = await openSearch();
  await fireEvent.changeText(getField(), 'blu');
  await advanceTime(290);
  await typeQuery(' blue\u00a0 hour\n');
  const queries = server.getReceivedArguments('music/search').map((args) => args!.search_query);
  expect(new Set(queries)).toEqual(new Set(['blue hour']));
});

test('a service that takes 8 s and returns nothing is searched once more', async () => {
  const { server } = await openSearch();
  const restoreSearch = interceptSearch(server, (args, runSearch) =>
    isWorkSearch(args) ? delayResult(server, 8000, () => ({})) : runSearch(),
  );
  await typeQuery('blue');
  expect(getSection('Streamly Family').getByText('Blue Meridian')).toBeOnTheScreen();
  restoreSearch();
  await advanceTime(8000);
  expect(getSection('Streamly Work').getByText('Blue Collar Choir')).toBeOnTheScreen();
});

test('a service that times out twice reports it and is not searched a third time', async () => {
  const { server } = await openSearch();
  interceptSearch(server, (args, runSearch) =>
    isWorkSearch(args) ? delayResult(server, 8000, () => ({})) : runSearch(),
  );
  await typeQuery('blue');
  await advanceTime(30_000);
  expect(getSection('Streamly Work').getByText(/took too long/)).toBeOnTheScreen();
  expect(server.getReceivedArguments('music/search').filter(isWorkSearch)).toHaveLength(2);
});

test('Retry searches a service that refused', async () => {
  const { server } = await openSearch();
  const restoreSearch = interceptSearch(server, (args, runSearch) =>
    isWorkSearch(args) ? Promise.reject(new CommandRefusal(6, 'Login failed.')) : runSearch(),
  );
  await typeQuery('blue');
  expect(getSection('Streamly Work').getByText('Login failed.')).toBeOnTheScreen();
  restoreSearch();
  await press('Retry Streamly Work');
  expect(getSection('Streamly Work').getByText('Blue Collar Choir')).toBeOnTheScreen();
});

test('"No results" under a filter offers to search everything', async () => {
  await openSearch();
  await press('Artists', 'radio');
  await typeQuery('lanterns');
  expect(screen.getByText('No results')).toBeOnTheScreen();
  await press('Search everything');
  expect(getSection('Library').getByText('Lanterns')).toBeOnTheScreen();
});

test('a search typed offline runs after the reconnection', async () => {
  const { server } = await openSearch();
  server.setReachable(false);
  await typeQuery('lanterns');
  expect(screen.getByText('Search needs your server')).toBeOnTheScreen();
  server.setReachable(true);
  await advanceTime(4000);
  expect(getSection('Library').getByText('Lanterns')).toBeOnTheScreen();
});

test('See all lists the hits beyond the preview', async () => {
  await openSearch();
  await typeQuery('blue');
  expect(getSection('Library').queryByText('Midnight Blue Line')).toBeNull();
  await press('See all in Library');
  await advanceTime();
  expect(screen.getByText('Midnight Blue Line')).toBeOnTheScreen();
});

test('a submitted query can be repeated after a relaunch', async () => {
  const { platform } = await openSearch();
  await typeQuery('herons');
  await fireEvent(getField(), 'submitEditing');
  await launchApp(platform);
  await press('Search', 'tab');
  await press('herons');
  expect(getSection('Library').getByText('The Blue Herons')).toBeOnTheScreen();
});

test('Undo restores the cleared recent searches', async () => {
  await openSearch();
  await typeQuery('herons');
  await fireEvent(getField(), 'submitEditing');
  await press('Clear search');
  await press('Clear recent searches');
  await press('Undo');
  expect(screen.getByRole('button', { name: 'herons' })).toBeOnTheScreen();
});

describe('the media picker', () => {
  async function openPicker() {
    const { services } = await launchSignedInApp();
    const onSelect = jest.fn();
    await act(() => services.navigator.openModal({ name: 'mediaPicker', params: { onSelect } }));
    await advanceTime();
    return onSelect;
  }

  test('returns a suggestion', async () => {
    const onSelect = await openPicker();
    await press(/Dinner at Eight/);
    expect(onSelect.mock.calls).toMatchObject([[{ uri: 'library://playlist/1' }]]);
  });

  test('returns a hit that only a service has', async () => {
    const onSelect = await openPicker();
    await typeQuery('blue meridian');
    await press(/Blue Meridian.*Album/);
    expect(onSelect.mock.calls).toMatchObject([[{ provider: 'streamly--family' }]]);
  });
});
