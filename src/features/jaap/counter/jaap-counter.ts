import { createStore } from 'zustand';

import type { Database } from '@/database/database';
import type { JaapGoal, JaapSession } from '@/database/jaap-session-repository';
import type { PlatformServices } from '@/platform/platform-services';
import { MS_PER_MINUTE } from '@/time/zoned-time';

import {
  applyChanges,
  createSession,
  createStartFields,
  getMilestone,
  getResumeCount,
  getTotalCount,
  isFromEarlierDay,
  type Milestone,
} from './session-rules';
import { createSessionWriter } from './session-writer';

const DEFAULT_GOAL = 108;
/** The timer stops this long after the last change, so an unattended counter gains no time. */
const IDLE_TIMEOUT_MS = 2 * MS_PER_MINUTE;

export interface CounterState {
  session: JaapSession;
  /** The start of the time that `session.activeDurationMs` lacks. Null while the timer is off. */
  timerStartMs: number | null;
  isPaused: boolean;
  hasSaveFailed: boolean;
  /** True once the ended session is stored. */
  isFinished: boolean;
}

export interface CounterOptions {
  platform: Pick<PlatformServices, 'clock' | 'createUuid'>;
  database: Database;
  mantraId: string;
  /** Resumed if it is open. Otherwise only its goal is reused. */
  lastSession: JaapSession | null;
  /** Applies unless a count is resumed. */
  requestedGoal?: JaapGoal;
  onCount(milestone: Milestone): void;
}

export function selectTotalCount(state: CounterState): number {
  return getTotalCount(state.session);
}

export function getActiveDurationMs({ session, timerStartMs }: CounterState, nowMs: number) {
  const elapsedMs = Math.max(0, nowMs - (timerStartMs ?? nowMs));
  return session.activeDurationMs + Math.min(elapsedMs, IDLE_TIMEOUT_MS);
}

function getInitialSession({ platform, mantraId, lastSession, requestedGoal }: CounterOptions) {
  if (lastSession?.endedAt === null) return lastSession;
  const goal = requestedGoal ?? lastSession?.goal ?? DEFAULT_GOAL;
  return createSession(platform, { mantraId, goal, carriedCount: 0 });
}

/** Every command changes `store` synchronously and saves in the background. */
export function createJaapCounter(options: CounterOptions) {
  const { platform, mantraId, requestedGoal } = options;
  const { clock } = platform;
  const store = createStore<CounterState>(() => ({
    session: getInitialSession(options),
    timerStartMs: null,
    isPaused: false,
    hasSaveFailed: false,
    isFinished: false,
  }));
  const writer = createSessionWriter(options.database, (isSaved) =>
    store.setState({ hasSaveFailed: !isSaved }),
  );

  const getSession = () => store.getState().session;
  const isEnded = () => getSession().endedAt !== null;

  function commitSession(session: JaapSession, timerStartMs: number | null) {
    writer.stageSession(session);
    void writer.flushSessions();
    store.setState({ session, timerStartMs });
  }

  function updateSession(changes: Partial<JaapSession>, isTimerRunning?: boolean) {
    const state = store.getState();
    const nowMs = clock.getNowMs();
    const activeDurationMs = getActiveDurationMs(state, nowMs);
    commitSession(
      applyChanges(state.session, { ...changes, activeDurationMs, updatedAt: nowMs }),
      (isTimerRunning ?? state.timerStartMs !== null) ? nowMs : null,
    );
  }

  /** Ends an earlier day's session and continues in a new one, so each day keeps its own counts. */
  function rollOverDay() {
    const session = getSession();
    if (isEnded() || !isFromEarlierDay(session, clock)) return;
    const carriedCount = getResumeCount(session, clock);
    const goal = carriedCount > 0 ? session.goal : (requestedGoal ?? session.goal);
    writer.stageSession(
      applyChanges(session, { endedAt: session.updatedAt, updatedAt: clock.getNowMs() }),
    );
    commitSession(createSession(platform, { mantraId, goal, carriedCount }), null);
  }

  /** The returned command acts on today's session, and does nothing once the jaap has ended. */
  function createCommand<Arguments extends unknown[]>(runCommand: (...args: Arguments) => void) {
    return (...args: Arguments) => {
      rollOverDay();
      if (!isEnded()) runCommand(...args);
    };
  }

  const addCount = createCommand(() => {
    if (store.getState().isPaused) return;
    const { count } = getSession();
    updateSession({ count: count + 1, ...(count === 0 && createStartFields(clock)) }, true);
    options.onCount(getMilestone(getTotalCount(getSession()), getSession().goal));
  });

  /** Leaves `carriedCount` unchanged, since it belongs to an earlier day. */
  const undoCount = createCommand(() => {
    const { count } = getSession();
    if (count > 0) updateSession({ count: count - 1 });
  });

  const setGoal = createCommand((goal: JaapGoal) => updateSession({ goal }));

  /** The next count starts the timer again. */
  const stopTimer = createCommand(() => {
    if (store.getState().timerStartMs !== null) updateSession({}, false);
  });

  const setPaused = createCommand((isPaused: boolean) => {
    store.setState({ isPaused });
    if (getSession().count > 0) updateSession({}, !isPaused);
  });

  /** If the write fails, the session stays open. */
  async function finishSession() {
    rollOverDay();
    if (isEnded()) return;
    updateSession({ endedAt: clock.getNowMs() }, false);
    if (await writer.flushSessions()) store.setState({ isFinished: true });
    else updateSession({ endedAt: null });
  }

  return {
    store,
    addCount,
    finishSession,
    flushSessions: writer.flushSessions,
    rollOverDay,
    setGoal,
    setPaused,
    stopTimer,
    undoCount,
  };
}

export type JaapCounter = ReturnType<typeof createJaapCounter>;
