import { useEffect, useState, type ReactNode } from 'react';
import type { HostInstance } from 'react-native';
import type { ScreenReader } from '../platform/screen-reader';
import { FocusTargetContext } from '../ui/accessibility';
import { usePlatform } from '../ui/platform-context';
import { TRANSITION_DURATION_MS } from '../ui/tokens';
import { useNavigator, type Navigator } from './navigator';
import { getTopEntry } from './reducer';

/** The key of a tab's root screen and of Welcome, which have no entry. */
const ROOT_ENTRY = {};

function createFocusTracker({ store }: Navigator, screenReader: ScreenReader) {
  const targetsByEntry = new WeakMap<object, HostInstance>();
  const getVisibleEntry = (state = store.getState()) => getTopEntry(state) ?? ROOT_ENTRY;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTarget(element: HostInstance | null) {
    if (element) targetsByEntry.set(getVisibleEntry(), element);
  }

  function scheduleFocus() {
    clearTimeout(timer);
    if (!screenReader.isEnabled()) return;
    timer = setTimeout(() => {
      const target = targetsByEntry.get(getVisibleEntry());
      if (target) screenReader.focusElement(target);
    }, TRANSITION_DURATION_MS);
  }

  /** Returns the stop function. */
  function startTracking() {
    scheduleFocus();
    const unsubscribe = store.subscribe((state, previousState) => {
      // After a change of tab, the focus stays on the tab bar.
      if (state.activeTab !== previousState.activeTab) return;
      if (getVisibleEntry(state) !== getVisibleEntry(previousState)) scheduleFocus();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  return { setTarget, startTracking };
}

/**
 * Moves a screen reader's focus to the title of a screen or sheet that opens, and back to the
 * control that opened it. The systems do that only for their own navigation containers.
 */
export function FocusManager({ children }: { children: ReactNode }) {
  const navigator = useNavigator();
  const { screenReader } = usePlatform();
  const [tracker] = useState(() => createFocusTracker(navigator, screenReader));
  useEffect(() => tracker.startTracking(), [tracker]);

  return <FocusTargetContext value={tracker.setTarget}>{children}</FocusTargetContext>;
}
