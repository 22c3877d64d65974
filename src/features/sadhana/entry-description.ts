import type { TFunction } from 'i18next';

import type { JaapSession } from '@/database/jaap-session-repository';
import type { HistoryEntry } from '@/database/practice-history-repository';
import { countMalas } from '@/practice/mala';
import { MS_PER_MINUTE } from '@/time/zoned-time';

import { formatCount } from './format-count';

type Translator = TFunction<['sadhana', 'common']>;

interface EntryDescription {
  amount: string;
  detail: string;
  status: JaapSession['status'];
}

function describeSession({ count, carriedCount, goal, status }: JaapSession, t: Translator) {
  if (carriedCount > 0) return t('history.resumedAt', { carriedCount });
  const goalText = t('history.goal', { goal });
  if (countMalas(count) === 0) return goalText;
  const malaText = t('malaCount', { count: countMalas(count) });
  return status === 'completed' ? malaText : `${malaText} · ${goalText}`;
}

export function describeEntry(entry: HistoryEntry, t: Translator): EntryDescription {
  if (entry.kind === 'jaap') {
    return {
      amount: formatCount(entry.count),
      detail: describeSession(entry, t),
      status: entry.status,
    };
  }
  const minuteCount = Math.max(
    1,
    Math.round((entry.completedAt - entry.startedAt) / MS_PER_MINUTE),
  );
  return {
    amount: entry.ahutiCount
      ? t('history.ahutiCount', { count: entry.ahutiCount })
      : t('history.stepCount', { count: entry.stepsCompleted }),
    detail: t('common:minutes', { minuteCount }),
    status: 'completed',
  };
}
