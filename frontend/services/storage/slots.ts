import * as z from 'zod';

import {boardSchema, pictureSchema} from '@/types/board';
import {logEntrySchema} from '@/types/history';
import {pendingPickSchema, photoAssetSchema} from '@/types/photo';
import {comfortSchema, pinAttemptsSchema, profileSchema} from '@/types/profile';
import {quickBoardSchema, scheduleSchema} from '@/types/routine';
import {appSettingsSchema} from '@/types/settings';
import {timerSchema} from '@/types/timer';

/** A storage key and the shape of what it holds. */
export type Slot<T> = {key: string; schema: z.ZodType<T>};

function appSlot<T>(key: string, schema: z.ZodType<T>): Slot<T> {
  return {key, schema};
}

function childSlot<T>(name: string, schema: z.ZodType<T>) {
  return (profileId: string): Slot<T> => ({
    key: `${name}:${profileId}`,
    schema,
  });
}

const logDaySchema = z.array(logEntrySchema);

export const slots = {
  format: appSlot('format', z.int()),
  settings: appSlot('settings', appSettingsSchema),
  profiles: appSlot('profiles', z.array(profileSchema).min(1)),
  leftovers: appSlot('leftovers', z.array(z.string())),
  timer: appSlot('timer', timerSchema.nullable()),
  board: childSlot('board', boardSchema),
  photos: childSlot('photos', z.array(photoAssetSchema)),
  recents: childSlot('recents', z.array(pictureSchema)),
  quickBoards: childSlot('quickBoards', z.array(quickBoardSchema)),
  schedules: childSlot('schedules', z.array(scheduleSchema)),
  comfort: childSlot('comfort', comfortSchema),
  pinAttempts: childSlot('pinAttempts', pinAttemptsSchema),
  pendingPick: childSlot('pendingPick', pendingPickSchema),
  logDay: (profileId: string, day: string) =>
    appSlot(`log:${profileId}:${day}`, logDaySchema),
};

/** Keeps the owner in second place, so that it is erased with the profile. */
export function damagedKey(key: string, now: number): string {
  return `damaged:${ownerOfKey(key) ?? ''}:${now}:${key}`;
}

export function ownerOfKey(key: string): string | null {
  return key.split(':')[1] || null;
}

export function dayOfLogKey(key: string): string | null {
  return key.startsWith('log:') ? key.split(':')[2] : null;
}
