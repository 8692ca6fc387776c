import {addDays} from 'date-fns/addDays';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {startOfMonth} from 'date-fns/startOfMonth';

const WEEK_DAYS = 7;

/** The whole weeks that cover a month. For `firstWeekday`, 0 is Sunday. */
export function weeksOfMonth(month: Date, firstWeekday: number): Date[][] {
  const first = startOfMonth(month);
  const daysBefore = (first.getDay() - firstWeekday + WEEK_DAYS) % WEEK_DAYS;
  const weeks = Math.ceil((daysBefore + getDaysInMonth(month)) / WEEK_DAYS);

  return Array.from({length: weeks}, (_, week) =>
    Array.from({length: WEEK_DAYS}, (_, column) =>
      addDays(first, week * WEEK_DAYS + column - daysBefore),
    ),
  );
}
