import type { HostInstance } from 'react-native';
import type { ScreenReader } from '../../src/platform/screen-reader';

/** Records what the app asks of a screen reader while `state.isEnabled` is true. */
export function createMemoryScreenReader() {
  const state = {
    isEnabled: false,
    announcements: [] as string[],
    focusedElement: null as HostInstance | null,
  };
  const screenReader: ScreenReader = {
    isEnabled: () => state.isEnabled,
    announceMessage(message) {
      if (state.isEnabled) state.announcements.push(message);
    },
    focusElement(element) {
      if (state.isEnabled) state.focusedElement = element;
    },
  };
  return { ...screenReader, state };
}
