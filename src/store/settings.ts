import * as v from 'valibot';

import { isTimeZone } from '@/time/zoned-time';

export const FONT_SCALE_RANGE = { min: 0.8, max: 1.6 } as const;
export const NOTIFY_DAYS_RANGE = { min: 0, max: 7 } as const;
export const MAX_NAME_LENGTH = 60;

const languageSchema = v.picklist(['hi', 'en']);

const locationSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  tz: v.pipe(v.string(), v.check(isTimeZone)),
  cityName: v.object({ hi: v.string(), en: v.string() }),
});

export const settingsSchema = v.object({
  isOnboarded: v.boolean(),
  language: languageSchema,
  location: v.nullable(locationSchema),
  theme: v.picklist(['automatic', 'light', 'dark']),
  fontScale: v.pipe(v.number(), v.minValue(FONT_SCALE_RANGE.min), v.maxValue(FONT_SCALE_RANGE.max)),
  monthSystem: v.picklist(['purnimanta', 'amanta']),

  notificationsEnabled: v.boolean(),
  notifyDaysBefore: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(NOTIFY_DAYS_RANGE.min),
    v.maxValue(NOTIFY_DAYS_RANGE.max),
  ),

  userName: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
  gotra: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
  grammaticalGender: v.nullable(v.picklist(['feminine', 'masculine'])),

  /** `phone` prefers the phone's speech engine for instructions; `clips` never uses it. */
  voice: v.picklist(['automatic', 'phone', 'clips']),
  /** Null follows `language`. */
  voiceLanguage: v.nullable(languageSchema),
  isHandsFree: v.boolean(),
  guidancePace: v.picklist(['normal', 'slow', 'slowest']),

  isJaapBellEnabled: v.boolean(),
  isChantCounted: v.boolean(),

  isTransliterationShown: v.boolean(),
  transliterationStyle: v.picklist(['easy', 'iast']),
  isMeaningShown: v.boolean(),
  isWordByWordShown: v.boolean(),
  translationId: v.string(),
  recitationRate: v.pipe(v.number(), v.minValue(0.5), v.maxValue(2)),
  lineRepeatCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(3)),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Language = v.InferOutput<typeof languageSchema>;
export type UserLocation = v.InferOutput<typeof locationSchema>;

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
  const entries = Object.entries(settingsSchema.entries).flatMap(([key, schema]) => {
    const result = v.safeParse(schema, fields[key]);
    return result.success ? [[key, result.output]] : [];
  });
  return Object.fromEntries(entries);
}
