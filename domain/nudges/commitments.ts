import type { ActiveSession, FinishedSession } from '../sessions/session';
import { type LocalDate, MS_PER_MINUTE } from '../time/localDate';

/** A session may start this long after `dueAt`, and no other nudge comes before it has passed. */
const GRACE_PERIOD_MS = 15 * MS_PER_MINUTE;
const MAX_OUTCOME_COUNT = 100;
/** A commitment is for the current date, so one that is further ahead means that the clock was set back. */
const MAX_LEAD_TIME_MS = 25 * 60 * MS_PER_MINUTE;

/** The user's promise to start at `dueAt`. */
export interface Commitment {
  dueAt: string;
  date: LocalDate;
}

export interface CommitmentOutcome extends Commitment {
  isKept: boolean;
}

export interface Commitments {
  pending: Commitment | null;
  /** Oldest first. */
  outcomes: readonly CommitmentOutcome[];
}

export const NO_COMMITMENTS: Commitments = { pending: null, outcomes: [] };

export function getCommitmentDeadline({ dueAt }: Commitment): Date {
  return new Date(Date.parse(dueAt) + GRACE_PERIOD_MS);
}

export function isCommitmentDue({ pending }: Commitments, now: Date): boolean {
  return pending !== null && new Date(pending.dueAt) <= now;
}

function resolveCommitment({ outcomes }: Commitments, outcome: CommitmentOutcome): Commitments {
  return { pending: null, outcomes: [...outcomes, outcome].slice(-MAX_OUTCOME_COUNT) };
}

function hasStartedInTime(session: { startedAt: string } | null, commitment: Commitment): boolean {
  return session !== null && new Date(session.startedAt) <= getCommitmentDeadline(commitment);
}

/** Removes the pending commitment. One that is already due counts as broken. */
export function cancelCommitment(commitments: Commitments, now: Date): Commitments {
  const { pending } = commitments;
  if (pending === null) return commitments;
  return isCommitmentDue(commitments, now)
    ? resolveCommitment(commitments, { ...pending, isKept: false })
    : { ...commitments, pending: null };
}

/** Decides the pending commitment by the session that was just completed. */
export function resolveCommitmentBySession(commitments: Commitments, session: FinishedSession): Commitments {
  const { pending } = commitments;
  if (pending === null) return commitments;
  return resolveCommitment(commitments, { ...pending, isKept: hasStartedInTime(session, pending) });
}

/** Breaks the pending commitment once no session can keep it. */
export function expireCommitment(
  commitments: Commitments,
  activeSession: ActiveSession | null,
  now: Date,
): Commitments {
  const { pending } = commitments;
  if (pending === null) return commitments;
  if (Date.parse(pending.dueAt) - now.getTime() > MAX_LEAD_TIME_MS) return cancelCommitment(commitments, now);
  const canBeKept = now <= getCommitmentDeadline(pending) || hasStartedInTime(activeSession, pending);
  return canBeKept ? commitments : resolveCommitment(commitments, { ...pending, isKept: false });
}

/** Returns the outcome of the last commitment that was made for `date`, if it is the latest one. */
export function findOutcomeOfDate({ outcomes }: Commitments, date: LocalDate): CommitmentOutcome | null {
  const outcome = outcomes.at(-1);
  return outcome?.date === date ? outcome : null;
}
