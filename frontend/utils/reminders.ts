import {DAYS_OF_WEEK, MAX_WEEKLY_REMINDERS} from '@/constants/schedules';
import type {ReminderTime, WeeklyTime} from '@/types/reminder';
import type {Schedule} from '@/types/routine';
import type {Timer} from '@/types/timer';
import {hourAndMinute} from '@/utils/weekTimes';

const TIMER_ID_PREFIX = 'timer-';
const MINUTES_IN_WEEK = DAYS_OF_WEEK.length * 24 * 60;

// An id is made of the day and time alone, so rules that coincide share it.
function remindersOf({enabled, days, time}: Schedule) {
  if (!enabled) return [];
  return days.map(day => ({
    id: `schedule-${day}-${time}`,
    when: {day, ...hourAndMinute(time)},
  }));
}

function distinctReminders(schedules: Schedule[]) {
  const all = schedules.flatMap(remindersOf);
  return [...new Map(all.map(reminder => [reminder.id, reminder])).values()];
}

/** The present minute has begun already, so it is a whole week away. */
function minutesUntil({day, hour, minute}: WeeklyTime, now: Date): number {
  const hours = (day - now.getDay()) * 24 + hour - now.getHours();
  const minutes = hours * 60 + minute - now.getMinutes();
  return minutes > 0 ? minutes : minutes + MINUTES_IN_WEEK;
}

export function withNotificationIds(schedule: Schedule): Schedule {
  return {
    ...schedule,
    notificationIds: remindersOf(schedule).map(({id}) => id),
  };
}

export function soonestReminders(
  schedules: Schedule[],
  now: Date,
): ReminderTime[] {
  return distinctReminders(schedules)
    .sort(
      (one, other) =>
        minutesUntil(one.when, now) - minutesUntil(other.when, now),
    )
    .slice(0, MAX_WEEKLY_REMINDERS);
}

export function exceedsReminderLimit(schedules: Schedule[]): boolean {
  return distinctReminders(schedules).length > MAX_WEEKLY_REMINDERS;
}

export function timerReminder(
  timer: Timer | null,
  now: Date,
): ReminderTime | null {
  const isRunning = timer?.pausedAt === null && timer.endsAt > now.getTime();
  return isRunning
    ? {id: `${TIMER_ID_PREFIX}${timer.endsAt}`, when: {at: timer.endsAt}}
    : null;
}

export function isTimerReminder(id: string): boolean {
  return id.startsWith(TIMER_ID_PREFIX);
}
