import { createStore } from 'zustand';

export interface Toast {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 8000;
/** The user of a screen reader first hears the message and then has to move the focus to the action. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;

/** Holds the one visible toast. A new toast replaces it. */
export function createToastStore(isScreenReaderEnabled = () => false) {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Hides `toast` if it is still the visible one, or any toast when the argument is omitted. */
  function hideToast(toast?: Toast) {
    if (toast && toast !== store.getState().toast) return;
    clearTimeout(timer);
    store.setState({ toast: null });
  }

  function getDurationMs({ action }: Toast): number {
    if (!action) return DURATION_MS;
    return isScreenReaderEnabled() ? SCREEN_READER_ACTION_DURATION_MS : DURATION_WITH_ACTION_MS;
  }

  function showToast(toast: Toast) {
    clearTimeout(timer);
    timer = setTimeout(() => hideToast(), getDurationMs(toast));
    store.setState({ toast });
  }

  return { store, showToast, hideToast };
}

export type ToastStore = ReturnType<typeof createToastStore>;
