import type { Ref } from 'react';
import {
  Pressable,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { t } from '../text/translate';
import { useFocusTargetSetter } from './accessibility';
import { DISABLED_OPACITY } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onLongPress'> {
  ref?: Ref<HostInstance>;
  style?: StyleProp<ViewStyle>;
  /** Reports the busy state and ignores presses. */
  isBusy?: boolean;
  /** Opens a menu. A screen reader offers it as the action "More options". */
  onLongPress?: () => void;
}

export const PRESSED_OPACITY = 0.6;

const MENU_ACTIONS = [{ name: 'longpress', label: t('common.moreOptions') }];

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, disabled, isBusy, onPress, ...props }: TouchableProps) {
  const setFocusTarget = useFocusTargetSetter();

  function handlePress(event: GestureResponderEvent) {
    setFocusTarget(event.currentTarget as HostInstance);
    onPress?.(event);
  }

  function handleMenuAction(event: AccessibilityActionEvent) {
    setFocusTarget(event.currentTarget as HostInstance);
    props.onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      accessibilityActions={props.onLongPress && MENU_ACTIONS}
      onAccessibilityAction={props.onLongPress && handleMenuAction}
      {...props}
      disabled={disabled}
      onPress={isBusy ? undefined : handlePress}
      style={({ pressed }) => [
        disabled && { opacity: DISABLED_OPACITY },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    />
  );
}
