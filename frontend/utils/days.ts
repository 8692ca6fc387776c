import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';

/** The local calendar day as `2027-01-07`, which sorts as text. */
export function dayOf(moment: Date | string): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** The first of the last `days` days, today included. */
export function firstDayOfWindow(now: Date, days: number): string {
  return dayOf(subDays(now, days - 1));
}

/** The day's local start. `new Date(day)` would give its start in UTC. */
export function dateOfDay(day: string): Date {
  return parseISO(day);
}
