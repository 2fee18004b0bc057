import type { ReactNode } from 'react';

export interface TimePickerProps {
  /** The accessible name. */
  label: string;
  /** `HH:mm`, in no time zone. */
  time: string;
  onChange: (time: string) => void;
  isDark: boolean;
  /** The time as text, for a system whose picker is a dialog that this text opens. */
  children: ReactNode;
}

/** Represents `time` as an instant in UTC, where no daylight saving time can shift it. */
export function convertTimeToUtcDate(time: string): Date {
  return new Date(`2001-01-01T${time}:00Z`);
}
