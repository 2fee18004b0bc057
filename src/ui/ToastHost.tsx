import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { t } from '../text/translate';
import { joinSentences } from './accessibility';
import { usePlatform } from './platform-context';
import { Text } from './Text';
import { ThemeContext, useColors, useTheme } from './theme';
import type { Toast, ToastStore } from './toast-store';
import { darkTheme, lightTheme, radii, shadows, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

/** A toast covers content, so its text grows less than the screen's. */
const MAXIMUM_TEXT_SCALE = 1.5;
const HORIZONTAL_MARGIN = 14;

function describeToast({ title, detail, action }: Toast): string {
  return joinSentences([title, detail, action && t('common.toastAction', { label: action.label })]);
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const backgroundColor = useColors().surface;
  const { screenReader } = usePlatform();
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));

  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: 180 }));
    screenReader.announceMessage(describeToast(toast));
  }, [progress, screenReader, toast]);

  const { action } = toast;
  return (
    <Animated.View style={[styles.toast, { backgroundColor }, entryStyle]}>
      <View role="alert" accessible style={styles.text}>
        <Text variant="row" numberOfLines={2} maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}>
          {toast.title}
        </Text>
        {toast.detail !== undefined && (
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={4}
            maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
          >
            {toast.detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="button" color="accent" maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export type ToastPosition = { top: number } | { bottom: number };

interface ToastHostProps {
  toasts: ToastStore;
  position: ToastPosition;
  /** Makes the toast light in the light color scheme too. */
  isOverDarkSurface: boolean;
  onHeightChange: (height: number) => void;
}

export function ToastHost({ toasts, position, isOverDarkSurface, onHeightChange }: ToastHostProps) {
  const toast = useStore(toasts.store, (state) => state.toast);
  const inverseTheme = useTheme().isDark || isOverDarkSurface ? lightTheme : darkTheme;
  if (!toast) return null;
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.host, position]}
    >
      <ThemeContext value={inverseTheme}>
        <ToastView toast={toast} onDismiss={() => toasts.hideToast(toast)} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: HORIZONTAL_MARGIN,
    right: HORIZONTAL_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maximumContentWidth - 2 * HORIZONTAL_MARGIN,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 10, gap: 1 },
  action: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, justifyContent: 'center' },
});
