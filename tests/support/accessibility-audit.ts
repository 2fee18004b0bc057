import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

const IMPLICIT_ROLES = { Text: 'text', TextInput: 'textbox' };

export const getRole = ({ props, type }: TestInstance): string | undefined =>
  props.role ?? props.accessibilityRole ?? IMPLICIT_ROLES[type];

const isTextField = (element: TestInstance) => element.type === 'TextInput';

/** `Pressable` gives its view an `onClick` handler. */
const isControl = (element: TestInstance) =>
  isTextField(element) ||
  element.props.onClick !== undefined ||
  element.props.onAccessibilityAction !== undefined ||
  getRole(element) === 'slider';

const getLabel = ({ props }: TestInstance): string | undefined =>
  props['aria-label'] ?? props.accessibilityLabel;

function hasSpokenState({ props }: TestInstance): boolean {
  const { busy, checked } = props.accessibilityState ?? {};
  const valueText = props['aria-valuetext'] ?? props.accessibilityValue?.text;
  return busy === true || checked === 'mixed' || valueText !== undefined;
}

export function getSpokenText(node: TestInstance | string): string {
  if (typeof node === 'string') return node;
  if (isHiddenFromAccessibility(node)) return '';
  return getLabel(node) ?? node.children.map(getSpokenText).join(' ').trim();
}

/** VoiceOver reads an `accessible` view as one element, and cannot focus anything inside it. */
export function hasAccessibleAncestor({ parent }: TestInstance): boolean {
  return parent !== null && (parent.props.accessible === true || hasAccessibleAncestor(parent));
}

function getActionNames({ props }: TestInstance): string[] {
  return props.accessibilityActions?.map((action: { name: string }) => action.name) ?? [];
}

function findDefects(control: TestInstance): string[] {
  const { props } = control;
  const role = getRole(control) ?? '';
  const actionNames = getActionNames(control);
  const checks = {
    'has no role': !role,
    'has no name': !getSpokenText(control),
    // Android builds the description from the label, the value and these states, without the children.
    'loses its name on Android': !getLabel(control) && hasSpokenState(control),
    'is not focusable': props.accessible !== true && !isTextField(control),
    'is inside an accessible view': hasAccessibleAncestor(control),
    'has no checked state':
      CHECKABLE_ROLES.includes(role) &&
      (props['aria-checked'] ?? props.accessibilityState?.checked) === undefined,
    'lacks increment and decrement':
      role === 'slider' &&
      !(actionNames.includes('increment') && actionNames.includes('decrement')),
  };
  return Object.entries(checks)
    .filter(([, hasDefect]) => hasDefect)
    .map(([defect]) => `${role || control.type} "${getSpokenText(control)}" ${defect}`);
}

/** The controls that are not hidden from a screen reader. */
export function getControls(): TestInstance[] {
  return screen.root!.queryAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  );
}

/** Describes each reason why a screen reader cannot use a control on screen. */
export function findControlDefects(): string[] {
  return getControls().flatMap(findDefects);
}
