import * as z from 'zod';

import {boardNameSchema, snapshotSchema} from '@/types/board';

export const quickBoardSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: boardNameSchema,
  snapshot: snapshotSchema,
  createdAt: z.iso.datetime(),
});

export const scheduleSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  quickBoardId: z.string(),
  /** 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1).max(7),
  time: z.iso.time({precision: z.TimePrecision.Minute}),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
  savedAt: z.iso.datetime(),
  /** The last occurrence that was dealt with, so that it loads only once. */
  handledAt: z.iso.datetime().nullable(),
});

export type QuickBoard = z.infer<typeof quickBoardSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
