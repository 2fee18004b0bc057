import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import { startDemoPlayback } from '../../src/simulated-server/demo/demo-server';
import { TRANSITION_DURATION_MS } from '../../src/ui/tokens';
import { getRole, getSpokenText, hasAccessibleAncestor } from './accessibility-audit';
import { advanceTime, launchSignedInApp, type TestPlatform } from './render-app';

type Name = string | RegExp;

/** A string must be the whole name. */
const matchesName = (text: string, name: Name) =>
  typeof name === 'string' ? text === name : name.test(text);

function isFocusable(element: TestInstance): boolean {
  const isNativeElement = element.type === 'Text' || element.type === 'TextInput';
  return (
    (element.props.accessible ?? isNativeElement) &&
    !isHiddenFromAccessibility(element) &&
    !hasAccessibleAncestor(element)
  );
}

function getFocusableElements(role: string): TestInstance[] {
  return screen.root!.queryAll((element) => getRole(element) === role && isFocusable(element));
}

/** The names of the elements with this role that the focus can reach. Plain text has the role `text`. */
export function getNames(role: string): string[] {
  return getFocusableElements(role).map(getSpokenText);
}

/** The first element with this role and name that the focus can reach. */
export function findElement(role: string, name: Name): TestInstance {
  const element = getFocusableElements(role).find((other) =>
    matchesName(getSpokenText(other), name),
  );
  if (element) return element;
  throw new Error(`No ${role} is named ${String(name)}. Found: ${getNames(role).join(' | ')}`);
}

/** Calls the native view's own handler. `fireEvent` would also find the props of its ancestors. */
async function dispatchEvent(element: TestInstance, handlerName: string, nativeEvent = {}) {
  const event = { nativeEvent, target: element, currentTarget: element };
  await act(() => element.props[handlerName](event));
  await advanceTime(2 * TRANSITION_DURATION_MS);
}

/** The double tap. */
export function activateControl(name: Name, role = 'button') {
  return dispatchEvent(findElement(role, name), 'onClick');
}

export function getActionLabels(name: Name, role = 'button'): string[] {
  const { accessibilityActions = [] } = findElement(role, name).props;
  return accessibilityActions.map((action) => action.label ?? action.name);
}

/** Chooses an action from the control's menu of accessibility actions. */
export function performAction(name: Name, actionLabel: string, role = 'button') {
  const element = findElement(role, name);
  const action =
    element.props.accessibilityActions?.[getActionLabels(name, role).indexOf(actionLabel)];
  if (!action) throw new Error(`The ${role} ${String(name)} has no action "${actionLabel}".`);
  return dispatchEvent(element, 'onAccessibilityAction', { actionName: action.name });
}

export function adjustSlider(name: Name, action: 'increment' | 'decrement') {
  return performAction(name, action, 'slider');
}

export async function enterText(name: Name, text: string) {
  await act(() => findElement('textbox', name).props.onChangeText(text));
  await advanceTime(1000);
}

/** VoiceOver's escape gesture. It passes over views that React Native can flatten. */
export async function performEscape() {
  let view: TestInstance | null = getFocusableElements('button')[0]!;
  while (view && !(view.props.onAccessibilityEscape && view.props.collapsable === false)) {
    view = view.parent;
  }
  if (!view) throw new Error('No native view handles the escape gesture.');
  await dispatchEvent(view, 'onAccessibilityEscape');
}

/** Turns the screen reader on. Returns the announcements, which the app appends to. */
export function enableScreenReader({ screenReader }: TestPlatform): string[] {
  screenReader.state.isEnabled = true;
  return screenReader.state.announcements;
}

/** The name of the reachable element to which the app last moved the focus. */
export function getFocusedName({ screenReader }: TestPlatform): string | undefined {
  const target: unknown = screenReader.state.focusedElement;
  // An event names the host element, and a `ref` the preset's component around it.
  const [element] = screen.root!.queryAll(
    (other) => other === target || other.unstable_fiber?.return?.stateNode === target,
  );
  return element && isFocusable(element) ? getSpokenText(element) : undefined;
}

/** Starts the app with a screen reader, and activates the buttons with these names in turn. */
export async function launchWithScreenReader(prepareServer, ...buttonNames: (string | RegExp)[]) {
  const app = await launchSignedInApp({ prepareServer });
  const announcements = enableScreenReader(app.platform);
  for (const name of buttonNames) await activateControl(name);
  return { ...app, announcements, getPlayer: (id) => app.server.state.players.get(id)! };
}

export const launchPlayingWithScreenReader = (...buttonNames: (string | RegExp)[]) =>
  launchWithScreenReader(startDemoPlayback, ...buttonNames);
