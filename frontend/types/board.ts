import * as z from 'zod';

import {
  MAX_BOARD_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_PANELS,
  MAX_TIMER_MINUTES,
  MAX_ZOOM,
  MIN_PANELS,
  MIN_TIMER_MINUTES,
  MIN_ZOOM,
} from '@/types/bounds';

const layoutSchema = z.enum(['vertical', 'sideBySide']);

export const boardNameSchema = z.string().min(1).max(MAX_BOARD_NAME_LENGTH);

export const pictureSchema = z.object({
  photoId: z.string().nullable(),
  symbolId: z.string().nullable(),
  label: z.string().max(MAX_LABEL_LENGTH),
});

/** Offsets are fractions of the picture's side, so they hold at any size. */
const cropSchema = z.object({
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
  offsetX: z.number(),
  offsetY: z.number(),
});

/** An activity, apart from its place and its progress on a board. */
const stepSchema = z.object({
  ...pictureSchema.shape,
  ...cropSchema.shape,
  isLabelTyped: z.boolean(),
  timerMinutes: z
    .int()
    .min(MIN_TIMER_MINUTES)
    .max(MAX_TIMER_MINUTES)
    .nullable(),
});

const panelSchema = stepSchema.extend({
  id: z.string(),
  boardId: z.string(),
  position: z.int(),
  role: z.enum(['first', 'middle', 'then']),
  checked: z.boolean(),
  /** Its timer ran out. */
  passed: z.boolean(),
});

export const snapshotSchema = z.object({
  layout: layoutSchema,
  panels: z.array(stepSchema).min(MIN_PANELS).max(MAX_PANELS),
});

export const boardSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  layout: layoutSchema,
  panels: z.array(panelSchema).min(MIN_PANELS).max(MAX_PANELS),
  /** The routine that was loaded, and the panels that still show its steps. */
  routine: z
    .object({name: boardNameSchema, panelIds: z.array(z.string())})
    .nullable(),
  updatedAt: z.iso.datetime(),
});

export type Layout = z.infer<typeof layoutSchema>;
export type Picture = z.infer<typeof pictureSchema>;
export type Crop = z.infer<typeof cropSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Panel = z.infer<typeof panelSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type Board = z.infer<typeof boardSchema>;
