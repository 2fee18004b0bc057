import { createStore, useStore } from 'zustand';
import { createRequiredContext } from '../ui/create-required-context';
import {
  INITIAL_NAVIGATION_STATE,
  reduceNavigation,
  type NavigationAction,
  type NavigationState,
} from './reducer';
import type { ModalParams, Route, ScreenParams, SheetParams, Tab } from './routes';

export function createNavigator() {
  const store = createStore<NavigationState>(() => INITIAL_NAVIGATION_STATE);

  /** Returns whether the state changed. */
  function dispatch(action: NavigationAction): boolean {
    const previousState = store.getState();
    store.setState(reduceNavigation(previousState, action), true);
    return store.getState() !== previousState;
  }

  return {
    store,
    selectTab: (tab: Tab) => void dispatch({ type: 'selectTab', tab }),
    /** Pushes on the active tab's stack and closes every sheet. */
    pushScreen: (route: Route<ScreenParams>) => void dispatch({ type: 'pushScreen', route }),
    openModal: (route: Route<ModalParams>) => void dispatch({ type: 'openModal', route }),
    openSheet: (route: Route<SheetParams>) => void dispatch({ type: 'openSheet', route }),
    closeEntry: (key: number) => void dispatch({ type: 'close', key }),
    /** Returns false when there is nowhere to go back to. */
    goBack: () => dispatch({ type: 'goBack' }),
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
  /** False during the exit animation. */
  isOpen: boolean;
  close: () => void;
}

/** The screen, modal or sheet that the calling component is in. */
export const [EntryContext, useEntry] = createRequiredContext<CurrentEntry>('EntryContext');
