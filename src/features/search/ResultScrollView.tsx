import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset } from '../../ui/bottom-inset';

/** Scrolls below a search field. A drag hides the keyboard, and a tap reaches its row at once. */
export function ResultScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
