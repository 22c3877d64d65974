import type { IsoDate } from '@/time/zoned-time';

import type { Database, Transaction } from './database';

export const JAAP_GOALS = [11, 21, 51, 108, 1008] as const;

export type JaapGoal = (typeof JAAP_GOALS)[number];

/** One day's part of a jaap. A jaap that is resumed on a later day continues in a new session. */
export interface JaapSession {
  id: string;
  mantraId: string;
  goal: JaapGoal;
  count: number;
  /** The counts of earlier days. They apply to `goal`, and are not part of `count`. */
  carriedCount: number;
  status: 'in_progress' | 'completed' | 'stopped';
  activeDurationMs: number;
  localDate: IsoDate;
  startedAt: number;
  /** Null while the session can be resumed, which includes counting past the goal. */
  endedAt: number | null;
  updatedAt: number;
}

/** The mantra's open session or, without one, its last session. */
export function findLastMantraSession(database: Database, mantraId: string) {
  return database.getFirst<JaapSession>(
    `SELECT * FROM jaap_sessions WHERE mantraId = ?
     ORDER BY endedAt IS NULL DESC, startedAt DESC LIMIT 1`,
    [mantraId],
  );
}

export function findRecentJaapSession(database: Database) {
  return database.getFirst<JaapSession>(
    'SELECT * FROM jaap_sessions ORDER BY updatedAt DESC, rowid DESC LIMIT 1',
  );
}

export async function deleteJaapSession(transaction: Pick<Transaction, 'run'>, id: string) {
  await transaction.run('DELETE FROM jaap_sessions WHERE id = ?', [id]);
}

/** Deletes a session that has no count, unless it is open and carries earlier counts. */
export async function saveJaapSession(transaction: Pick<Transaction, 'run'>, session: JaapSession) {
  const isResumable = session.endedAt === null && session.carriedCount > 0;
  if (session.count === 0 && !isResumable) return deleteJaapSession(transaction, session.id);
  await transaction.run(
    `INSERT INTO jaap_sessions (id, mantraId, carriedCount, goal, count, status, activeDurationMs,
       localDate, startedAt, endedAt, updatedAt)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11)
     ON CONFLICT (id) DO UPDATE SET goal = ?4, count = ?5, status = ?6, activeDurationMs = ?7,
       localDate = ?8, startedAt = ?9, endedAt = ?10, updatedAt = ?11`,
    [
      session.id,
      session.mantraId,
      session.carriedCount,
      session.goal,
      session.count,
      session.status,
      session.activeDurationMs,
      session.localDate,
      session.startedAt,
      session.endedAt,
      session.updatedAt,
    ],
  );
}

/** Saves all of `sessions` or none. */
export function saveJaapSessions(database: Database, sessions: JaapSession[]): Promise<void> {
  async function saveEachSession(transaction: Pick<Transaction, 'run'>) {
    for (const session of sessions) await saveJaapSession(transaction, session);
  }
  return sessions.length > 1 ? database.runTransaction(saveEachSession) : saveEachSession(database);
}
