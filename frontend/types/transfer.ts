import * as z from 'zod';

import {
  boardNameSchema,
  boardSchema,
  pictureSchema,
  snapshotSchema,
} from '@/types/board';
import {photoAssetSchema} from '@/types/photo';
import {comfortSchema, profileSchema} from '@/types/profile';
import {quickBoardSchema, scheduleSchema} from '@/types/routine';

/** The part of a manifest that every version keeps. */
export const versionSchema = z.object({version: z.int().positive()});

/** Zipping a folder again renews the zip's checksums, but not this one. */
const packedPhotoSchema = photoAssetSchema.extend({crc32: z.int()});

export const packingListSchema = z.object({
  kind: z.enum(['backup', 'routine']),
  photos: z.array(packedPhotoSchema),
});

export const sharedRoutineSchema = z.object({
  name: boardNameSchema,
  snapshot: snapshotSchema,
  photos: z.array(photoAssetSchema),
});

export const backupSchema = z.object({
  madeAt: z.iso.datetime(),
  child: profileSchema.pick({name: true, color: true}),
  board: boardSchema,
  recents: z.array(pictureSchema),
  quickBoards: z.array(quickBoardSchema),
  schedules: z.array(scheduleSchema),
  comfort: comfortSchema,
  history: z.array(
    z.object({day: z.iso.date(), entryCount: z.int().positive()}),
  ),
  photos: z.array(photoAssetSchema),
  /** Photos whose files the phone had lost when the backup was made. */
  lostPhotoCount: z.int().nonnegative(),
});

export type PackedPhoto = z.infer<typeof packedPhotoSchema>;
export type TransferKind = z.infer<typeof packingListSchema>['kind'];
export type SharedRoutine = z.infer<typeof sharedRoutineSchema>;
export type Backup = z.infer<typeof backupSchema>;

/** A file that is read piece by piece. */
export type ByteSource = {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
};

/** Awaited after each piece of a long job, which lets the screen draw. */
export type Advance = (pieceCount: number) => Promise<void>;
