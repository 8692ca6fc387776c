import {compareDesc} from 'date-fns/compareDesc';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {isBefore} from 'date-fns/isBefore';
import {isWithinInterval} from 'date-fns/isWithinInterval';
import {subDays} from 'date-fns/subDays';
import {subHours} from 'date-fns/subHours';

import {DUE_WINDOW_HOURS} from '@/constants/schedules';
import type {Schedule} from '@/types/routine';
import type {Timer} from '@/types/timer';
import {timeOn} from '@/utils/weekTimes';

function windowStart(now: Date): Date {
  return subHours(now, DUE_WINDOW_HOURS);
}

/** The occurrence that still waits to be loaded, if there is one. */
function dueAt(schedule: Schedule, now: Date): Date | null {
  const {enabled, days, time, savedAt, handledAt} = schedule;
  if (!enabled) return null;

  const occurrence = [now, subDays(now, 1)]
    .filter(day => days.includes(day.getDay()))
    .map(day => timeOn(day, time))
    .find(at => isWithinInterval(at, {start: windowStart(now), end: now}));
  if (!occurrence || differenceInMinutes(savedAt, occurrence) > 0) return null;

  // A mark in the future was left by a wrong clock, and must block nothing.
  const isHandled =
    handledAt !== null &&
    isWithinInterval(handledAt, {start: occurrence, end: now});
  return isHandled ? null : occurrence;
}

/** Of two that are due at the same time, the one saved last wins. */
export function latestDueSchedule(
  schedules: Schedule[],
  now: Date,
): Schedule | undefined {
  return schedules
    .flatMap(schedule => {
      const at = dueAt(schedule, now);
      return at ? [{schedule, at}] : [];
    })
    .sort(
      (one, other) =>
        compareDesc(one.at, other.at) ||
        compareDesc(one.schedule.savedAt, other.schedule.savedAt),
    )[0]?.schedule;
}

/** Marks the ones that lost too, or they would load over the winner. */
export function markDueAsHandled(schedules: Schedule[], now: Date): Schedule[] {
  return schedules.map(schedule => {
    const at = dueAt(schedule, now);
    return at ? {...schedule, handledAt: at.toISOString()} : schedule;
  });
}

/** A timer left paused last night must not keep the morning's board away. */
export function isTimerInUse(timer: Timer | null, now: Date): boolean {
  return timer !== null && !isBefore(timer.pausedAt ?? now, windowStart(now));
}
