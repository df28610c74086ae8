import * as fc from 'fast-check';

import { addMinutes, buildUserData } from '@/test/support/builders';
import { PROPERTY_SEED, zonedInstantArbitrary } from '@/test/support/nudgeArbitraries';

import { completeSession, createSession } from '../../sessions/session';
import { addDays, MINUTES_PER_DAY } from '../../time/localDate';
import { DAY_START_HOURS, getUserDate } from '../../time/userDate';
import { creditSessions } from '../statistics';
import { getCurrentStreak } from '../streak';
import { buildWidgetTimeline, getWidgetSnapshot } from '../widgetTimeline';

const scenarioArbitrary = fc.record({
  zonedInstant: zonedInstantArbitrary,
  focusedDayOffsets: fc.subarray([-3, -2, -1, 0, 1]),
  sessionAgeMinutes: fc.option(fc.oneof(fc.nat(180), fc.nat(3000))),
  readDelaysMinutes: fc.array(fc.oneof(fc.nat(300), fc.nat(3 * MINUTES_PER_DAY)), { minLength: 10 }),
});

/** Builds the timeline once, and returns its snapshot and the app's own state at each later instant. */
function listReadings(
  { zonedInstant, focusedDayOffsets, sessionAgeMinutes, readDelaysMinutes },
  dayStartHour,
) {
  const { now, timeZone } = zonedInstant;
  const getDate = (instant) => getUserDate(new Date(instant), timeZone, dayStartHour);
  const activeSession =
    sessionAgeMinutes === null
      ? null
      : createSession(
          { id: 'session', goalId: 'goal', plannedMin: 180 },
          addMinutes(now, -sessionAgeMinutes),
        );
  const sessionDate = activeSession && getDate(activeSession.endAt);
  const focusedDates = focusedDayOffsets.map((dayOffset) => addDays(getDate(now), dayOffset));
  const userData = buildUserData({ settings: { dayStartHour }, timer: { activeSession }, focusedDates });
  const timeline = buildWidgetTimeline(userData, now, timeZone);

  return readDelaysMinutes.map((delayMinutes) => {
    const instant = addMinutes(now, delayMinutes);
    const hasEnded = activeSession !== null && instant >= new Date(activeSession.endAt);
    const { dayStats } = creditSessions(
      userData.statistics,
      hasEnded ? [completeSession(activeSession, sessionDate)] : [],
    );
    const date = getDate(instant);
    const endsWithin4Hours = getDate(addMinutes(instant, 4 * 60)) > date;
    return { snapshot: getWidgetSnapshot(timeline, instant), dayStats, date, sessionDate, endsWithin4Hours };
  });
}

describe.each(DAY_START_HOURS)('with dayStartHour %d, at any later instant', (dayStartHour) => {
  function assertReadings(checkReading) {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) =>
        listReadings(scenario, dayStartHour).forEach(checkReading),
      ),
      { seed: PROPERTY_SEED },
    );
  }

  it('shows the streak that the app would compute', () => {
    assertReadings(({ snapshot, dayStats, date }) => {
      expect(snapshot.currentStreak).toBe(getCurrentStreak(dayStats, date));
    });
  });

  it('shows the risk exactly in the last 4 hours of a date that would end a streak of 2 or more', () => {
    assertReadings(({ snapshot, dayStats, date, sessionDate, endsWithin4Hours }) => {
      const wouldEndStreak =
        getCurrentStreak(dayStats, date) >= 2 && !(date in dayStats) && date !== sessionDate;
      expect(snapshot.isStreakAtRisk).toBe(wouldEndStreak && endsWithin4Hours);
    });
  });

  it('shows today as done exactly when the app would', () => {
    assertReadings(({ snapshot, dayStats, date }) => {
      expect(snapshot.todayDone).toBe(date in dayStats);
    });
  });
});
