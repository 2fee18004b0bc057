import { INITIAL_NAVIGATION_STATE, reduceNavigation } from './reducer';

const pushAlbum = (uri) => ({
  type: 'pushScreen',
  route: { name: 'album', params: { album: { uri } } },
});
const selectTab = (tab) => ({ type: 'selectTab', tab });
const openSheet = { type: 'openSheet', route: { name: 'roomPicker', params: {} } };
const goBack = { type: 'goBack' };
const reduceAll = (...actions) => actions.reduce(reduceNavigation, INITIAL_NAVIGATION_STATE);

test('a tab keeps its stack while another is active', () => {
  expect(
    reduceAll(pushAlbum('a'), selectTab('rooms'), selectTab('library')).stacks.library,
  ).toHaveLength(1);
});

test('selecting the active tab returns to its root', () => {
  expect(reduceAll(pushAlbum('a'), pushAlbum('b'), selectTab('library')).stacks.library).toEqual(
    [],
  );
});

test('a double tap pushes one screen', () => {
  expect(reduceAll(pushAlbum('a'), pushAlbum('a')).stacks.library).toHaveLength(1);
});

test('back closes a sheet before a screen', () => {
  expect(reduceAll(pushAlbum('a'), openSheet, goBack)).toMatchObject({
    sheets: [],
    stacks: { library: [{ name: 'album' }] },
  });
});

test("back from another tab's root selects Library", () => {
  expect(reduceAll(selectTab('rooms'), goBack).activeTab).toBe('library');
});

test("back from Library's root changes nothing", () => {
  expect(reduceAll(goBack)).toBe(INITIAL_NAVIGATION_STATE);
});
