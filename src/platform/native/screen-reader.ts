import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../screen-reader';

/** On iOS, neither another announcement nor a change of focus then interrupts the message. */
const ANNOUNCEMENT_OPTIONS = { queue: true, priority: 'high' } as const;

export function createScreenReader(): ScreenReader {
  let isEnabled = false;
  const setEnabled = (value: boolean) => void (isEnabled = value);
  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: () => isEnabled,
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, ANNOUNCEMENT_OPTIONS),
    focusElement(element) {
      if (element.isConnected) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
    },
  };
}
