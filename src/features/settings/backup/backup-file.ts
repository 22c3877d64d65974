import * as v from 'valibot';

import { instantSchema, userRecordsSchema, type UserTableName } from '@/database/backup-schema';
import { pickValidSettings } from '@/store/settings';

const BACKUP_FORMAT = 'vidhivat-backup';
const BACKUP_VERSION = 1;
/** Every exported file starts with this. */
const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;
/** Closes the last table, `records` and the file. */
const FILE_END_PATTERN = /\][\s,]*\}[\s,]*\}/;

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.fallback(v.number(), 0),
});

const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  settings: v.pipe(v.record(v.string(), v.unknown()), v.transform(pickValidSettings)),
  records: userRecordsSchema,
});

export type Backup = Omit<v.InferOutput<typeof backupSchema>, 'version'>;

export interface BackupRejection {
  failure:
    | 'tooLarge'
    | 'unreadable'
    | 'undecodable'
    | 'truncated'
    | 'malformed'
    | 'foreign'
    | 'newerVersion'
    | 'invalidField'
    | 'invalidRecord';
  /** Present for `invalidRecord`. `rowNumber` is one-based. */
  record?: { table: UserTableName; rowNumber: number };
}

export type BackupReadResult = { backup: Backup } | BackupRejection;

export function serializeBackup({ exportedAt, settings, records }: Backup): string {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
  return JSON.stringify({ ...header, exportedAt, settings, records });
}

function classifyInvalidJson(text: string): BackupRejection['failure'] {
  if (!text.includes(`"${BACKUP_FORMAT}"`) && !FILE_PREFIX.startsWith(text)) return 'foreign';
  return FILE_END_PATTERN.test(text) ? 'malformed' : 'truncated';
}

function classifyIssue({ path }: v.GenericIssue): BackupRejection {
  const [, table, rowIndex] = path?.map(({ key }) => key) ?? [];
  if (typeof rowIndex !== 'number') return { failure: 'invalidField' };
  const record = { table: table as UserTableName, rowNumber: rowIndex + 1 };
  return { failure: 'invalidRecord', record };
}

function validateBackup(value: unknown): BackupReadResult {
  const header = v.safeParse(headerSchema, value);
  if (!header.success) return { failure: 'foreign' };
  if (header.output.version > BACKUP_VERSION) return { failure: 'newerVersion' };

  const result = v.safeParse(backupSchema, value, { abortEarly: true });
  return result.success ? { backup: result.output } : classifyIssue(result.issues[0]);
}

export function parseBackup(bytes: Uint8Array): BackupReadResult {
  let text: string;
  try {
    // With `stream`, a file that ends inside a character decodes, and is reported as truncated.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return { failure: 'undecodable' };
  }

  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return { failure: classifyInvalidJson(text) };
  }
  return validateBackup(value);
}
