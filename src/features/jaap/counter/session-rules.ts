import type { JaapSession } from '@/database/jaap-session-repository';
import type { Clock, PlatformServices } from '@/platform/platform-services';
import { BEADS_PER_MALA } from '@/practice/mala';
import { getZonedDate, MS_PER_HOUR } from '@/time/zoned-time';

/** A jaap that crosses midnight with no longer break stays on the date on which it began. */
const MAX_BREAK_DURATION_MS = MS_PER_HOUR;

export type Milestone = 'bead' | 'mala' | 'goal';

/** The count that the user sees. */
export function getTotalCount({ carriedCount, count }: JaapSession): number {
  return carriedCount + count;
}

/** The largest unit that ends exactly at `totalCount`. */
export function getMilestone(totalCount: number, goal: number): Milestone {
  if (totalCount === goal) return 'goal';
  return totalCount > 0 && totalCount % BEADS_PER_MALA === 0 ? 'mala' : 'bead';
}

export function createStartFields(clock: Clock): Pick<JaapSession, 'localDate' | 'startedAt'> {
  const startedAt = clock.getNowMs();
  return { startedAt, localDate: getZonedDate(startedAt, clock.getTimeZone()) };
}

export function createSession(
  { clock, createUuid }: Pick<PlatformServices, 'clock' | 'createUuid'>,
  fields: Pick<JaapSession, 'mantraId' | 'goal' | 'carriedCount'>,
): JaapSession {
  return {
    ...fields,
    ...createStartFields(clock),
    id: createUuid(),
    count: 0,
    status: 'in_progress',
    activeDurationMs: 0,
    endedAt: null,
    updatedAt: clock.getNowMs(),
  };
}

function deriveStatus(session: JaapSession): JaapSession['status'] {
  if (session.count > 0 && getTotalCount(session) >= session.goal) return 'completed';
  return session.endedAt === null ? 'in_progress' : 'stopped';
}

/** Also derives the status. */
export function applyChanges(session: JaapSession, changes: Partial<JaapSession>): JaapSession {
  const changedSession = { ...session, ...changes };
  return { ...changedSession, status: deriveStatus(changedSession) };
}

/** Whether further counts belong to a later date than the session's. */
export function isFromEarlierDay(session: JaapSession, clock: Clock): boolean {
  const nowMs = clock.getNowMs();
  // The date is tested last, since this runs on every tap and time zone conversion is slow.
  return (
    session.count > 0 &&
    nowMs - session.updatedAt > MAX_BREAK_DURATION_MS &&
    getZonedDate(nowMs, clock.getTimeZone()) > session.localDate
  );
}

/** The count at which the counter opens. A goal that was met on an earlier day starts again. */
export function getResumeCount(session: JaapSession, clock: Clock): number {
  if (session.endedAt !== null) return 0;
  if (session.status === 'completed' && isFromEarlierDay(session, clock)) return 0;
  return getTotalCount(session);
}
