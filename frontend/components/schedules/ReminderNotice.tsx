import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import Notice from '@/components/common/Notice';
import {MAX_WEEKLY_REMINDERS} from '@/constants/schedules';
import {syncReminders} from '@/hooks/actions/reminders';
import {useAttempt} from '@/hooks/useAttempt';
import {useServices} from '@/hooks/useServices';
import {useReminderPermissionStore} from '@/store/reminderPermissionStore';
import {useReminderStore} from '@/store/reminderStore';
import {everySchedule, useScheduleStore} from '@/store/scheduleStore';
import {exceedsReminderLimit} from '@/utils/reminders';

/** The main reason, if there is one, why a reminder may not arrive. */
export default function ReminderNotice() {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const attempt = useAttempt();
  const isAllowed = useReminderPermissionStore(state => state.isAllowed);
  const canAsk = useReminderPermissionStore(state => state.canAsk);
  const ask = useReminderPermissionStore(state => state.ask);
  const hasFailed = useReminderStore(state => state.hasFailed);
  const isOverLimit = useScheduleStore(state =>
    exceedsReminderLimit(everySchedule(state)),
  );

  if (isAllowed === false) {
    const action = canAsk
      ? {
          label: t('reminders.allow'),
          onPress: () => attempt(() => ask(reminders)),
        }
      : {
          label: t('common.openSettings'),
          onPress: () => Linking.openSettings(),
        };
    return (
      <Notice
        icon="notifications-off-outline"
        message={t('reminders.denied')}
        action={action}
      />
    );
  }

  if (hasFailed) {
    return (
      <Notice
        icon="warning-outline"
        message={t('reminders.failedMessage')}
        action={{
          label: t('common.retry'),
          onPress: () => syncReminders(reminders),
        }}
      />
    );
  }

  return (
    isOverLimit && (
      <Notice
        icon="information-circle-outline"
        message={t('reminders.overLimit', {limit: MAX_WEEKLY_REMINDERS})}
      />
    )
  );
}
