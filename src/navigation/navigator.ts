import { createStore, useStore } from 'zustand';
import { createRequiredContext } from '../ui/create-required-context';
import {
  getTopEntry,
  INITIAL_NAVIGATION_STATE,
  reduceNavigation,
  type NavigationAction,
  type NavigationState,
} from './reducer';
import type { ModalParams, Route, ScreenParams, SheetParams, Tab } from './routes';

interface SheetLayout {
  /** The height of the handle and the whole content, which can exceed that of the screen. */
  height: number;
  footerHeight: number;
}

export function createNavigator() {
  const store = createStore<NavigationState>(() => INITIAL_NAVIGATION_STATE);
  const closeInterceptors = new Map<number, () => void>();

  /** Returns whether the state changed. */
  function dispatch(action: NavigationAction): boolean {
    const previousState = store.getState();
    store.setState(reduceNavigation(previousState, action), true);
    return store.getState() !== previousState;
  }

  /** Closes an entry for the user. Returns false when an interceptor ran instead. */
  function requestClose(key: number): boolean {
    const interceptor = closeInterceptors.get(key);
    if (interceptor) interceptor();
    else dispatch({ type: 'close', key });
    return !interceptor;
  }

  function goBack(): boolean {
    const topEntry = getTopEntry(store.getState());
    if (!topEntry || !closeInterceptors.has(topEntry.key)) return dispatch({ type: 'goBack' });
    requestClose(topEntry.key);
    return true;
  }

  return {
    store,
    /** The layout of the topmost `Sheet`. */
    sheetLayout: createStore<SheetLayout>(() => ({ height: 0, footerHeight: 0 })),
    selectTab: (tab: Tab) => void dispatch({ type: 'selectTab', tab }),
    /** Pushes on the active tab's stack and closes every sheet. */
    pushScreen: (route: Route<ScreenParams>) => void dispatch({ type: 'pushScreen', route }),
    openModal: (route: Route<ModalParams>) => void dispatch({ type: 'openModal', route }),
    openSheet: (route: Route<SheetParams>) => void dispatch({ type: 'openSheet', route }),
    closeEntry: (key: number) => void dispatch({ type: 'close', key }),
    requestClose,
    /** Runs `interceptor` in place of each `requestClose(key)`. Returns a function that removes it. */
    interceptClose(key: number, interceptor: () => void) {
      closeInterceptors.set(key, interceptor);
      return () => void closeInterceptors.delete(key);
    },
    /** Returns false when there is nowhere to go back to. */
    goBack,
    reset: () => void dispatch({ type: 'reset' }),
  };
}

export type Navigator = ReturnType<typeof createNavigator>;

export const [NavigatorContext, useNavigator] =
  createRequiredContext<Navigator>('NavigatorContext');

export function useNavigationState<Selected>(
  select: (state: NavigationState) => Selected,
): Selected {
  return useStore(useNavigator().store, select);
}

interface CurrentEntry {
  key: number;
  /** False during the exit animation. */
  isOpen: boolean;
  close: () => void;
}

/** The screen, modal or sheet that the calling component is in. */
export const [EntryContext, useEntry] = createRequiredContext<CurrentEntry>('EntryContext');
