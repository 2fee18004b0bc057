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
import { ToastHost } from '../ui/ToastHost';
import { spacing } from '../ui/tokens';
import { useViewport } from '../ui/viewport';
import { Home } from './Home';
import { MODALS, SHEETS } from './route-tables';

/** In the portrait player, a toast at this fraction of the height covers only the artwork. */
const PLAYER_TOAST_OFFSET = 0.52;

function useToastOffset(): number {
  const topSheetName = useNavigationState((state) => state.sheets.at(-1)?.name);
  const { width, height } = useViewport();
  const dockHeight = useDockHeight();
  if (topSheetName === undefined) return dockHeight;
  return topSheetName === 'player' && height > width ? height * PLAYER_TOAST_OFFSET : 0;
}

/** From back to front: Welcome or Home, modals, sheets, the toast. */
export function RootNavigation({ toasts }: { toasts: ToastStore }) {
  const session = useAccountState((state) => state.session);
  const sessionKey = useAccountState((state) => state.sessionKey);
  const modals = useNavigationState((state) => state.modals);
  const hasSheet = useNavigationState((state) => state.sheets.length > 0);
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const toastOffset = useToastOffset();

  const layers = (
    <FocusManager>
      <Layer isActive={!hasSheet}>
        <StackView entries={modals} table={MODALS}>
          {session ? <Home /> : <WelcomeScreen />}
        </StackView>
      </Layer>
      <SheetHost table={SHEETS} />
      <ToastHost toasts={toasts} bottom={safeAreaBottom + toastOffset + spacing.sm} />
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
