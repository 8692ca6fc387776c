import * as Notifications from 'expo-notifications';

import {i18n} from '@/services/i18n';
import type {Reminder} from '@/types/reminder';

export type Reminders = {
  isAllowed: () => Promise<boolean>;
  /** Prompts if the phone still lets it. */
  askPermission: () => Promise<boolean>;
  pendingIds: () => Promise<string[]>;
  /** Replaces a pending reminder with the same id. */
  set: (reminder: Reminder) => Promise<void>;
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
  if ('at' in when) return {type: DATE, date: when.at, channelId: CHANNEL_ID};

  const {day, hour, minute} = when;
  return {type: WEEKLY, weekday: day + 1, hour, minute, channelId: CHANNEL_ID};
}

export const phoneReminders: Reminders = {
  async isAllowed() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async askPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async pendingIds() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    return pending.map(request => request.identifier);
  },

  async set(reminder) {
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content: {title: reminder.title, body: reminder.body, sound: true},
      trigger: triggerFor(reminder),
    });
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
