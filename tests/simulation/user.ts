import { act } from '@testing-library/react-native';
import type { SurfaceState } from '../../dev/stand-ins/memory-surfaces';
import { actionContext, type RoomFilter, type UserAction } from './action-context';
import { findControls, type Control } from './controls';
import { findExternalControls, type ExternalControl } from './external-controls';
import { createRoomFilter, createUndoFilter } from './intended-rooms';
import type { World } from './world';

/** The probability grows with each action on one screen, so that no form takes most of a run. */
const BACK_BUTTON_PROBABILITY_STEP = 0.015;
/** A small sheet would otherwise be closed more often than used. */
const CLOSING_CONTROL_PATTERN = /^(Close|Back|Cancel)/;
const CLOSING_CONTROL_PROBABILITY = 0.4;
/** Without a bias, most presses would be on the rows of lists. The first that is drawn applies. */
const BIASES = [
  { pattern: /^(Scroll a long list|Tracks|Long mix)/, probability: 0.2 },
  { pattern: /alarm|favorite|^(This phone|Discard|Undo)/i, probability: 0.15 },
  {
    pattern: /^(Play|Pause|Next|Previous|Shuffle|Done|Apply|Add to|Save$|Scroll)|volume/i,
    probability: 0.2,
  },
  { pattern: /^(Queue|Rooms|Scenes|Library|Speakers)/, probability: 0.15 },
];

/** The probability of each source for one action, while that source has a control. */
const EXTERNAL_SOURCE_PROBABILITIES = {
  phoneAudio: 0.1,
  watch: 0.05,
  liveActivity: 0.06,
  widget: 0.005,
  deepLink: 0.005,
};
/** A surface can miss an update, and then still shows an earlier account. */
const OUTDATED_SURFACE_PROBABILITY = 0.3;

/** A user who operates a random control of the current screen, or one outside the app. */
export function createUser(world: World) {
  const { random, platform } = world;
  const actionCountsBySource: Record<string, number> = {};
  const undoRoomFilters = new WeakMap<object, RoomFilter>();

  let visit = { screenName: '', actionCount: 0 };
  /** What the surfaces last showed of each account. */
  const surfacesByAccountId = new Map<string, SurfaceState>();

  function getScreenName() {
    const { sheets, modals, stacks, activeTab } = world.getServices().navigator.store.getState();
    return (sheets.at(-1) ?? modals.at(-1) ?? stacks[activeTab].at(-1))?.name ?? activeTab;
  }

  function drawControl(): Control | undefined {
    const screenName = getScreenName();
    visit = {
      screenName,
      actionCount: visit.screenName === screenName ? visit.actionCount + 1 : 1,
    };
    if (random.drawBoolean(BACK_BUTTON_PROBABILITY_STEP * visit.actionCount)) return undefined;
    const canClose = random.drawBoolean(CLOSING_CONTROL_PROBABILITY);
    const controls = findControls().filter(
      ({ name }) => canClose || !CLOSING_CONTROL_PATTERN.test(name),
    );
    for (const { pattern, probability } of BIASES) {
      const matchingControls = controls.filter(({ name }) => pattern.test(name));
      if (matchingControls.length > 0 && random.drawBoolean(probability)) {
        return random.drawElement(matchingControls);
      }
    }
    return random.drawElement(controls);
  }

  function getRoomFilter(control: Control) {
    const { toast } = world.getServices().toasts.store.getState();
    return (
      (control.name === 'Undo' && undoRoomFilters.get(toast)) || createRoomFilter(world, control)
    );
  }

  function drawExternalControl(): (ExternalControl & { source: string }) | undefined {
    const currentSurfaces = platform.surfaces.store.getState();
    surfacesByAccountId.set(world.getSession().id, currentSurfaces);
    const surfaces = random.drawBoolean(OUTDATED_SURFACE_PROBABILITY)
      ? random.drawElement([...surfacesByAccountId.values()])
      : currentSurfaces;
    const controlsBySource = findExternalControls(world, surfaces);
    const source = Object.keys(EXTERNAL_SOURCE_PROBABILITIES).find(
      (name) =>
        controlsBySource[name].length > 0 &&
        random.drawBoolean(EXTERNAL_SOURCE_PROBABILITIES[name]),
    );
    return source && { source, ...random.drawElement(controlsBySource[source]) };
  }

  async function drawScreenControl() {
    if (!platform.appLifecycle.isActive()) await act(() => platform.appLifecycle.setActive(true));
    const control = drawControl();
    const goBack = () => act(() => world.getServices().navigator.goBack());
    return {
      source: getScreenName(),
      name: control?.name ?? 'system back',
      serverId: world.getSession().serverId,
      isIntendedRoom: control ? getRoomFilter(control) : () => false,
      operate: control ? () => control.operate(random) : goBack,
    };
  }

  function trackToasts() {
    return world.getServices().toasts.store.subscribe(({ toast }) => {
      const action = actionContext.getStore();
      if (toast && action)
        undoRoomFilters.set(toast, createUndoFilter(world, action.isIntendedRoom));
    });
  }
  let stopTrackingToasts = trackToasts();

  async function performAction(index: number): Promise<UserAction> {
    // A relaunch replaces the toast store.
    stopTrackingToasts();
    stopTrackingToasts = trackToasts();
    const { source, name, operate, ...intent } =
      drawExternalControl() ?? (await drawScreenControl());
    actionCountsBySource[source] = (actionCountsBySource[source] ?? 0) + 1;

    const action = {
      index,
      name: `${source}: ${name}`,
      sentCommands: new Set<string>(),
      ...intent,
    };
    await actionContext.run(action, operate);
    return action;
  }

  return { performAction, actionCountsBySource };
}
