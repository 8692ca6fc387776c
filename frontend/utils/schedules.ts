import type {QuickBoard, Schedule} from '@/types/routine';
import type {NewId} from '@/utils/board';

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const MORNING = '07:30';

export function createSchedule(
  quickBoard: QuickBoard,
  now: Date,
  newId: NewId,
): Schedule {
  return {
    id: newId(),
    profileId: quickBoard.profileId,
    quickBoardId: quickBoard.id,
    days: SCHOOL_DAYS,
    time: MORNING,
    enabled: true,
    notificationIds: [],
    savedAt: now.toISOString(),
    handledAt: null,
  };
}

export function toggleDay(days: number[], day: number): number[] {
  return days.includes(day)
    ? days.filter(other => other !== day)
    : [...days, day].sort((one, other) => one - other);
}

export function hasSameChoices(one: Schedule, other: Schedule): boolean {
  return (
    one.time === other.time &&
    one.quickBoardId === other.quickBoardId &&
    one.days.join() === other.days.join()
  );
}

/** The id settles a tie, so that a row keeps its place when it is switched. */
export function inTimeOrder(schedules: Schedule[]): Schedule[] {
  return [...schedules].sort(
    (one, other) =>
      one.time.localeCompare(other.time) || one.id.localeCompare(other.id),
  );
}
