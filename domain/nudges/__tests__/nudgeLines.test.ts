import * as fc from 'fast-check';

import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { buildUserData, parseLocalTime } from '@/test/support/builders';
import { buildPlan } from '@/test/support/buildPlan';
import { PROPERTY_SEED, settingsArbitrary } from '@/test/support/nudgeArbitraries';
import { parseNudge } from '@/test/support/parseNudge';

import { CHARACTER_IDS } from '../../characters/characters';
import { getLineId } from '../../characters/lines';
import type { Settings } from '../../settings';
import { countDaysBetween, MS_PER_DAY } from '../../time/localDate';
import { parseTimeOfDay } from '../../time/timeOfDay';
import type { ScheduledNudge, UserData } from '../../userData';
import { getTone, listSentNudges } from '../nudgeLines';

const START_TIME = parseLocalTime('2027-02-10 08:00');

/** Returns the nudges that a user receives who opens the app after each interval and never focuses. */
function simulateDelivery(settings: Partial<Settings>, intervalsInDays: number[]): ScheduledNudge[] {
  const userData = buildUserData({ settings });
  let now = START_TIME;
  return intervalsInDays.flatMap((intervalDays) => {
    const plan = buildPlan(userData, { now });
    userData.scheduledNudges = plan.scheduledNudges;
    const plannedNudges = plan.scheduledNudges.slice(-plan.notifications.length);
    now = new Date(now.getTime() + intervalDays * MS_PER_DAY);
    return plannedNudges.filter((nudge) => new Date(nudge.fireAt) <= now);
  });
}

/** Returns the distance from each repeated line to its previous use. */
function listRepeatDistances(
  nudges: ScheduledNudge[],
  getDistance: (firstIndex: number, secondIndex: number) => number,
) {
  const lineIds = nudges.map((nudge) => nudge.lineId);
  return lineIds.flatMap((lineId, index) => {
    const previousIndex = lineIds.slice(0, index).lastIndexOf(lineId);
    return previousIndex === -1 ? [] : [getDistance(previousIndex, index)];
  });
}

it.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'any'],
  ['17:59', 'any'],
  ['18:00', 'evening'],
])('gives %s the tone %s', (time, expectedTone) => {
  expect(getTone(parseTimeOfDay(time))).toBe(expectedTone);
});

it('gives every line of every character a unique id', () => {
  const texts = Object.values(CHARACTER_SCRIPTS).flatMap(({ nudges, situations, finalNudges, moments }) =>
    [nudges, situations, { finalNudges }, moments].flatMap((lists) => Object.values(lists).flat()),
  );

  expect(new Set(texts.map(getLineId)).size).toBe(texts.length);
});

function buildNudge(lineId: string, date: string): ScheduledNudge {
  return { notificationId: date, fireAt: `${date}T15:00:00.000Z`, lineId, date };
}

describe('listSentNudges', () => {
  it('counts a nudge as sent once its fireAt has passed', () => {
    const nudges = [buildNudge('first', '2027-02-09'), buildNudge('second', '2027-02-10')];

    expect(listSentNudges(nudges, START_TIME)).toEqual([nudges[0]]);
  });

  it('keeps only the latest record of a line', () => {
    const nudges = [
      buildNudge('first', '2027-02-01'),
      buildNudge('second', '2027-02-02'),
      buildNudge('first', '2027-02-03'),
    ];

    expect(listSentNudges(nudges, START_TIME)).toEqual(nudges.slice(1));
  });
});

describe('assignLines', () => {
  function planListNames(userData: UserData) {
    return buildPlan(userData, { now: START_TIME }).notifications.map(
      ({ body }) => parseNudge(body).listName,
    );
  }

  it('prefers unused lines of the matching tone', () => {
    const listNames = planListNames(buildUserData({ settings: { frequency: 8 } }));

    expect([1, 2, 3, 6].map((slotIndex) => listNames[slotIndex])).toEqual([
      'morning',
      'any',
      'any',
      'evening',
    ]);
  });

  it('states the situation in the first and the last nudge of a date', () => {
    const listNames = planListNames(buildUserData({ focusedDates: ['2027-02-09'] }));

    expect(listNames.slice(4, 8)).toEqual(['daysAway', 'any', 'any', 'daysAway']);
  });

  it('takes a general line once all the lines of the situation are recent', () => {
    const { neverFocused } = CHARACTER_SCRIPTS.default.situations;
    const scheduledNudges = neverFocused.map((text) => buildNudge(getLineId(text), '2027-02-01'));

    const [listName] = planListNames({ ...buildUserData(), scheduledNudges });

    expect(listName).toBe('morning');
  });

  it('gives a final line to the last slot and to no other', () => {
    const listNames = planListNames(buildUserData());

    expect(listNames.indexOf('final')).toBe(listNames.length - 1);
  });
});

it('repeats no line within 20 nudges, for any window, frequency and launch pattern', () => {
  const intervalsArbitrary = fc.array(
    fc.integer({ min: 1, max: 16 }).map((halfDays) => halfDays / 2),
    { minLength: 20, maxLength: 20 },
  );
  fc.assert(
    fc.property(settingsArbitrary, intervalsArbitrary, (settings, intervalsInDays) => {
      const nudges = simulateDelivery(settings, intervalsInDays);

      const distances = listRepeatDistances(nudges, (firstIndex, secondIndex) => secondIndex - firstIndex);

      expect(Math.min(...distances)).toBeGreaterThan(20);
    }),
    { seed: PROPERTY_SEED, numRuns: 40 },
  );
});

describe.each(CHARACTER_IDS)('at 4 a day in the default window, %s', (characterId) => {
  it.each([1, 7])(
    'repeats no line in any 14 days of half a year, with a launch every %i days',
    (intervalDays) => {
      const nudges = simulateDelivery(
        { characterId, nudgeSeed: characterId },
        Array(182 / intervalDays).fill(intervalDays),
      );

      const distances = listRepeatDistances(nudges, (firstIndex, secondIndex) =>
        countDaysBetween(nudges[firstIndex]!.date, nudges[secondIndex]!.date),
      );

      expect(nudges).toHaveLength(182 * 4);
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(14);
    },
  );
});

it('seldom sends the same two lines in a row again, in half a year', () => {
  const lineIds = simulateDelivery({}, Array(26).fill(7)).map((nudge) => nudge.lineId);

  const pairs = lineIds.slice(1).map((lineId, index) => `${lineIds[index]} ${lineId}`);

  expect(new Set(pairs).size / pairs.length).toBeGreaterThan(0.75);
});
