import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useNavigator } from '../../navigation/navigator';
import { TAB_BAR_HEIGHT } from '../../navigation/TabBar';
import { TRANSITION_DURATION_MS } from '../../ui/tokens';
import { useIsShortViewport, useViewport } from '../../ui/viewport';

export const MINI_PLAYER_HEIGHT = 62;
export const PLAYER_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** A release opens the player when its velocity would carry it past the threshold in this time. */
const PROJECTION_SECONDS = 0.2;
const OPEN_THRESHOLD = 0.25;

/** The distance from the bottom safe area to the top of the mini player. */
export function useDockHeight(): number {
  return MINI_PLAYER_HEIGHT + (useIsShortViewport() ? 0 : TAB_BAR_HEIGHT);
}

/** The distance from the top of the screen to the mini player, over which the player expands. */
export function useExpansionDistance(): number {
  return useViewport().height - useSafeAreaInsets().bottom - useDockHeight();
}

/** An upward drag that opens the player and keeps its top edge under the finger. */
export function useExpandGesture(isEnabled: boolean) {
  const navigator = useNavigator();
  const distance = useExpansionDistance();
  const dragExpansion = useSharedValue(0);

  function openPlayer() {
    navigator.openSheet({ name: 'player', params: { dragExpansion } });
  }

  function closePlayer() {
    const entry = navigator.store.getState().sheets.find(({ name }) => name === 'player');
    if (entry) navigator.closeEntry(entry.key);
  }

  return usePanGesture({
    testID: 'expand-player',
    enabled: isEnabled,
    activeOffsetY: -8,
    failOffsetX: [-24, 24],
    onActivate: () => {
      dragExpansion.set(0);
      scheduleOnRN(openPlayer);
    },
    onUpdate: (event) => {
      dragExpansion.set(clamp(-event.translationY / distance, 0, 1));
    },
    onDeactivate: (event) => {
      const projection = -(event.translationY + event.velocityY * PROJECTION_SECONDS) / distance;
      if (!event.canceled && projection > OPEN_THRESHOLD) {
        dragExpansion.set(withTiming(1, PLAYER_TIMING));
      } else {
        scheduleOnRN(closePlayer);
      }
    },
  });
}
