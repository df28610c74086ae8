import { useEffect, useEffectEvent, useState } from 'react';

import type { FinishedSession } from '@/domain/sessions/session';
import type { LocalMonth } from '@/domain/time/localDate';
import { logError } from '@/services/logError';
import { NewerFormatError } from '@/store/persistence/records';

import { useActions, useStoreState } from './useAppStore';

export type MonthSessions = readonly FinishedSession[] | 'loading' | 'readFailed' | 'newerFormat';

/** Reads the completed sessions of `month` once, so that each of its days then shows with no wait. */
export function useMonthSessions(
  month: LocalMonth,
  onRetryFailure: () => void,
): { sessions: MonthSessions; retryRead(): void } {
  const { listCompletedSessions } = useActions();
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ month: LocalMonth; sessions: MonthSessions; retryCount: number }>({
    month,
    sessions: 'loading',
    retryCount,
  });

  const finishRead = useEffectEvent((sessions: MonthSessions) => {
    if (sessions === 'readFailed' && retryCount > result.retryCount) onRetryFailure();
    setResult({ month, sessions, retryCount });
  });

  useEffect(() => {
    let isCurrent = true;
    void listCompletedSessions(month)
      .catch((error: unknown): MonthSessions => {
        logError(`Reading the sessions of ${month}`, error);
        return error instanceof NewerFormatError ? 'newerFormat' : 'readFailed';
      })
      .then((sessions) => isCurrent && finishRead(sessions));
    return () => {
      isCurrent = false;
    };
  }, [month, dayStats, retryCount, listCompletedSessions]);

  return {
    sessions: result.month === month ? result.sessions : 'loading',
    retryRead: () => setRetryCount(retryCount + 1),
  };
}
