import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {showsWhileOpen, syncReminders} from '@/hooks/actions/reminders';
import {useFailureDialog} from '@/hooks/useFailureDialog';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsPremium} from '@/hooks/usePremium';
import {useServices} from '@/hooks/useServices';
import {useReminderPermissionStore} from '@/store/reminderPermissionStore';
import {useReminderStore} from '@/store/reminderStore';
import {useScheduleStore} from '@/store/scheduleStore';
import {useTimerStore} from '@/store/timerStore';

/** Keeps the phone's notifications in step with all that they depend on. */
export function useReminderSync(): void {
  const {t, i18n} = useTranslation();
  const {reminders} = useServices();
  const isForeground = useIsForeground();
  const isPremium = useIsPremium();
  const schedules = useScheduleStore(state => state.byProfile);
  const timer = useTimerStore(state => state.timer);
  const isAllowed = useReminderPermissionStore(state => state.isAllowed);
  const hasFailed = useReminderStore(state => state.hasFailed);

  useEffect(() => reminders.showWhileOpen(showsWhileOpen), [reminders]);

  useEffect(() => {
    void syncReminders(reminders);
  }, [
    reminders,
    schedules,
    timer,
    isPremium,
    isAllowed,
    isForeground,
    i18n.language,
  ]);

  useFailureDialog(hasFailed, {
    title: t('reminders.failedTitle'),
    message: t('reminders.failedMessage'),
  });
}
