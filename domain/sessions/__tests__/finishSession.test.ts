import { buildCompletedSession, buildRunningSession, buildUserData } from '@/test/support/builders';

import { recordAbandonedSession, recordCompletedSession } from '../finishSession';
import { abandonSession } from '../session';
import { IDLE_TIMER } from '../timer';

describe('a finished session', () => {
  const activeSession = buildRunningSession('2027-02-10 10:00');
  const completedSession = buildCompletedSession('2027-02-10 10:00');
  const userData = buildUserData({ timer: { activeSession }, focusedDates: ['2027-02-08', '2027-02-09'] });

  it('moves a completed session to the journal and the completion screen', () => {
    expect(recordCompletedSession(userData, completedSession)).toMatchObject({
      timer: { activeSession: null, pendingCompletion: completedSession },
      journal: [completedSession],
      progress: { lastCompletedAt: completedSession.endAt },
    });
  });

  it('raises the rank and the best streak on the third consecutive date', () => {
    expect(recordCompletedSession(userData, completedSession).progress).toMatchObject({
      rankIndex: 1,
      bestStreak: 3,
    });
  });

  it('keeps an abandoned session and credits nothing', () => {
    const session = abandonSession(activeSession, '2027-02-10');

    expect(recordAbandonedSession(userData, session)).toEqual({ timer: IDLE_TIMER, journal: [session] });
  });
});
