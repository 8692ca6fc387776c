import * as z from 'zod';

import {LANGUAGES} from '@/types/language';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const appSettingsSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES),
  theme: z.enum(THEME_CHOICES),
  activeProfileId: z.string(),
  /** The app fell back to a protected profile, which opens only with its PIN. */
  isAwaitingPin: z.boolean(),
  tutorialDone: z.boolean(),
  isPremium: z.boolean(),
  isLocked: z.boolean(),
  lockExplained: z.boolean(),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;
