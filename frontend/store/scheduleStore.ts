import {create} from 'zustand';

import {slots} from '@/services/storage/slots';
import {keepValue, readValue} from '@/services/storage/values';
import type {Schedule} from '@/types/routine';
import {latestDueSchedule, markDueAsHandled} from '@/utils/dueSchedules';
import {createQueue} from '@/utils/queue';
import {withNotificationIds} from '@/utils/reminders';

type ScheduleStore = {
  /** Every child's rules, as all of them remind. An unread child is missing. */
  byProfile: Record<string, Schedule[] | undefined>;
  hasReadFailed: boolean;
  /** Reads the children that are new to it, and forgets those that are gone. */
  load: (profileIds: string[]) => Promise<void>;
  edit: (
    profileId: string,
    change: (schedules: Schedule[]) => Schedule[],
  ) => void;
  /** Keeps the rules that are due now from loading a board later. */
  settleDue: (profileId: string) => void;
};

const inTurn = createQueue();

async function readSchedules(profileId: string): Promise<Schedule[]> {
  return (await readValue(slots.schedules(profileId))) ?? [];
}

export const useScheduleStore = create<ScheduleStore>((set, get) => ({
  byProfile: {},
  hasReadFailed: false,

  load: profileIds =>
    inTurn(async () => {
      // One child's unreadable rules do not stop the others'.
      const reads = await Promise.allSettled(
        profileIds.map(id => get().byProfile[id] ?? readSchedules(id)),
      );
      const entries = profileIds.flatMap((id, index) => {
        const read = reads[index];
        if (read.status === 'rejected') return [];
        // Memory comes first, as an edit may have come in during the reads.
        return [[id, get().byProfile[id] ?? read.value] as const];
      });
      set({
        byProfile: Object.fromEntries(entries),
        hasReadFailed: entries.length < profileIds.length,
      });
    }),

  edit(profileId, change) {
    const before = get().byProfile[profileId];
    if (!before) throw new Error('Schedules must be read before they change');

    const schedules = change(before).map(withNotificationIds);
    set({byProfile: {...get().byProfile, [profileId]: schedules}});
    void keepValue(slots.schedules(profileId), schedules);
  },

  settleDue(profileId) {
    const now = new Date();
    if (!latestDueSchedule(get().byProfile[profileId] ?? [], now)) return;
    get().edit(profileId, schedules => markDueAsHandled(schedules, now));
  },
}));

export function everySchedule({byProfile}: ScheduleStore): Schedule[] {
  return Object.values(byProfile).flatMap(schedules => schedules ?? []);
}
