import type { ActiveSession, FinishedSession } from '../sessions/session';
import { type LocalDate, MS_PER_MINUTE } from '../time/localDate';
import { type CurrentDay, findDueAtError } from './commitmentTimes';

/** A session may start this long after `dueAt`, and no other nudge comes before it has passed. */
const GRACE_PERIOD_MS = 15 * MS_PER_MINUTE;
export const MAX_OUTCOME_COUNT = 100;

/** The user's promise to start at `dueAt`. */
export interface Commitment {
  dueAt: string;
  date: LocalDate;
}

interface PendingCommitment extends Commitment {
  madeAt: string;
}

export interface CommitmentOutcome extends Commitment {
  isKept: boolean;
}

export interface Commitments {
  pending: PendingCommitment | null;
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

function resolveCommitment(
  { outcomes }: Commitments,
  { dueAt, date }: Commitment,
  isKept: boolean,
): Commitments {
  return { pending: null, outcomes: [...outcomes, { dueAt, date, isKept }].slice(-MAX_OUTCOME_COUNT) };
}

/** For a session that was already paused when the commitment was made, Resume counts as the start. */
function hasStartedInTime(
  session: ActiveSession | FinishedSession | null,
  commitment: PendingCommitment,
): boolean {
  if (session === null || (session.status === 'paused' && session.pausedAt <= commitment.madeAt))
    return false;
  return new Date(session.startedAt) <= getCommitmentDeadline(commitment);
}

/** Removes the pending commitment. One that is already due counts as broken. */
export function cancelCommitment(commitments: Commitments, now: Date): Commitments {
  const { pending } = commitments;
  if (pending === null) return commitments;
  return isCommitmentDue(commitments, now)
    ? resolveCommitment(commitments, pending, false)
    : { ...commitments, pending: null };
}

/** Decides the pending commitment by the session that was just completed. */
export function resolveCommitmentBySession(commitments: Commitments, session: FinishedSession): Commitments {
  const { pending } = commitments;
  if (pending === null) return commitments;
  return resolveCommitment(commitments, pending, hasStartedInTime(session, pending));
}

/** Breaks the pending commitment once no session can keep it. */
export function expireCommitment(
  commitments: Commitments,
  activeSession: ActiveSession | null,
  now: Date,
): Commitments {
  const { pending } = commitments;
  if (pending === null) return commitments;
  const canBeKept = now <= getCommitmentDeadline(pending) || hasStartedInTime(activeSession, pending);
  return canBeKept ? commitments : resolveCommitment(commitments, pending, false);
}

/**
 * Withdraws the pending commitment if a change of the clock, the zone or the day start has moved it out of
 * today. It would silence the nudges that can still save the day.
 */
export function withdrawDisplacedCommitment(commitments: Commitments, day: CurrentDay): Commitments {
  const { pending } = commitments;
  const isDisplaced = pending !== null && findDueAtError(new Date(pending.dueAt), day) === 'tooLate';
  return isDisplaced ? cancelCommitment(commitments, day.now) : commitments;
}

/** Returns the outcome of the last commitment that was made for `date`, if it is the latest one. */
export function findOutcomeOfDate({ outcomes }: Commitments, date: LocalDate): CommitmentOutcome | null {
  const outcome = outcomes.at(-1);
  return outcome?.date === date ? outcome : null;
}
