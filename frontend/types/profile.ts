import * as z from 'zod';

import {MAX_PROFILE_NAME_LENGTH} from '@/types/bounds';

export const profileSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_PROFILE_NAME_LENGTH),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  hasPin: z.boolean(),
  createdAt: z.iso.datetime(),
});

/** Kept in the secure store, apart from the profile. */
export const pinSecretSchema = z.object({
  pinHash: z.string(),
  pinSalt: z.string(),
});

export const pinAttemptsSchema = z.object({
  wrongCount: z.int(),
  blockedUntil: z.number().nullable(),
});

export const CELEBRATIONS = ['confetti', 'gentle', 'none'] as const;

export const comfortSchema = z.object({
  celebration: z.enum(CELEBRATIONS),
  chime: z.boolean(),
  speakLabels: z.boolean(),
  nowAndNext: z.boolean(),
  timersInTurn: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
export type PinSecret = z.infer<typeof pinSecretSchema>;
export type PinAttempts = z.infer<typeof pinAttemptsSchema>;
export type Comfort = z.infer<typeof comfortSchema>;
