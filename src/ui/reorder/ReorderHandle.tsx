import Equal from 'lucide-react-native/icons/equal';
import type { Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../text/translate';
import { Icon } from '../Icon';
import { sizes } from '../tokens';

interface ReorderHandleProps {
  ref: Ref<HostInstance>;
  canMoveUp: boolean;
  canMoveDown: boolean;
  name: string;
  translationY: SharedValue<number>;
  onDragStart: () => void;
  onDragEnd: (isCanceled: boolean) => void;
  /** The accessibility actions: -1 moves the row up and 1 moves it down. */
  onStep: (step: number) => void;
}

export function HandleIcon() {
  return (
    <View style={styles.handle}>
      <Icon icon={Equal} color="textSecondary" />
    </View>
  );
}

export function ReorderHandle({
  ref,
  canMoveUp,
  canMoveDown,
  name,
  translationY,
  onDragStart,
  onDragEnd,
  onStep,
}: ReorderHandleProps) {
  const pan = usePanGesture({
    testID: `reorder-${name}`,
    // Activates before the list's own scroll gesture does.
    minDistance: 1,
    onActivate: () => {
      translationY.set(0);
      scheduleOnRN(onDragStart);
    },
    onUpdate: (event) => {
      translationY.set(event.translationY);
    },
    onDeactivate: (event) => {
      scheduleOnRN(onDragEnd, event.canceled);
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        ref={ref}
        accessible
        role="button"
        collapsable={false}
        aria-label={t('reorder.handle', { name })}
        accessibilityActions={[
          ...(canMoveUp ? [{ name: 'moveUp', label: t('reorder.moveUp') }] : []),
          ...(canMoveDown ? [{ name: 'moveDown', label: t('reorder.moveDown') }] : []),
        ]}
        onAccessibilityAction={(event) =>
          onStep(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
      >
        <HandleIcon />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
