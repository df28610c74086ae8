import { cancelCommitment, isCommitmentDue } from '@/domain/nudges/commitments';
import type { MuteDayCount } from '@/domain/nudges/mute';
import { findRunningSession } from '@/domain/sessions/timer';
import { addDays } from '@/domain/time/localDate';

import { applyElapsedTime } from '../elapsedTime';
import type { StoreContext, StoreState } from '../storeState';

export interface CommitmentActions {
  /** Does nothing once today is focused, or while a session runs. */
  openCommitmentSheet(): void;
  /** Replaces the pending commitment, under the same condition. `dueAt` has passed `findDueAtError`. */
  makeCommitment(dueAt: Date): void;
  /** Does nothing once the commitment is due. */
  withdrawCommitment(): void;
  /** Also withdraws a commitment that is not due yet. */
  muteNudges(dayCount: MuteDayCount): void;
  unmuteNudges(): void;
}

function canPostpone({ today, statistics, timer }: StoreState): boolean {
  return !(today in statistics.dayStats) && findRunningSession(timer) === null;
}

export function createCommitmentActions(context: StoreContext): CommitmentActions {
  const { setState } = context;

  function withdrawCommitment(): void {
    const { commitments, now } = applyElapsedTime(context);
    if (!isCommitmentDue(commitments, now)) setState({ commitments: cancelCommitment(commitments, now) });
  }

  return {
    openCommitmentSheet() {
      if (canPostpone(applyElapsedTime(context))) setState({ openSheet: 'commitment' });
    },
    makeCommitment(dueAt) {
      const state = applyElapsedTime(context);
      if (!canPostpone(state)) return;
      const { commitments, now, today } = state;
      const pending = { dueAt: dueAt.toISOString(), date: today, madeAt: now.toISOString() };
      setState({ commitments: { ...cancelCommitment(commitments, now), pending } });
    },
    withdrawCommitment,
    muteNudges(dayCount) {
      withdrawCommitment();
      setState(({ settings, today }) => ({
        settings: { ...settings, muteEndDate: addDays(today, dayCount) },
      }));
    },
    unmuteNudges: () => setState(({ settings }) => ({ settings: { ...settings, muteEndDate: null } })),
  };
}
