import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDockHeight } from '../features/now-playing';
import { useNavigationState, useNavigator } from '../navigation/navigator';
import type { ToastStore } from '../ui/toast-store';
import { ToastHost, type ToastPosition } from '../ui/ToastHost';
import { sizes, spacing } from '../ui/tokens';
import { useViewport } from '../ui/viewport';

interface ToastPlacement {
  position: ToastPosition;
  coversSheet?: boolean;
}

/** Above the sheet where `toastHeight` fits there, and otherwise above the sheet's footer. */
function usePlacementForSheet(toastHeight: number): ToastPlacement {
  const { height, footerHeight } = useStore(useNavigator().sheetLayout);
  const insets = useSafeAreaInsets();
  const sheetTop = useViewport().height - height;
  const top = insets.top + spacing.sm;
  if (top + toastHeight <= sheetTop) return { position: { top } };
  const bottom = Math.max(footerHeight, insets.bottom + spacing.sm);
  return { position: { bottom }, coversSheet: true };
}

/** A toast avoids the controls: the dock, the player's header, and a sheet's header and footer. */
function useToastPlacement(toastHeight: number): ToastPlacement {
  const topSheetName = useNavigationState((state) => state.sheets.at(-1)?.name);
  const insets = useSafeAreaInsets();
  const dockHeight = useDockHeight();
  const placementForSheet = usePlacementForSheet(toastHeight);
  switch (topSheetName) {
    case undefined:
      return { position: { bottom: insets.bottom + dockHeight + spacing.sm } };
    case 'queue':
    case 'lyrics':
      return { position: { bottom: insets.bottom + spacing.sm } };
    case 'player':
      return { position: { top: insets.top + sizes.playerHeader } };
    default:
      return placementForSheet;
  }
}

export function RootToast({ toasts }: { toasts: ToastStore }) {
  const [toastHeight, setToastHeight] = useState(0);
  const { position, coversSheet } = useToastPlacement(toastHeight);
  const isPlayerOpen = useNavigationState((state) =>
    state.sheets.some(({ name }) => name === 'player'),
  );
  return (
    <ToastHost
      toasts={toasts}
      position={position}
      isOverDarkSurface={isPlayerOpen && !coversSheet}
      onHeightChange={setToastHeight}
    />
  );
}
