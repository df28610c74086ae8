import {
  buildCompletedSession,
  buildDayStats,
  buildRunningSession,
  buildUserData,
} from '@/test/support/builders';

import { abandonSession } from '../../sessions/session';
import { findUncelebratedRankIndex, raiseProgress, recordFinishedSession } from '../progress';

describe('recordFinishedSession', () => {
  const activeSession = buildRunningSession('2027-02-10 10:00');
  const completedSession = buildCompletedSession('2027-02-10 10:00');
  const userData = buildUserData({ focus: { activeSession }, focusedDates: ['2027-02-08', '2027-02-09'] });

  it('moves a completed session to the journal and the completion screen', () => {
    expect(recordFinishedSession(userData, completedSession).focus).toMatchObject({
      activeSession: null,
      journal: [completedSession],
      pendingCompletion: completedSession,
      lastCompletedAt: completedSession.endAt,
    });
  });

  it('raises the rank and the best streak on the third consecutive date', () => {
    expect(recordFinishedSession(userData, completedSession).focus).toMatchObject({
      rankIndex: 1,
      bestStreak: 3,
    });
  });

  it('keeps an abandoned session and credits nothing', () => {
    const session = abandonSession(activeSession, '2027-02-10');

    expect(recordFinishedSession(userData, session)).toEqual({
      focus: { ...userData.focus, activeSession: null, journal: [session] },
      statistics: userData.statistics,
    });
  });
});

it('never lowers the rank or the best streak', () => {
  const { focus } = buildUserData({ focus: { rankIndex: 4, bestStreak: 20 } });

  expect(raiseProgress(focus, buildDayStats(['2027-02-10']))).toBe(focus);
});

it.each([
  [0, 0, null],
  [1, 0, 1],
  [3, 1, 2],
  [3, 3, null],
])(
  'at rank %i with rank %i celebrated, the next Celebration is %s',
  (rankIndex, celebratedRankIndex, expectedIndex) => {
    const { focus } = buildUserData({ focus: { rankIndex, celebratedRankIndex } });

    expect(findUncelebratedRankIndex(focus)).toBe(expectedIndex);
  },
);
