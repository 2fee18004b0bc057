import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useViewport } from './viewport';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Tightens the chips, for a set that then fits on a common phone. */
  isCompact?: boolean;
}

/** The offset that puts a chip in the middle of the viewport. */
const getScrollOffset = (chipCenter: number, viewportWidth: number) =>
  Math.max(0, chipCenter - viewportWidth / 2);

/** A single choice, as a row that scrolls from edge to edge of the screen. */
export function ChipGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  isCompact = false,
}: ChipGroupProps<Value>) {
  const colors = useColors();
  const { width } = useViewport();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const chipCenters = useRef(new Map<Value, number>());

  // The selection can change by other means than a press, such as a swipe between pages.
  useEffect(() => {
    const center = chipCenters.current.get(selectedValue);
    if (center !== undefined)
      scrollViewRef.current?.scrollTo({ x: getScrollOffset(center, width) });
  }, [selectedValue, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, isCompact && styles.compactRow]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              const center = layout.x + layout.width / 2;
              chipCenters.current.set(option.value, center);
              if (isSelected)
                scrollViewRef.current?.scrollTo({
                  x: getScrollOffset(center, width),
                  animated: false,
                });
            }}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                isCompact && styles.compactChip,
                { backgroundColor: isSelected ? colors.textPrimary : colors.surfaceRaised },
              ]}
            >
              <Text variant="label" color={isSelected ? 'background' : 'textPrimary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: spacing.screen, gap: spacing.sm },
  compactRow: { gap: 6 },
  compactChip: { paddingHorizontal: 11 },
  target: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.round },
});
