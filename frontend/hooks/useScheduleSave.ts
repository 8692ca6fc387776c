import {saveSchedule} from '@/hooks/actions/schedules';
import {useAttempt} from '@/hooks/useAttempt';
import {useServices} from '@/hooks/useServices';
import {useReminderPermissionStore} from '@/store/reminderPermissionStore';
import type {Schedule} from '@/types/routine';

/** Saves a rule, and asks to send notifications when it is one that reminds. */
export function useScheduleSave(): (schedule: Schedule) => void {
  const {reminders} = useServices();
  const attempt = useAttempt();
  const askPermission = useReminderPermissionStore(state => state.ask);

  return schedule => {
    saveSchedule(schedule);
    if (schedule.enabled) void attempt(() => askPermission(reminders));
  };
}
