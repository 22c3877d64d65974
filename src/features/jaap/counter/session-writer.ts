import type { Database } from '@/database/database';
import { saveJaapSessions, type JaapSession } from '@/database/jaap-session-repository';

/**
 * Keeps at most one write in flight, and only the newest state of each session behind it, so slow
 * storage builds no backlog. A state that fails to be written stays staged for the next flush.
 */
export function createSessionWriter(database: Database, onWriteEnd: (isSaved: boolean) => void) {
  const stagedSessionsById = new Map<string, JaapSession>();
  let runningFlush: Promise<boolean> | null = null;

  async function writeStagedSessions(): Promise<boolean> {
    try {
      while (stagedSessionsById.size > 0) {
        const sessions = [...stagedSessionsById.values()];
        await saveJaapSessions(database, sessions);
        for (const session of sessions) {
          if (stagedSessionsById.get(session.id) === session) stagedSessionsById.delete(session.id);
        }
        onWriteEnd(true);
      }
      return true;
    } catch {
      onWriteEnd(false);
      return false;
    } finally {
      runningFlush = null;
    }
  }

  return {
    stageSession(session: JaapSession) {
      stagedSessionsById.set(session.id, session);
    },
    /** Resolves to whether every staged session is stored. Never rejects. */
    flushSessions(): Promise<boolean> {
      if (stagedSessionsById.size === 0) return Promise.resolve(true);
      runningFlush ??= writeStagedSessions();
      return runningFlush;
    },
  };
}
