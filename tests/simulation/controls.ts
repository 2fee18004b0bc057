import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';
import type { Random } from './random';

const TYPED_TEXTS = [
  '',
  'a',
  'paper',
  'tide',
  'Road trip',
  '  Größe 🎵 ',
  '<b>"%s"</b>',
  'x'.repeat(250),
];

const PICKED_TIMES = ['00:00', '06:45', '23:59'];
const LONG_LIST_HEIGHT = 5000;
const VIEWPORT_SIZE = { width: 393, height: 700 };

export interface Control {
  element: TestInstance;
  name: string;
  operate: (random: Random) => Promise<unknown>;
}

/** The labels and text of an element and its descendants. */
export function getText(node: TestInstance | string): string {
  if (typeof node === 'string') return node;
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ?? node.children.map(getText).filter(Boolean).join(' ');
}

const isHidden = ({ props }: TestInstance) =>
  props['aria-hidden'] || props.importantForAccessibility === 'no-hide-descendants';

const isDisabled = ({ props }: TestInstance) =>
  props['aria-disabled'] || props.accessibilityState?.disabled || props.editable === false;

/** The elements that are not under an inactive screen or sheet. */
export function findVisibleElements(parent = screen.container, found: TestInstance[] = []) {
  for (const child of parent.children) {
    if (typeof child === 'string' || isHidden(child)) continue;
    found.push(child);
    findVisibleElements(child, found);
  }
  return found;
}

function getOperations(element: TestInstance): Control['operate'][] {
  const { onClick, onChangeText, accessibilityActions = [] } = element.props;
  // An accessibility action stands for a gesture: a drag of a slider or a row, or a swipe.
  const operations = accessibilityActions.map(
    ({ name }) =>
      () =>
        fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );
  if (onClick) operations.push(() => fireEvent.press(element));
  if (onChangeText) {
    operations.push((random) => fireEvent.changeText(element, random.drawElement(TYPED_TEXTS)));
  }
  if (element.type === 'TimePicker') {
    operations.push((random) => fireEvent(element, 'change', random.drawElement(PICKED_TIMES)));
  }
  return operations;
}

/** A virtualized list gives the container of its rows their total height. */
function getContentHeight(scrollView: TestInstance): number {
  const heights = scrollView
    .queryAll(({ props }) => props.style)
    .map(({ props }) => StyleSheet.flatten(props.style).height);
  return Math.max(0, ...heights.filter(Number.isFinite));
}

/** Scrolls to any offset. The test setup makes a list's header one viewport high. */
function scrollList(scrollView: TestInstance, random: Random) {
  const height = VIEWPORT_SIZE.height + getContentHeight(scrollView);
  const y = random.drawInteger(Math.max(height - VIEWPORT_SIZE.height, VIEWPORT_SIZE.height));
  return fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...VIEWPORT_SIZE, height },
      layoutMeasurement: VIEWPORT_SIZE,
    },
  });
}

function getListControls(element: TestInstance): Control[] {
  const { onScrollToTop, refreshControl } = element.props;
  // Only a virtualized list has this handler. Any other scroll view renders all of its content.
  if (element.type !== 'RCTScrollView' || !onScrollToTop) return [];
  const name = getContentHeight(element) > LONG_LIST_HEIGHT ? 'Scroll a long list' : 'Scroll';
  const controls = [{ element, name, operate: (random) => scrollList(element, random) }];
  if (refreshControl) {
    const operate = () => act(() => refreshControl.props.onRefresh());
    controls.push({ element, name: 'Pull to refresh', operate });
  }
  return controls;
}

/** Everything that a user could operate now. */
export function findControls(): Control[] {
  return findVisibleElements()
    .filter((element) => !isDisabled(element))
    .flatMap((element) => [
      ...getOperations(element).map((operate) => ({ element, name: getText(element), operate })),
      ...getListControls(element),
    ]);
}
