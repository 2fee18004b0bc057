import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable } from 'react-native';
import { convertTimeToUtcDate, type TimePickerProps } from '../time-picker';

const PRESSED_STYLE = { opacity: 0.6 };

/** The inline wheel on iOS, and the clock dialog on Android. */
export function NativeTimePicker({ label, time, onChange, isDark, children }: TimePickerProps) {
  const options = {
    mode: 'time',
    value: convertTimeToUtcDate(time),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Pressable
        role="button"
        accessibilityHint={label}
        onPress={() => DateTimePickerAndroid.open(options)}
        style={({ pressed }) => pressed && PRESSED_STYLE}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <DateTimePicker
      {...options}
      accessibilityLabel={label}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
