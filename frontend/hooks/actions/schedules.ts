import {loadRoutine} from '@/hooks/actions/board';
import {useProfileStore} from '@/store/profileStore';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import {useScheduleStore} from '@/store/scheduleStore';
import type {QuickBoard, Schedule} from '@/types/routine';
import type {Timer} from '@/types/timer';
import {isTimerInUse, latestDueSchedule} from '@/utils/dueSchedules';

// A Quick Board and its rules are two keys, which cannot change together. The
// Quick Board's write decides, and its rules follow, now or at the next launch.
function dropSchedulesWithoutBoard(): void {
  const {profileId, quickBoards} = useQuickBoardStore.getState();
  const {byProfile, edit} = useScheduleStore.getState();
  const hasBoard = ({quickBoardId}: Schedule) =>
    quickBoards.some(({id}) => id === quickBoardId);

  if ((byProfile[profileId] ?? []).every(hasBoard)) return;
  edit(profileId, schedules => schedules.filter(hasBoard));
}

export async function loadSchedules(): Promise<void> {
  const {profiles} = useProfileStore.getState();
  await useScheduleStore.getState().load(profiles.map(({id}) => id));
  dropSchedulesWithoutBoard();
}

export async function readSchedulesOf({
  id,
  profileId,
}: QuickBoard): Promise<Schedule[]> {
  await loadSchedules();
  const schedules = useScheduleStore.getState().byProfile[profileId];
  if (!schedules) throw new Error('The schedules could not be read');
  return schedules.filter(({quickBoardId}) => quickBoardId === id);
}

export async function deleteQuickBoard(quickBoard: QuickBoard): Promise<void> {
  await useQuickBoardStore
    .getState()
    .save(all => all.filter(({id}) => id !== quickBoard.id));
  dropSchedulesWithoutBoard();
}

/** Adds or replaces a rule. It counts from this minute on. */
export function saveSchedule(schedule: Schedule): void {
  useScheduleStore
    .getState()
    .edit(schedule.profileId, all => [
      {...schedule, savedAt: new Date().toISOString()},
      ...all.filter(({id}) => id !== schedule.id),
    ]);
}

export function deleteSchedule(schedule: Schedule): void {
  useScheduleStore
    .getState()
    .edit(schedule.profileId, all => all.filter(({id}) => id !== schedule.id));
}

/** Loads the active child's due Quick Board, unless a timer is in use. */
export function loadDueBoard(timer: Timer | null): void {
  const now = new Date();
  const {profileId, quickBoards} = useQuickBoardStore.getState();
  const {byProfile} = useScheduleStore.getState();
  const due = latestDueSchedule(byProfile[profileId] ?? [], now);
  const quickBoard = quickBoards.find(({id}) => id === due?.quickBoardId);
  if (!quickBoard || isTimerInUse(timer, now)) return;

  loadRoutine(quickBoard.snapshot, quickBoard.name);
}
