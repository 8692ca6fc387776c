import {getCalendars} from 'expo-localization';

import {i18n} from '@/services/i18n';
import type {Reminders} from '@/services/reminders';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useProfileStore} from '@/store/profileStore';
import {useReminderPermissionStore} from '@/store/reminderPermissionStore';
import {useReminderStore} from '@/store/reminderStore';
import {everySchedule, useScheduleStore} from '@/store/scheduleStore';
import {useTimerStore} from '@/store/timerStore';
import type {Reminder} from '@/types/reminder';
import {createQueue} from '@/utils/queue';
import {
  isTimerReminder,
  soonestReminders,
  timerReminder,
} from '@/utils/reminders';

const inTurn = createQueue();

function isPremium(): boolean {
  return useAppSettingsStore.getState().settings.isPremium;
}

// No board is named either, since its name could hold a child's.
function wantedReminders(): Reminder[] {
  if (!isPremium()) return [];

  const now = new Date();
  const weekly = soonestReminders(
    everySchedule(useScheduleStore.getState()),
    now,
  ).map(time => ({
    ...time,
    title: i18n.t('reminders.title'),
    body: i18n.t('reminders.body'),
  }));
  const timerEnd = timerReminder(useTimerStore.getState().timer, now);
  if (!timerEnd) return weekly;

  const title = i18n.t('timer.timeIsUp');
  return [{...timerEnd, title, body: i18n.t('timer.reminderBody')}, ...weekly];
}

function mayBelongToUnreadChild(reminderId: string): boolean {
  const {profiles} = useProfileStore.getState();
  const {byProfile} = useScheduleStore.getState();
  return (
    isPremium() &&
    !isTimerReminder(reminderId) &&
    profiles.some(({id}) => !byProfile[id])
  );
}

/** A reminder's text is fixed when it is set, and on Android its zone too. */
function presentConditions(): string {
  const [{timeZone}] = getCalendars();
  const {isAllowed} = useReminderPermissionStore.getState();
  return [timeZone, i18n.language, isAllowed].join();
}

async function matchPendingToWanted(reminders: Reminders): Promise<void> {
  await useReminderPermissionStore.getState().check(reminders);
  const pendingIds = await reminders.pendingIds();

  const {armed, recordSuccess} = useReminderStore.getState();
  const conditions = presentConditions();
  const wanted = wantedReminders();
  const wantedIds = wanted.map(({id}) => id);
  const unwantedIds = pendingIds.filter(
    id => !wantedIds.includes(id) && !mayBelongToUnreadChild(id),
  );
  // Setting a good one again would drop an alarm that Android is running late.
  const goodIds =
    armed.conditions === conditions
      ? pendingIds.filter(id => armed.ids.includes(id))
      : [];
  const missing = wanted.filter(({id}) => !goodIds.includes(id));

  await Promise.all(unwantedIds.map(id => reminders.cancel(id)));
  if (missing.length > 0) await reminders.set(missing);
  recordSuccess({ids: wantedIds, conditions});
}

/** Makes the pending notifications match every child's rules and the timer. */
export function syncReminders(reminders: Reminders): Promise<void> {
  return inTurn(() => matchPendingToWanted(reminders)).catch(() => {
    // With notifications off a phone may refuse, and that has its own notice.
    if (useReminderPermissionStore.getState().isAllowed !== false) {
      useReminderStore.getState().recordFailure();
    }
  });
}

/** The Board shows a timer's end, and a locked one is the child's alone. */
export function showsWhileOpen(reminderId: string): boolean {
  const {isLocked} = useAppSettingsStore.getState().settings;
  return !isLocked && !isTimerReminder(reminderId);
}
