import { findOutcomeOfDate, isCommitmentDue } from '@/domain/nudges/commitments';
import { findMuteEndDate } from '@/domain/nudges/mute';
import type { LocalDate } from '@/domain/time/localDate';

import { useFormatters, useStoreState } from './useAppStore';

/** Returns the pending commitment with its time as the phone shows it. */
export function usePendingCommitment(): { time: string; isDue: boolean } | null {
  const { formatTime } = useFormatters();
  const timeZone = useStoreState((state) => state.timeZone);
  const pending = useStoreState((state) => state.commitments.pending);
  const isDue = useStoreState((state) => isCommitmentDue(state.commitments, state.now));
  return pending && { time: formatTime(new Date(pending.dueAt), timeZone), isDue };
}

export function useMuteEndDate(): LocalDate | null {
  return useStoreState((state) => findMuteEndDate(state.settings, state.today));
}

/** Returns the time of today's last commitment as the phone shows it, or null unless it was broken. */
export function useBrokenCommitmentTime(): string | null {
  const { formatTime } = useFormatters();
  const timeZone = useStoreState((state) => state.timeZone);
  const outcome = useStoreState((state) => findOutcomeOfDate(state.commitments, state.today));
  return outcome?.isKept === false ? formatTime(new Date(outcome.dueAt), timeZone) : null;
}
