import * as v from 'valibot';

import { isIsoDate } from '@/time/zoned-time';

import { MAX_NOTE_LENGTH } from './bookmark-repository';
import { JAAP_GOALS } from './jaap-session-repository';

/** Later instants have no YYYY-MM-DD date in every time zone. */
const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);
const MAX_COUNT = 2 ** 31 - 1;

/** Epoch seconds have ten digits. Smaller values are valid, since a reset clock starts in 1970. */
const isEpochSeconds = (instant: number) => instant >= 1e9 && instant < 1e10;

const idSchema = v.pipe(v.string(), v.nonEmpty());
const dateSchema = v.pipe(v.string(), v.check(isIsoDate));
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_COUNT));
export const instantSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_INSTANT_MS),
  v.check((instant) => !isEpochSeconds(instant)),
);

function createTableSchema<Columns extends v.ObjectEntries>(columns: Columns) {
  return v.array(v.object({ ...columns, updatedAt: instantSchema }));
}

/**
 * The rows of every table that holds user records, with every stored column. A change to this
 * schema is a new version of the backup file.
 */
export const userRecordsSchema = v.object({
  jaap_sessions: createTableSchema({
    id: idSchema,
    mantraId: idSchema,
    goal: v.picklist(JAAP_GOALS),
    count: countSchema,
    carriedCount: countSchema,
    status: v.picklist(['in_progress', 'completed', 'stopped']),
    activeDurationMs: v.pipe(v.number(), v.safeInteger()),
    localDate: dateSchema,
    startedAt: instantSchema,
    endedAt: v.nullable(instantSchema),
  }),
  pooja_completions: createTableSchema({
    id: idSchema,
    poojaId: idSchema,
    stepsCompleted: countSchema,
    ahutiCount: v.nullable(countSchema),
    localDate: dateSchema,
    startedAt: instantSchema,
    completedAt: instantSchema,
  }),
  pooja_progress: createTableSchema({
    poojaId: idSchema,
    stepId: idSchema,
    completedStepIds: v.array(idSchema),
    ahutiCounts: v.record(idSchema, countSchema),
    mainAhutiTarget: v.nullable(countSchema),
    isExperienced: v.picklist([0, 1]),
    localDate: dateSchema,
    startedAt: instantSchema,
  }),
  samagri_checks: createTableSchema({ poojaId: idSchema, checkedItemIds: v.array(idSchema) }),
  festival_checks: createTableSchema({
    festivalId: idSchema,
    year: countSchema,
    checkedItemIds: v.array(idSchema),
  }),
  favourites: createTableSchema({ mantraId: idSchema, addedAt: instantSchema }),
  bookmarks: createTableSchema({
    id: idSchema,
    textId: idSchema,
    chapter: countSchema,
    verse: countSchema,
    note: v.pipe(v.string(), v.maxCodePoints(MAX_NOTE_LENGTH)),
    createdAt: instantSchema,
  }),
  reading_progress: createTableSchema({
    textId: idSchema,
    chapter: countSchema,
    verse: countSchema,
    percent: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
  }),
  chapter_progress: createTableSchema({
    textId: idSchema,
    chapter: countSchema,
    furthestVerse: countSchema,
  }),
});

export type UserRecords = v.InferOutput<typeof userRecordsSchema>;
export type UserTableName = keyof UserRecords;
export type RowCounts = Record<UserTableName, number>;

export const USER_TABLE_NAMES = Object.keys(userRecordsSchema.entries) as UserTableName[];
