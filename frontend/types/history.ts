import * as z from 'zod';

import {boardNameSchema, snapshotSchema} from '@/types/board';
import {MAX_NOTE_LENGTH} from '@/types/bounds';

export const OUTCOMES = ['completed', 'needsMoreTime'] as const;

export const HELP_LEVELS = [
  'independent',
  'verbal',
  'gesture',
  'modeled',
  'physical',
] as const;

export const logEntrySchema = z.object({
  id: z.string(),
  profileId: z.string(),
  outcome: z.enum(OUTCOMES),
  loggedAt: z.iso.datetime(),
  /** The day it is stored under, which a later change of zone must not move. */
  filedOn: z.iso.date(),
  stepCount: z.int(),
  labels: z.array(z.string()),
  snapshot: snapshotSchema,
  routineName: boardNameSchema.nullable(),
  help: z.enum(HELP_LEVELS).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
});

export type Outcome = (typeof OUTCOMES)[number];
export type HelpLevel = (typeof HELP_LEVELS)[number];
export type LogEntry = z.infer<typeof logEntrySchema>;
