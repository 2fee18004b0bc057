import { QueryClientProvider } from '@tanstack/react-query';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext } from '../connection/session-context';
import { useAccountState, WelcomeScreen } from '../features/accounts';
import { useDockHeight } from '../features/now-playing';
import { FocusManager } from '../navigation/FocusManager';
import { Layer } from '../navigation/Layer';
import { useNavigationState } from '../navigation/navigator';
import { SheetHost } from '../navigation/SheetHost';
import { StackView } from '../navigation/StackView';
import type { ToastStore } from '../ui/toast-store';
import { ToastHost, type ToastPosition } from '../ui/ToastHost';
import { sizes, spacing } from '../ui/tokens';
import { Home } from './Home';
import { MODALS, SHEETS } from './route-tables';

/** A toast avoids the controls: the dock, the player's header and the buttons at the end of a sheet. */
function useToastPosition(): ToastPosition {
  const topSheetName = useNavigationState((state) => state.sheets.at(-1)?.name);
  const insets = useSafeAreaInsets();
  const dockHeight = useDockHeight();
  switch (topSheetName) {
    case undefined:
      return { bottom: insets.bottom + dockHeight + spacing.sm };
    case 'queue':
    case 'lyrics':
      return { bottom: insets.bottom + spacing.sm };
    case 'player':
      return { top: insets.top + sizes.playerHeader };
    default:
      return { top: insets.top + spacing.sm };
  }
}

/** From back to front: Welcome or Home, modals, sheets, the toast. */
export function RootNavigation({ toasts }: { toasts: ToastStore }) {
  const session = useAccountState((state) => state.session);
  const sessionKey = useAccountState((state) => state.sessionKey);
  const modals = useNavigationState((state) => state.modals);
  const hasSheet = useNavigationState((state) => state.sheets.length > 0);
  const isPlayerOpen = useNavigationState((state) =>
    state.sheets.some(({ name }) => name === 'player'),
  );
  const toastPosition = useToastPosition();

  const layers = (
    <FocusManager>
      <Layer isActive={!hasSheet}>
        <StackView entries={modals} table={MODALS}>
          {session ? <Home /> : <WelcomeScreen />}
        </StackView>
      </Layer>
      <SheetHost table={SHEETS} />
      <ToastHost toasts={toasts} position={toastPosition} isOverDarkSurface={isPlayerOpen} />
    </FocusManager>
  );

  if (!session) return layers;
  return (
    // The key remounts every screen on a switch, so no component keeps another account's state.
    <SessionContext key={sessionKey} value={session}>
      <QueryClientProvider client={session.queryClient}>{layers}</QueryClientProvider>
    </SessionContext>
  );
}
