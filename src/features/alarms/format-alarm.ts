import { convertTimeToUtcDate } from '../../platform/time-picker';
import { t } from '../../text/translate';

/** In display order. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export function getWeekdayName(
  day: (typeof WEEKDAYS)[number],
  length: 'letter' | 'short' | 'long',
) {
  return t(`alarms.weekdays.${WEEKDAY_KEYS[day]}.${length}`);
}

/** Formats `HH:mm` in the phone's 12- or 24-hour style, without converting its time zone. */
export function formatAlarmTime(time: string): string {
  const options = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;
  return convertTimeToUtcDate(time).toLocaleTimeString(undefined, options);
}

export function formatWeekdays(weekdays: number[]): string {
  const selectedDays = WEEKDAYS.filter((day) => weekdays.includes(day));
  if (selectedDays.length === WEEKDAYS.length) return t('alarms.everyDay');
  if (selectedDays.join() === '1,2,3,4,5') return t('alarms.workdays');
  return selectedDays.map((day) => getWeekdayName(day, 'short')).join(', ');
}

/** Returns null when the hub's `timeZone` is also the phone's. */
export function describeTimeZone(timeZone: string): string | null {
  if (timeZone === new Intl.DateTimeFormat().resolvedOptions().timeZone) return null;
  return t('alarms.timeZone', { timeZone: timeZone.replaceAll('_', ' ') });
}
