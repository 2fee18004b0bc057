import { act, screen } from '@testing-library/react-native';
import { findControlDefects, getControls } from '../../tests/support/accessibility-audit';
import { advanceTime, launchApp, press, typeText } from '../../tests/support/render-app';
import { getFolderItems } from '../music-assistant/browse';
import { getLibraryPage, type LibraryType } from '../music-assistant/library';
import {
  TABS,
  type ModalParams,
  type Route,
  type ScreenParams,
  type SheetParams,
} from '../navigation/routes';

const ROOM_ID = 'kitchen';

/** The demo has playback, groups, scenes and alarms, so its screens show the most controls. */
async function launchDemo() {
  const { services } = await launchApp();
  await press('Try demo');
  await advanceTime();
  return { navigator: services.navigator, session: services.accounts.store.getState().session! };
}

async function loadItems(session) {
  const client = session.getClient();
  const loadFirstItem = async (mediaType: LibraryType) =>
    (await getLibraryPage(client, { mediaType }, { offset: 0, limit: 1 })).items[0]!;
  const loading = Promise.all([
    loadFirstItem('album'),
    loadFirstItem('artist'),
    loadFirstItem('audiobook'),
    loadFirstItem('playlist'),
    loadFirstItem('podcast'),
    getFolderItems(client, null).then((folders) => folders[0]!),
  ]);
  await advanceTime();
  const [album, artist, audiobook, playlist, podcast, folder] = await loading;
  return { album, artist, audiobook, playlist, podcast, folder };
}

type Items = Awaited<ReturnType<typeof loadItems>>;

// The return types make a new route a type error until it is listed here.
const getScreenParams = (items: Items): ScreenParams => ({
  about: {},
  accounts: {},
  diagnostics: {},
  licenses: {},
  album: items,
  artist: items,
  artistTracks: items,
  audiobook: items,
  browse: {},
  folder: items,
  playlist: items,
  podcast: items,
  searchResults: { query: 'blue', filter: 'all', sourceId: 'library', sourceName: 'Library' },
});

const getModalParams = ({ album, playlist }: Items): ModalParams => ({
  addAccount: {},
  addToPlaylist: { item: album },
  alarmEditor: {},
  authorization: { url: 'about:blank', redirectUrl: '', onRedirect() {}, onClose() {} },
  createPlaylist: {},
  editAccount: { accountId: 'demo' },
  linkHub: { accountId: 'demo', address: '' },
  mediaPicker: { onSelect() {} },
  phoneName: {},
  renamePlaylist: { playlist },
  saveQueue: { queueId: ROOM_ID },
  sceneEditor: { playingRoomId: ROOM_ID },
});

const getSheetParams = ({ album }: Items): SheetParams => ({
  confirm: { title: 'Delete?', message: 'It is final.', actionLabel: 'Delete', onConfirm() {} },
  itemMenu: { item: album },
  libraryFilter: {},
  librarySort: { mediaType: 'album' },
  lyrics: {},
  player: {},
  playerMenu: {},
  queue: {},
  roomPicker: {},
  sleepTimer: { roomId: ROOM_ID },
  speakerPicker: {},
  transfer: { roomId: ROOM_ID },
  widgetRoom: {},
});

/** Opens each route in turn, and returns its defects with the route's name. */
async function auditRoutes<Params extends object>(
  navigator,
  openRoute: (route: Route<Params>) => void,
  paramsByName: Params,
) {
  const defects: string[] = [];
  for (const [name, params] of Object.entries(paramsByName)) {
    await act(() => openRoute({ name, params } as Route<Params>));
    await advanceTime();
    defects.push(...findControlDefects().map((defect) => `${name}: ${defect}`));
    if (getControls().length === 0) defects.push(`${name}: has no control`);
    await act(() => navigator.reset());
    await advanceTime(400);
  }
  return defects;
}

describe('every control has a role, a name and its own focus', () => {
  test('on Welcome', async () => {
    await launchApp();
    expect(findControlDefects()).toEqual([]);
  });

  test('in the tabs', async () => {
    await launchDemo();
    for (const tab of TABS) {
      await press(new RegExp(tab, 'i'), 'tab');
      expect(findControlDefects()).toEqual([]);
    }
  });

  test('in search results', async () => {
    await launchDemo();
    await press('Search', 'tab');
    await typeText('Search', 'blue');
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'See all in Library' })).toBeOnTheScreen();
    expect(findControlDefects()).toEqual([]);
  });

  test('on pushed screens', async () => {
    const { navigator, session } = await launchDemo();
    const params = getScreenParams(await loadItems(session));
    expect(await auditRoutes(navigator, navigator.pushScreen, params)).toEqual([]);
  });

  test('in modals', async () => {
    const { navigator, session } = await launchDemo();
    const params = getModalParams(await loadItems(session));
    expect(await auditRoutes(navigator, navigator.openModal, params)).toEqual([]);
  });

  test('in sheets', async () => {
    const { navigator, session } = await launchDemo();
    const params = getSheetParams(await loadItems(session));
    expect(await auditRoutes(navigator, navigator.openSheet, params)).toEqual([]);
  });
});

describe('a layer hides the controls behind it', () => {
  const findControlsStillExposed = (earlierControls) =>
    getControls().filter((control) => earlierControls.includes(control));

  test('a modal', async () => {
    await launchDemo();
    await press('Scenes', 'tab');
    const earlierControls = getControls();
    await press('New scene');
    expect(findControlsStillExposed(earlierControls)).toHaveLength(0);
  });

  test.each([
    ['the player', ['Open player']],
    ['a sheet above the player', ['Open player', 'Transfer']],
  ])('%s', async (_title, buttonNames) => {
    await launchDemo();
    for (const name of buttonNames) {
      const earlierControls = getControls();
      await press(name);
      expect(findControlsStillExposed(earlierControls)).toHaveLength(0);
    }
  });
});
