import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

const VALUE_ROLES = ['slider', 'adjustable'];
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

const getRole = ({ props }: TestInstance): string | undefined =>
  props.role ?? props.accessibilityRole;

const isTextField = (element: TestInstance) => element.type === 'TextInput';

/** `Pressable` gives its view an `onClick` handler. */
const isControl = (element: TestInstance) =>
  isTextField(element) ||
  element.props.onClick !== undefined ||
  element.props.onAccessibilityAction !== undefined ||
  VALUE_ROLES.includes(getRole(element) ?? '');

function getSpokenText(node: TestInstance | string): string {
  if (typeof node === 'string') return node;
  if (isHiddenFromAccessibility(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ?? node.children.map(getSpokenText).join(' ').trim();
}

/** VoiceOver reads an `accessible` view as one element, and cannot focus anything inside it. */
function hasAccessibleAncestor({ parent }: TestInstance): boolean {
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
    'has no role': !role && !isTextField(control),
    'has no name': !getSpokenText(control),
    'is not focusable': props.accessible !== true && !isTextField(control),
    'is inside an accessible view': hasAccessibleAncestor(control),
    'has no checked state':
      CHECKABLE_ROLES.includes(role) &&
      (props['aria-checked'] ?? props.accessibilityState?.checked) === undefined,
    'lacks increment and decrement':
      VALUE_ROLES.includes(role) &&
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
