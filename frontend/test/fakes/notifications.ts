import {Platform} from 'react-native';

import {phone} from '@/test/fakes/phone';

const MAX_PENDING_ON_IOS = 64;

export const AndroidImportance = {HIGH: 6};

export const SchedulableTriggerInputTypes = {DATE: 'date', WEEKLY: 'weekly'};

export const scheduler = {
  isFailing: false,
  /** The identifier of every request that was accepted, in order. */
  accepted: [],
};

export async function setNotificationChannelAsync(id) {
  phone.notificationChannels.add(id);
}

export async function getPermissionsAsync() {
  return {
    granted: phone.wasAskedAboutNotifications && phone.allowsNotifications,
    canAskAgain: !phone.wasAskedAboutNotifications,
  };
}

export async function requestPermissionsAsync() {
  // Android 13 prompts only once a channel exists.
  if (Platform.OS === 'ios' || phone.notificationChannels.size > 0) {
    phone.wasAskedAboutNotifications = true;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const {type, weekday} = request.trigger;
  if (type === 'weekly' && !(weekday >= 1 && weekday <= 7)) {
    throw new RangeError('The weekday parameter needs to be between 1 and 7');
  }
  if (scheduler.isFailing) throw new Error('Failed to schedule notification');
  scheduler.accepted.push(request.identifier);
  phone.notifications.delete(request.identifier);
  // iOS drops those past its limit without an error.
  if (
    Platform.OS === 'android' ||
    phone.notifications.size < MAX_PENDING_ON_IOS
  ) {
    phone.notifications.set(request.identifier, request);
  }
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  phone.notifications.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  return [...phone.notifications.values()];
}

export function setNotificationHandler(handler) {
  phone.notificationHandler = handler;
}
