import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';

import {DAYS_OF_WEEK} from '@/constants/schedules';

// Clocks do not change in this week, so every time of day exists in it.
const PLAIN_SUNDAY = new Date(2027, 0, 10);

export function hourAndMinute(time: string): {hour: number; minute: number} {
  const [hour, minute] = time.split(':').map(Number);
  return {hour, minute};
}

/**
 * `HH:mm` on a local calendar day. A time that a clock change skips comes an
 * hour later, and of one that it repeats, the first counts.
 */
export function timeOn(day: Date, time: string): Date {
  const {hour, minute} = hourAndMinute(time);
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hour,
    minute,
  );
}

/** For pickers and formats, which take whole dates. */
export function timeAsDate(time: string): Date {
  return timeOn(PLAIN_SUNDAY, time);
}

export function weekdayAsDate(day: number): Date {
  return addDays(PLAIN_SUNDAY, day);
}

export function timeOf(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function weekFrom(firstDay: number): number[] {
  return [...DAYS_OF_WEEK.slice(firstDay), ...DAYS_OF_WEEK.slice(0, firstDay)];
}
