import type { HostInstance } from 'react-native';

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled: () => boolean;
  announceMessage: (message: string) => void;
  /** Does nothing when `element` has unmounted. */
  focusElement: (element: HostInstance) => void;
}
