import { act } from '@testing-library/react-native';
import { actionContext, type UserAction } from './action-context';
import { findControls, type Control } from './controls';
import { createRoomFilter } from './intended-rooms';
import type { World } from './world';

const BACK_BUTTON_PROBABILITY = 0.05;
/** A small sheet would otherwise be closed more often than used. */
const CLOSING_CONTROL_PATTERN = /^(Close|Back|Cancel)/;
const CLOSING_CONTROL_PROBABILITY = 0.4;
/** Without a bias, most presses would be on the rows of long lists. */
const FREQUENT_CONTROL_PATTERN =
  /^(Play|Pause|Next|Previous|Shuffle|Undo|Done|Save|Apply|Queue|Rooms|Add to|Speakers)|volume/i;
const FREQUENT_CONTROL_PROBABILITY = 0.25;

/** A user who operates a random control of the current screen. */
export function createUser(world: World) {
  const { random } = world;
  const actionCountsByScreen: Record<string, number> = {};
  const undoRoomFilters = new WeakMap<object, UserAction['isIntendedRoom']>();

  function getScreenName() {
    const { sheets, modals, stacks, activeTab } = world.getServices().navigator.store.getState();
    return (sheets.at(-1) ?? modals.at(-1) ?? stacks[activeTab].at(-1))?.name ?? activeTab;
  }

  function drawControl(): Control | undefined {
    if (random.drawBoolean(BACK_BUTTON_PROBABILITY)) return undefined;
    const canClose = random.drawBoolean(CLOSING_CONTROL_PROBABILITY);
    const controls = findControls().filter(
      ({ name }) => canClose || !CLOSING_CONTROL_PATTERN.test(name),
    );
    const frequentControls = controls.filter(({ name }) => FREQUENT_CONTROL_PATTERN.test(name));
    const isBiased =
      frequentControls.length > 0 && random.drawBoolean(FREQUENT_CONTROL_PROBABILITY);
    return random.drawElement(isBiased ? frequentControls : controls);
  }

  function getRoomFilter(control: Control) {
    const { toast } = world.getServices().toasts.store.getState();
    return (
      (control.name === 'Undo' && undoRoomFilters.get(toast)) || createRoomFilter(world, control)
    );
  }

  /** Undo applies to the rooms of the action that offered it. */
  function trackToasts() {
    return world.getServices().toasts.store.subscribe(({ toast }) => {
      const action = actionContext.getStore();
      if (toast && action) undoRoomFilters.set(toast, action.isIntendedRoom);
    });
  }
  let stopTrackingToasts = trackToasts();

  async function performAction(index: number): Promise<UserAction> {
    // A relaunch replaces the toast store.
    stopTrackingToasts();
    stopTrackingToasts = trackToasts();
    const screenName = getScreenName();
    actionCountsByScreen[screenName] = (actionCountsByScreen[screenName] ?? 0) + 1;

    const control = drawControl();
    const action = {
      index,
      name: `${screenName}: ${control?.name ?? 'system back'}`,
      serverId: world.getSession().serverId,
      isIntendedRoom: control ? getRoomFilter(control) : () => false,
      sentCommands: new Set<string>(),
    };
    await actionContext.run(action, async () => {
      await (control ? control.operate(random) : act(() => world.getServices().navigator.goBack()));
    });
    return action;
  }

  return { performAction, actionCountsByScreen };
}
