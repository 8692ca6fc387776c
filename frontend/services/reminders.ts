import * as Notifications from 'expo-notifications';

import {i18n} from '@/services/i18n';
import type {Reminder, ReminderPermission} from '@/types/reminder';

export type Reminders = {
  checkPermission: () => Promise<ReminderPermission>;
  /** Prompts if the phone still lets it. */
  askPermission: () => Promise<ReminderPermission>;
  pendingIds: () => Promise<string[]>;
  /** Each replaces a pending reminder with the same id. */
  set: (reminders: Reminder[]) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Decides which reminders show while the app is open. */
  showWhileOpen: (shouldShow: (id: string) => boolean) => void;
};

const CHANNEL_ID = 'routines';

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('common.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function triggerFor({when}: Reminder): Notifications.NotificationTriggerInput {
  const {DATE, WEEKLY} = Notifications.SchedulableTriggerInputTypes;
  if ('at' in when) {
    // iOS rounds down to a second, and refuses a time that has passed.
    const date = Math.ceil(when.at / 1000) * 1000;
    return {type: DATE, date, channelId: CHANNEL_ID};
  }

  const {day, hour, minute} = when;
  return {type: WEEKLY, weekday: day + 1, hour, minute, channelId: CHANNEL_ID};
}

function permissionFrom({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  return {isAllowed: granted, canAsk: canAskAgain};
}

export const phoneReminders: Reminders = {
  async checkPermission() {
    return permissionFrom(await Notifications.getPermissionsAsync());
  },

  async askPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    return permissionFrom(await Notifications.requestPermissionsAsync());
  },

  async pendingIds() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    return pending.map(request => request.identifier);
  },

  async set(reminders) {
    // Restored rules arrive without a prompt, and so without a channel.
    await createChannel();
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: {title: reminder.title, body: reminder.body, sound: true},
        trigger: triggerFor(reminder),
      });
    }
  },

  cancel: id => Notifications.cancelScheduledNotificationAsync(id),

  showWhileOpen(shouldShow) {
    Notifications.setNotificationHandler({
      async handleNotification({request}) {
        const isShown = shouldShow(request.identifier);
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },
};
