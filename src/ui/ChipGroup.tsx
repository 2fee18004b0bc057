import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single choice, as a row that scrolls from edge to edge of the screen. */
export function ChipGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>) {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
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
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.round },
});
