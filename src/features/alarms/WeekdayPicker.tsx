import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getWeekdayName, WEEKDAYS } from './format-alarm';

const CIRCLE_DIAMETER = 38;

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const colors = useColors();
  const toggleWeekday = (toggledDay: number) =>
    onChange(WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggledDay)));

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {WEEKDAYS.map((day) => {
          const isChecked = weekdays.includes(day);
          const backgroundColor = isChecked ? colors.textPrimary : colors.surfaceRaised;
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={getWeekdayName(day, 'long')}
              aria-checked={isChecked}
              onPress={() => toggleWeekday(day)}
              style={styles.target}
            >
              <View style={[styles.circle, { backgroundColor }]}>
                <Text
                  variant="label"
                  color={isChecked ? 'background' : 'textPrimary'}
                  maxFontSizeMultiplier={1.5}
                >
                  {getWeekdayName(day, 'letter')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, the seven targets extend evenly into both screen margins.
  container: { alignItems: 'center' },
  row: {
    width: '100%',
    minWidth: WEEKDAYS.length * sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
