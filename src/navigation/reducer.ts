import type { Entry, ModalParams, Route, ScreenParams, SheetParams, Tab } from './routes';

export interface NavigationState {
  activeTab: Tab;
  /** The screens above each tab's root screen. */
  stacks: Record<Tab, Entry<ScreenParams>[]>;
  modals: Entry<ModalParams>[];
  sheets: Entry<SheetParams>[];
  nextKey: number;
}

export type NavigationAction =
  | { type: 'selectTab'; tab: Tab }
  | { type: 'pushScreen'; route: Route<ScreenParams> }
  | { type: 'openModal'; route: Route<ModalParams> }
  | { type: 'openSheet'; route: Route<SheetParams> }
  | { type: 'close'; key: number }
  | { type: 'goBack' }
  | { type: 'reset' };

export const INITIAL_NAVIGATION_STATE: NavigationState = {
  activeTab: 'library',
  stacks: { library: [], search: [], rooms: [], scenes: [], settings: [] },
  modals: [],
  sheets: [],
  nextKey: 1,
};

function omitEntry<Item extends { key: number }>(entries: Item[], key: number): Item[] {
  return entries.some((entry) => entry.key === key)
    ? entries.filter((entry) => entry.key !== key)
    : entries;
}

function closeEntry(state: NavigationState, key: number): NavigationState {
  const stacks = Object.entries(state.stacks).map(([tab, stack]) => [tab, omitEntry(stack, key)]);
  return {
    ...state,
    stacks: Object.fromEntries(stacks) as NavigationState['stacks'],
    modals: omitEntry(state.modals, key),
    sheets: omitEntry(state.sheets, key),
  };
}

/** The entry that Android's back button closes. */
export function getTopEntry(state: NavigationState): { key: number } | undefined {
  return state.sheets.at(-1) ?? state.modals.at(-1) ?? state.stacks[state.activeTab].at(-1);
}

/** Appends `route`, unless a double tap has just put the same one on top. */
function appendEntry<Item extends { name: string; params: object }>(
  entries: (Item & { key: number })[],
  route: Item,
  key: number,
) {
  const top = entries.at(-1);
  const isRepeated =
    top?.name === route.name && JSON.stringify(top.params) === JSON.stringify(route.params);
  return isRepeated ? entries : [...entries, { ...route, key }];
}

/** Returns `state` itself when there is nowhere to go back to. */
export function reduceNavigation(
  state: NavigationState,
  action: NavigationAction,
): NavigationState {
  const { activeTab, stacks, nextKey: key } = state;
  switch (action.type) {
    case 'selectTab':
      // Selecting the active tab again returns to its root.
      return action.tab === activeTab
        ? { ...state, stacks: { ...stacks, [activeTab]: [] } }
        : { ...state, activeTab: action.tab };
    case 'pushScreen':
      return {
        ...state,
        stacks: { ...stacks, [activeTab]: appendEntry(stacks[activeTab], action.route, key) },
        sheets: [],
        nextKey: key + 1,
      };
    case 'openModal':
      return {
        ...state,
        modals: appendEntry(state.modals, action.route, key),
        sheets: [],
        nextKey: key + 1,
      };
    case 'openSheet':
      return { ...state, sheets: appendEntry(state.sheets, action.route, key), nextKey: key + 1 };
    case 'close':
      return closeEntry(state, action.key);
    case 'goBack': {
      const top = getTopEntry(state);
      if (top) return closeEntry(state, top.key);
      return activeTab === 'library' ? state : { ...state, activeTab: 'library' };
    }
    case 'reset':
      return { ...INITIAL_NAVIGATION_STATE, nextKey: key };
  }
}
