import { useEffect, useState } from 'react';

import type { FinishedSession } from '@/domain/sessions/session';
import type { LocalDate } from '@/domain/time/localDate';
import { logError } from '@/services/logError';

import { useActions, useStoreState } from './useAppStore';

interface DaySessions {
  /** Null while loading. */
  sessions: FinishedSession[] | 'failed' | null;
  retryRead(): void;
}

/** Reads the completed sessions of `date` from its month's record. */
export function useDaySessions(date: LocalDate): DaySessions {
  const { listCompletedSessions } = useActions();
  const sessionCount = useStoreState((state) => state.statistics.dayStats[date]?.sessions ?? 0);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ date: LocalDate; sessions: FinishedSession[] | 'failed' } | null>(
    null,
  );

  useEffect(() => {
    if (sessionCount === 0) return;
    let isCurrent = true;
    void listCompletedSessions(date)
      .catch((error: unknown) => {
        logError(`Reading the sessions of ${date}`, error);
        return 'failed' as const;
      })
      .then((sessions) => isCurrent && setResult({ date, sessions }));
    return () => {
      isCurrent = false;
    };
  }, [date, sessionCount, attemptCount, listCompletedSessions]);

  return {
    sessions: result?.date === date ? result.sessions : null,
    retryRead: () => setAttemptCount(attemptCount + 1),
  };
}
