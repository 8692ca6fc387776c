import {useEntitlementWatch} from '@/hooks/useEntitlementWatch';
import {usePickRecovery} from '@/hooks/usePhotoPick';
import {useReminderSync} from '@/hooks/useReminderSync';
import {useScheduledBoards} from '@/hooks/useScheduledBoards';
import {useScheduleReading} from '@/hooks/useSchedules';
import {useStorageUpkeep} from '@/hooks/useStorageUpkeep';
import {useTimerEnd} from '@/hooks/useTimerEnd';

/** What runs on every screen. It draws nothing, so its updates cost nothing. */
export default function Lifecycle() {
  usePickRecovery();
  useStorageUpkeep();
  useEntitlementWatch();
  useTimerEnd();
  useScheduleReading();
  useScheduledBoards();
  useReminderSync();

  return null;
}
