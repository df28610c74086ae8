import * as fc from 'fast-check';

import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { addMinutes, buildUserData, formatLocalTime } from '@/test/support/builders';
import { buildPlan } from '@/test/support/buildPlan';
import {
  PROPERTY_SEED,
  settingsArbitrary,
  TRANSITION_DATES_BY_TIME_ZONE,
  zonedInstantArbitrary,
} from '@/test/support/nudgeArbitraries';

import { createSession } from '../../sessions/session';
import type { Settings } from '../../settings';
import { addDays, listDates, MINUTES_PER_DAY } from '../../time/localDate';
import { parseTimeOfDay } from '../../time/timeOfDay';
import { getWindowLengthMinutes } from '../nudgeWindow';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: 150 };

/** Returns each planned nudge with its wall clock reading and its position in its window. */
function listNudges(
  settings: Partial<Settings>,
  zonedInstant: { now: Date; timeZone: string },
  focusedDates: string[] = [],
) {
  const userData = buildUserData({ settings, focusedDates });
  return buildPlan(userData, zonedInstant).notifications.map((notification) => {
    const [date = '', time = ''] = formatLocalTime(notification.fireAt, zonedInstant.timeZone).split(' ');
    const offsetMinutes = parseTimeOfDay(time) - parseTimeOfDay(userData.settings.windowStart);
    const windowDate = offsetMinutes < 0 ? addDays(date, -1) : date;
    return {
      ...notification,
      date,
      time,
      windowDate,
      windowMinute: (offsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    };
  });
}

function assertPlanProperty(
  check: (settings: Settings, zonedInstant: { now: Date; timeZone: string }, today: string) => void,
) {
  fc.assert(
    fc.property(settingsArbitrary, zonedInstantArbitrary, (settings, zonedInstant) => {
      const today = formatLocalTime(zonedInstant.now, zonedInstant.timeZone).slice(0, 10);
      check({ ...settings, onboarded: true }, zonedInstant, today);
    }),
    OPTIONS,
  );
}

it('keeps every nudge inside the window', () => {
  assertPlanProperty((settings, zonedInstant) => {
    const windowMinutes = listNudges(settings, zonedInstant).map((nudge) => nudge.windowMinute);

    expect(windowMinutes).not.toEqual([]);
    expect(Math.max(...windowMinutes)).toBeLessThan(getWindowLengthMinutes(settings));
  });
});

it('keeps every nudge within 10 minutes and a third of a slot from the center of its slot', () => {
  assertPlanProperty((settings, zonedInstant) => {
    const slotLengthMinutes = getWindowLengthMinutes(settings) / settings.frequency;

    const jitters = listNudges(settings, zonedInstant).map((nudge) =>
      Math.abs((nudge.windowMinute % slotLengthMinutes) - slotLengthMinutes / 2),
    );

    expect(Math.max(...jitters)).toBeLessThanOrEqual(Math.min(10, slotLengthMinutes / 3));
  });
});

it('plans only future nudges, in order and at distinct instants', () => {
  assertPlanProperty((settings, zonedInstant) => {
    const instants = [
      zonedInstant.now.toISOString(),
      ...listNudges(settings, zonedInstant).map((nudge) => nudge.fireAt),
    ];

    expect(instants).toEqual([...new Set(instants)].sort());
  });
});

it('plans N nudges in each full window, less those at a local time that is skipped', () => {
  assertPlanProperty((settings, zonedInstant, today) => {
    const { now, timeZone } = zonedInstant;
    const transitionDates = TRANSITION_DATES_BY_TIME_ZONE[timeZone]!;
    // No other local time of these zones is skipped, and UTC skips none.
    const isSkipped = ({ date, time }: { date: string; time: string }) =>
      transitionDates.includes(date) &&
      Array.from({ length: 28 * 4 }, (_, step) => addMinutes(`${date}T${time}Z`, (step - 56) * 15)).every(
        (instant) => formatLocalTime(instant, timeZone) !== `${date} ${time}`,
      );
    const utcNudges = listNudges(settings, { now: new Date(`${today}T12:00Z`), timeZone: 'UTC' });
    const nudges = listNudges(settings, { now, timeZone });

    for (const windowDate of listDates(addDays(today, 1), 5)) {
      const isInWindow = (nudge: { windowDate: string }) => nudge.windowDate === windowDate;
      const skippedCount = utcNudges.filter(isInWindow).filter(isSkipped).length;
      expect(nudges.filter(isInWindow)).toHaveLength(settings.frequency - skippedCount);
    }
  });
});

it('plans no nudge on a focused date', () => {
  fc.assert(
    fc.property(
      settingsArbitrary,
      zonedInstantArbitrary,
      fc.subarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      (settings, zonedInstant, dayOffsets) => {
        const today = formatLocalTime(zonedInstant.now, zonedInstant.timeZone).slice(0, 10);
        const focusedDates = dayOffsets.map((dayOffset) => addDays(today, dayOffset));

        const nudges = listNudges(settings, zonedInstant, focusedDates);

        expect(nudges.filter((nudge) => focusedDates.includes(nudge.date))).toEqual([]);
      },
    ),
    OPTIONS,
  );
});

it('uses no morning or evening line outside its hours', () => {
  assertPlanProperty((settings, zonedInstant) => {
    const { morning, evening } = CHARACTER_SCRIPTS[settings.characterId].nudges;

    const mismatchedNudges = listNudges(settings, zonedInstant).filter(
      ({ body, time }) =>
        (morning.includes(body) && (time < '04:00' || time >= '12:00')) ||
        (evening.includes(body) && time >= '04:00' && time < '18:00'),
    );

    expect(mismatchedNudges).toEqual([]);
  });
});

it('moves and rewords no remaining nudge in a later rebuild, except the final line', () => {
  fc.assert(
    fc.property(
      settingsArbitrary,
      zonedInstantArbitrary,
      fc.nat(4 * MINUTES_PER_DAY),
      (settings, { now, timeZone }, elapsedMinutes) => {
        const userData = buildUserData({ settings });
        const { notifications, scheduledNudges } = buildPlan(userData, { now, timeZone });
        const laterTime = addMinutes(now, elapsedMinutes);
        const remainingNudges = notifications.filter((nudge) => new Date(nudge.fireAt) > laterTime);

        const laterPlan = buildPlan({ ...userData, scheduledNudges }, { now: laterTime, timeZone });

        expect(laterPlan.notifications.slice(0, remainingNudges.length)).toEqual([
          ...remainingNudges.slice(0, -1),
          { ...remainingNudges.at(-1), body: expect.any(String) },
        ]);
      },
    ),
    OPTIONS,
  );
});

it('plans at most 56 nudges, so that they and the alert fit the 64 requests of iOS', () => {
  assertPlanProperty((settings, zonedInstant) => {
    const activeSession = createSession({ id: 'session', goalId: 'goal', plannedMin: 5 }, zonedInstant.now);

    expect(listNudges(settings, zonedInstant).length).toBeLessThanOrEqual(56);
    expect(
      buildPlan(buildUserData({ settings, timer: { activeSession } }), zonedInstant).notifications.length,
    ).toBeLessThanOrEqual(64);
  });
});
