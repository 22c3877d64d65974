import { z } from 'zod';

import { isTimeZone } from '@/time/zoned-time';

export const FONT_SCALE_RANGE = { min: 0.8, max: 1.6 } as const;
export const NOTIFY_DAYS_RANGE = { min: 0, max: 7 } as const;
export const MAX_NAME_LENGTH = 60;

const languageSchema = z.enum(['hi', 'en']);

const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  tz: z.string().refine(isTimeZone),
  cityName: z.object({ hi: z.string(), en: z.string() }),
});

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  language: languageSchema,
  location: locationSchema.nullable(),
  theme: z.enum(['automatic', 'light', 'dark']),
  fontScale: z.number().min(FONT_SCALE_RANGE.min).max(FONT_SCALE_RANGE.max),
  monthSystem: z.enum(['purnimanta', 'amanta']),

  notificationsEnabled: z.boolean(),
  notifyDaysBefore: z.int().min(NOTIFY_DAYS_RANGE.min).max(NOTIFY_DAYS_RANGE.max),

  userName: z.string().max(MAX_NAME_LENGTH),
  gotra: z.string().max(MAX_NAME_LENGTH),
  grammaticalGender: z.enum(['feminine', 'masculine']).nullable(),

  /** `phone` prefers the phone's speech engine for instructions; `clips` never uses it. */
  voice: z.enum(['automatic', 'phone', 'clips']),
  /** Null follows `language`. */
  voiceLanguage: languageSchema.nullable(),
  isHandsFree: z.boolean(),
  guidancePace: z.enum(['normal', 'slow', 'slowest']),

  isJaapBellEnabled: z.boolean(),
  isChantCounted: z.boolean(),

  isTransliterationShown: z.boolean(),
  transliterationStyle: z.enum(['easy', 'iast']),
  isMeaningShown: z.boolean(),
  isWordByWordShown: z.boolean(),
  translationId: z.string(),
  recitationRate: z.number().min(0.5).max(2),
  lineRepeatCount: z.int().min(1).max(3),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = z.infer<typeof languageSchema>;
export type UserLocation = z.infer<typeof locationSchema>;

export const DEFAULT_SETTINGS: Settings = {
  isOnboarded: false,
  language: 'en',
  location: null,
  theme: 'automatic',
  fontScale: 1,
  monthSystem: 'purnimanta',
  notificationsEnabled: false,
  notifyDaysBefore: 2,
  userName: '',
  gotra: '',
  grammaticalGender: null,
  voice: 'automatic',
  voiceLanguage: null,
  isHandsFree: true,
  guidancePace: 'normal',
  isJaapBellEnabled: true,
  isChantCounted: false,
  isTransliterationShown: true,
  transliterationStyle: 'easy',
  isMeaningShown: true,
  isWordByWordShown: false,
  translationId: 'simple',
  recitationRate: 1,
  lineRepeatCount: 3,
};

/** Keeps the known, valid fields of `fields`, so that one bad value does not reset the others. */
export function pickValidSettings(fields: Record<string, unknown>): Partial<Settings> {
  const entries = Object.entries(settingsSchema.shape).flatMap(([key, schema]) => {
    const result = schema.safeParse(fields[key]);
    return result.success ? [[key, result.data]] : [];
  });
  return Object.fromEntries(entries);
}
