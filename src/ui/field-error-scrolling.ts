import { createContext, useRef, useState, type ComponentRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';

export type ViewInstance = ComponentRef<typeof View>;

interface FieldErrorScrolling {
  /** Changes with each submission and each resize of the form. Errors then request a scroll again. */
  revision: string;
  /** Of the requests in one frame, only the first scrolls. */
  requestScroll: (errorView: ViewInstance) => void;
}

export const FieldErrorScrollingContext = createContext<FieldErrorScrolling | null>(null);

/** The height above an error that holds its field and the field's label. */
const FIELD_HEIGHT = 120;

/** Scrolls a form by the least distance that shows its first error and that error's field. */
export function useFieldErrorScrolling(submitCount: number) {
  const bottomInset = useSafeAreaInsets().bottom;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const scrollOffsetRef = useRef(0);
  const isScrollPendingRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);

  function scrollToError(top: number, height: number) {
    // The footer rises with the keyboard, less its bottom inset, and covers the end of the viewport.
    const coveredHeight = KeyboardController.isVisible()
      ? KeyboardController.state().height - bottomInset
      : 0;
    const minimumOffset = top + height + spacing.sm - (viewportHeight - coveredHeight);
    const maximumOffset = Math.max(0, top - FIELD_HEIGHT);
    const y = Math.max(minimumOffset, Math.min(maximumOffset, scrollOffsetRef.current));
    if (y !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y });
  }

  function requestScroll(errorView: ViewInstance) {
    if (isScrollPendingRef.current) return;
    isScrollPendingRef.current = true;
    requestAnimationFrame(() => {
      isScrollPendingRef.current = false;
      if (!contentRef.current) return;
      errorView.measureLayout(contentRef.current, (_left, top, _width, height) =>
        scrollToError(top, height),
      );
    });
  }

  function setScrollOffset(scrollOffset: number) {
    scrollOffsetRef.current = scrollOffset;
  }

  return {
    scrollViewRef,
    contentRef,
    setScrollOffset,
    onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
    viewportHeight,
    scrolling: { revision: `${submitCount}:${viewportHeight}`, requestScroll },
  };
}
