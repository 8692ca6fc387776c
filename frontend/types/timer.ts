import * as z from 'zod';

/** Kept as instants, so that it is right after a sleep or a restart. */
export const timerSchema = z.object({
  panelId: z.string(),
  totalMs: z.number().positive(),
  endsAt: z.number(),
  pausedAt: z.number().nullable(),
});

export type Timer = z.infer<typeof timerSchema>;
