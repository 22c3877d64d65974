import { z } from 'zod';

import { MAX_NOTE_LENGTH } from './bookmark-repository';
import { JAAP_GOALS } from './jaap-session-repository';

/** Later instants have no YYYY-MM-DD date in every time zone. */
const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);

/** Epoch seconds have ten digits. Smaller values are valid, since a reset clock starts in 1970. */
const isEpochSeconds = (instant: number) => instant >= 1e9 && instant < 1e10;

const idSchema = z.string().min(1);
const countSchema = z.int32().min(0);
export const instantSchema = z
  .int()
  .min(0)
  .max(MAX_INSTANT_MS)
  .refine((instant) => !isEpochSeconds(instant));

function createTableSchema<Columns extends z.ZodRawShape>(columns: Columns) {
  return z.array(z.object({ ...columns, updatedAt: instantSchema }));
}

/**
 * The rows of every table that holds user records, with every stored column. A change to this
 * schema is a new version of the backup file.
 */
export const userRecordsSchema = z.object({
  jaap_sessions: createTableSchema({
    id: idSchema,
    mantraId: idSchema,
    goal: z.literal(JAAP_GOALS),
    count: countSchema,
    carriedCount: countSchema,
    status: z.enum(['in_progress', 'completed', 'stopped']),
    activeDurationMs: z.int(),
    localDate: z.iso.date(),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
  }),
  pooja_completions: createTableSchema({
    id: idSchema,
    poojaId: idSchema,
    stepsCompleted: countSchema,
    ahutiCount: countSchema.nullable(),
    localDate: z.iso.date(),
    startedAt: instantSchema,
    completedAt: instantSchema,
  }),
  pooja_progress: createTableSchema({
    poojaId: idSchema,
    stepId: idSchema,
    completedStepIds: z.array(idSchema),
    ahutiCounts: z.record(idSchema, countSchema),
    mainAhutiTarget: countSchema.nullable(),
    isExperienced: z.literal([0, 1]),
    localDate: z.iso.date(),
    startedAt: instantSchema,
  }),
  samagri_checks: createTableSchema({ poojaId: idSchema, checkedItemIds: z.array(idSchema) }),
  festival_checks: createTableSchema({
    festivalId: idSchema,
    year: countSchema,
    checkedItemIds: z.array(idSchema),
  }),
  favourites: createTableSchema({ mantraId: idSchema, addedAt: instantSchema }),
  bookmarks: createTableSchema({
    id: idSchema,
    textId: idSchema,
    chapter: countSchema,
    verse: countSchema,
    note: z.string().max(MAX_NOTE_LENGTH),
    createdAt: instantSchema,
  }),
  reading_progress: createTableSchema({
    textId: idSchema,
    chapter: countSchema,
    verse: countSchema,
    percent: z.number().min(0).max(100),
  }),
  chapter_progress: createTableSchema({
    textId: idSchema,
    chapter: countSchema,
    furthestVerse: countSchema,
  }),
});

export type UserRecords = z.infer<typeof userRecordsSchema>;
export type UserTableName = keyof UserRecords;
export type RowCounts = Record<UserTableName, number>;

export const USER_TABLE_NAMES = userRecordsSchema.keyof().options;
