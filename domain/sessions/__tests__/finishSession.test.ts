import { buildCompletedSession, buildRunningSession, buildUserData, NEW_YORK } from '@/test/support/builders';

import { projectCompletedSession, recordAbandonedSession, recordCompletedSession } from '../finishSession';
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

    expect(recordAbandonedSession(userData, session)).toEqual({
      timer: IDLE_TIMER,
      journal: [session],
      progress: { ...userData.progress, lastAbandonedDate: '2027-02-10' },
    });
  });
});

describe('projectCompletedSession without a stored endDate', () => {
  it('assigns a session across midnight to the date on which it ends', () => {
    const userData = buildUserData({ timer: { activeSession: buildRunningSession('2027-02-10 23:50') } });

    expect(projectCompletedSession(userData, NEW_YORK)?.localDate).toBe('2027-02-11');
  });

  it('assigns an end at 02-10T01:00Z to 02-09 in Los Angeles', () => {
    const activeSession = { ...buildRunningSession('2027-02-09 19:35'), endAt: '2027-02-10T01:00:00.000Z' };

    const session = projectCompletedSession(
      buildUserData({ timer: { activeSession } }),
      'America/Los_Angeles',
    );

    expect(session?.localDate).toBe('2027-02-09');
  });
});
