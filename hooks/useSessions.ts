import { useEffect, useState } from 'react';

import { listMonths } from '@/domain/progress/statistics';
import type { FinishedSession } from '@/domain/sessions/session';
import type { LocalDate } from '@/domain/time/localDate';
import { logError } from '@/services/logError';
import type { HistoryActions } from '@/store/actions/historyActions';
import { NewerFormatError } from '@/store/persistence/records';

import { useActions, useStoreState } from './useAppStore';

export type ReadFailure = 'readFailed' | 'newerFormat';

export interface SessionsRead {
  status: 'loading' | 'ready' | ReadFailure;
  /** Completed and abandoned, in order of their start. Empty unless `status` is `ready`. */
  sessions: readonly FinishedSession[];
  /** Resolves to false if the read fails again. */
  retryRead(): Promise<boolean>;
}

interface MonthsResult extends Omit<SessionsRead, 'retryRead'> {
  /** The months, joined by spaces. */
  monthsKey: string;
}

async function readMonths(
  monthsKey: string,
  listMonthSessions: HistoryActions['listMonthSessions'],
): Promise<MonthsResult> {
  try {
    const sessionLists = await Promise.all(monthsKey.split(' ').map(listMonthSessions));
    return { monthsKey, status: 'ready', sessions: sessionLists.flat() };
  } catch (error) {
    logError(`Reading the sessions of ${monthsKey}`, error);
    return {
      monthsKey,
      status: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed',
      sessions: [],
    };
  }
}

/** Returns the sessions of `dates`. It reads their months only, and other dates of those months need no wait. */
export function useSessions(dates: readonly LocalDate[]): SessionsRead {
  const { listMonthSessions } = useActions();
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const [result, setResult] = useState<MonthsResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const monthsKey = listMonths(dates).join(' ');

  useEffect(() => {
    if (monthsKey === '') return;
    let isCurrent = true;
    void readMonths(monthsKey, listMonthSessions).then((newResult) => isCurrent && setResult(newResult));
    return () => {
      isCurrent = false;
    };
  }, [monthsKey, dayStats, retryCount, listMonthSessions]);

  async function retryRead(): Promise<boolean> {
    const { status } = await readMonths(monthsKey, listMonthSessions);
    // The effect applies the result, because `dates` may have changed meanwhile.
    if (status === 'ready') setRetryCount(retryCount + 1);
    return status === 'ready';
  }

  if (monthsKey === '') return { status: 'ready', sessions: [], retryRead };
  if (result?.monthsKey !== monthsKey) return { status: 'loading', sessions: [], retryRead };
  const dateSet = new Set(dates);
  return {
    status: result.status,
    sessions: result.sessions.filter(({ localDate }) => dateSet.has(localDate)),
    retryRead,
  };
}
