import {HISTORY_DAYS} from '@/constants/limits';
import type {PhotoAsset} from '@/types/photo';
import type {QuickBoard} from '@/types/routine';
import type {Backup, SharedRoutine} from '@/types/transfer';
import {firstDayOfWindow} from '@/utils/days';
import {usesPhoto} from '@/utils/snapshot';

type Days = Backup['history'];

export function photoEntryName({localPath}: PhotoAsset): string {
  return `photos/${localPath}`;
}

export function dayEntryName(day: string): string {
  return `history/${day}.json`;
}

/** A Quick Board and its photos, without anything that tells of the child. */
export function toSharedRoutine(
  {name, snapshot}: QuickBoard,
  savedPhotos: PhotoAsset[],
  now: Date,
): SharedRoutine {
  const photos = savedPhotos
    .filter(({id}) => usesPhoto(snapshot, id))
    .map(photo => ({...photo, favorite: false, createdAt: now.toISOString()}));
  return {name, snapshot, photos};
}

/** The days of a backup that are still within the history's window. */
export function restorableDays(days: Days, now: Date): Days {
  const firstDay = firstDayOfWindow(now, HISTORY_DAYS);
  return days.filter(({day}) => day >= firstDay);
}

export function countEntries(days: Days): number {
  return days.reduce((count, {entryCount}) => count + entryCount, 0);
}
