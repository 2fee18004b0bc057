import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../ui/theme';
import { radii } from '../ui/tokens';

export const SHEET_HANDLE_HEIGHT = 25;

// A screen reader announces the library's own backdrop, background and handle as controls, although
// they have no accessibility action. It closes a sheet with the Close button.

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const backgroundColor = useColors().surface;
  return <View style={[style, styles.background, { backgroundColor }]} />;
}

export function SheetHandle() {
  const backgroundColor = useColors().border;
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet, pointerEvents: 'none' },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 38, height: 5, borderRadius: radii.round },
});
