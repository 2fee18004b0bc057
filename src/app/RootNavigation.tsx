import { QueryClientProvider } from '@tanstack/react-query';
import { SessionContext } from '../connection/session-context';
import { useAccountState, WelcomeScreen } from '../features/accounts';
import { FocusManager } from '../navigation/FocusManager';
import { Layer } from '../navigation/Layer';
import { useNavigationState } from '../navigation/navigator';
import { SheetHost } from '../navigation/SheetHost';
import { StackView } from '../navigation/StackView';
import type { ToastStore } from '../ui/toast-store';
import { Home } from './Home';
import { RootToast } from './RootToast';
import { MODALS, SHEETS } from './route-tables';

/** From back to front: Welcome or Home, modals, sheets, the toast. */
export function RootNavigation({ toasts }: { toasts: ToastStore }) {
  const session = useAccountState((state) => state.session);
  const sessionKey = useAccountState((state) => state.sessionKey);
  const modals = useNavigationState((state) => state.modals);
  const hasSheet = useNavigationState((state) => state.sheets.length > 0);

  const layers = (
    <FocusManager>
      <Layer isActive={!hasSheet}>
        <StackView entries={modals} table={MODALS}>
          {session ? <Home /> : <WelcomeScreen />}
        </StackView>
      </Layer>
      <SheetHost table={SHEETS} />
      <RootToast toasts={toasts} />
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
