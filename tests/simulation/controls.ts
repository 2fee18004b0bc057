import { fireEvent, screen } from '@testing-library/react-native';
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
  return operations;
}

/** Everything that a user could operate now. */
export function findControls(): Control[] {
  return findVisibleElements()
    .filter((element) => !isDisabled(element))
    .flatMap((element) =>
      getOperations(element).map((operate) => ({ element, name: getText(element), operate })),
    );
}
