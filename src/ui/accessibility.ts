import { createContext, use, useEffect } from 'react';
import type { AccessibilityActionEvent, HostInstance } from 'react-native';
import { usePlatform } from './platform-context';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Joins the parts of a message so that a screen reader pauses between them. */
export function joinSentences(parts: (string | undefined)[]): string {
  return parts
    .filter(Boolean)
    .join('\n')
    .replace(/([.?!…])?\n/g, (_match, punctuation = '.') => `${punctuation} `);
}

/** Announces each new `message`. iOS has no live regions, and neither system announces an alert. */
export function useAnnouncement(message: string | null) {
  const { screenReader } = usePlatform();
  useEffect(() => {
    if (message !== null) screenReader.announceMessage(message);
  }, [message, screenReader]);
}

export const FocusTargetContext = createContext<(element: HostInstance | null) => void>(
  () => undefined,
);

/**
 * Returns a function that sets the element which a screen reader focuses when the top screen or
 * sheet is next shown. It is the `ref` of a title, and each pressed control replaces that title.
 */
export function useFocusTargetSetter() {
  return use(FocusTargetContext);
}

/** The props of a view that a screen reader adjusts in steps. `direction` is 1 or -1. */
export function createSliderProps(onStep: (direction: number) => void) {
  return {
    accessible: true,
    role: 'slider',
    // React Native makes TalkBack read the new value only for this form of the role.
    accessibilityRole: 'adjustable',
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: (event: AccessibilityActionEvent) =>
      onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
    // Without a handler, VoiceOver's double tap arrives as a touch at the center of the track.
    onAccessibilityTap: () => undefined,
  } as const;
}
