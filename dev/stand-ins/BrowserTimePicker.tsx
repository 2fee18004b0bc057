import type { TimePickerProps } from '../../src/platform/time-picker';

/** An invisible input over the displayed time, which opens the browser's picker. */
export function BrowserTimePicker({ label, time, onChange, isDark, children }: TimePickerProps) {
  return (
    <div style={{ position: 'relative', display: 'flex', justifyContent: 'center' }}>
      {children}
      <input
        type="time"
        aria-label={label}
        value={time}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => onChange(target.value || time)}
        style={{
          position: 'absolute',
          inset: 0,
          opacity: 0,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </div>
  );
}
