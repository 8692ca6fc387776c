import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {HISTORY_DAYS} from '@/constants/limits';
import type {LogEntry, Outcome} from '@/types/history';
import {clamp} from '@/utils/clamp';
import {dateOfDay} from '@/utils/days';
import {groupBy} from '@/utils/groupBy';
import {joinLabels} from '@/utils/snapshot';

export type EntriesByDay = Map<string, LogEntry[]>;
export type DayHeading = {id: string; day: string; isEmpty: boolean};
export type Share = {part: number; whole: number};

const MAX_DOTS = 3;
const LEAVING_NOTICE_DAYS = 7;

export function groupByDay(entries: LogEntry[]): EntriesByDay {
  return groupBy(entries, entry => entry.filedOn);
}

/** Empty for a board with neither a name nor labels. */
export function routineTitle({routineName, labels}: LogEntry): string {
  return routineName ?? joinLabels(labels);
}

export function completedShare(entries: LogEntry[]): Share {
  const completed = entries.filter(({outcome}) => outcome === 'completed');
  return {part: completed.length, whole: entries.length};
}

/** The share out of `scale`. "Some" never rounds to "none" or to "all". */
export function roundShare({part, whole}: Share, scale: number): number {
  if (part === 0) return 0;
  if (part === whole) return scale;
  return clamp(Math.round((scale * part) / whole), 1, scale - 1);
}

/** A dot for each entry or, on a busy day, dots in proportion. */
export function dotsOf(entries: LogEntry[]): Outcome[] {
  if (entries.length <= MAX_DOTS) return entries.map(entry => entry.outcome);
  const completed = roundShare(completedShare(entries), MAX_DOTS);
  return Array.from({length: MAX_DOTS}, (_, index) =>
    index < completed ? 'completed' : 'needsMoreTime',
  );
}

/** The chosen day, then each earlier day that has entries. */
export function rowsFrom(
  chosenDay: string,
  byDay: EntriesByDay,
): (DayHeading | LogEntry)[] {
  const earlierDays = [...byDay.keys()].filter(day => day < chosenDay);
  return [chosenDay, ...earlierDays.sort().reverse()].flatMap(day => [
    {id: day, day, isEmpty: !byDay.has(day)},
    ...(byDay.get(day) ?? []),
  ]);
}

/** Null until the oldest entries are in their last week. */
export function daysUntilOldestLeave(
  byDay: EntriesByDay,
  today: string,
): number | null {
  const [oldestDay = today] = [...byDay.keys()].sort();
  const age = differenceInCalendarDays(dateOfDay(today), dateOfDay(oldestDay));
  const daysLeft = HISTORY_DAYS - age;
  return daysLeft <= LEAVING_NOTICE_DAYS ? daysLeft : null;
}

export function oldestFirst(entries: LogEntry[]): LogEntry[] {
  return [...entries].sort(
    (a, b) => Date.parse(a.loggedAt) - Date.parse(b.loggedAt),
  );
}
