import * as fc from 'fast-check';

import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { addMinutes, buildUserData, formatLocalTime } from '@/test/support/builders';
import { buildPlan } from '@/test/support/buildPlan';
import { historyArbitrary, PROPERTY_SEED } from '@/test/support/nudgeArbitraries';
import { parseNudge } from '@/test/support/parseNudge';

import { raiseProgress } from '../../progress/progress';
import { createSession, pauseSession } from '../../sessions/session';
import { addDays, countDaysBetween } from '../../time/localDate';

const RANK_NAMES_BY_FOCUSED_DAYS: Record<number, string> = {
  3: 'Three-Day Quitter',
  7: 'Just-Starter',
  14: 'Entering Orbit',
  30: 'Action Muscle',
  60: 'Routine Monster',
  100: 'Action Itself',
};
const HISTORIES = fc.sample(historyArbitrary, { seed: PROPERTY_SEED, numRuns: 600, unbiased: true });

/** Plans for `history`, and derives what the plan should know from Intl and the history alone. */
function buildCase(history: (typeof HISTORIES)[number]) {
  const { dayStartHour, secondWindow, sessionStatus, plannedMin, commitmentLeadMinutes } = history;
  const { now, timeZone } = history.zonedInstant;
  function readDate(instant: Date | string) {
    const [date, time] = formatLocalTime(instant, timeZone).split(' ');
    return Number(time.slice(0, 2)) < dayStartHour ? addDays(date, -1) : date;
  }
  // A date that has started does not end again when the clocks go back.
  const getDate = (instant: Date | string) =>
    [readDate(instant), readDate(addMinutes(instant, -30))].sort()[1];

  const today = getDate(now);
  const focusedDates = history.focusedDaysAgo.map((daysAgo) => addDays(today, -daysAgo));
  const abandonedDate = addDays(today, -history.abandonedDaysAgo);
  const muteEndDate = addDays(today, history.muteDayCount);
  const session = createSession({ id: 'session', goalId: 'goal', plannedMin }, now);
  const dueAt = addMinutes(now, commitmentLeadMinutes ?? 0).toISOString();
  const hasCommitment =
    commitmentLeadMinutes !== null && getDate(dueAt) === today && !focusedDates.includes(today);

  const userData = buildUserData({
    settings: { ...history.settings, dayStartHour, secondWindow, muteEndDate },
    timer: {
      activeSession: sessionStatus && (sessionStatus === 'running' ? session : pauseSession(session, now)),
    },
    progress: { lastAbandonedDate: abandonedDate },
    focusedDates,
  });
  userData.progress = raiseProgress(userData.progress, userData.statistics.dayStats);
  if (hasCommitment)
    userData.commitments = {
      pending: { dueAt, date: today, madeAt: addMinutes(now, -20).toISOString() },
      outcomes: [],
    };
  const { notifications } = buildPlan(userData, { now, timeZone });

  return {
    history,
    notifications,
    abandonedDate,
    muteEndDate,
    focusedDates: new Set(
      sessionStatus === 'running' ? [...focusedDates, getDate(session.endAt)] : focusedDates,
    ),
    commitment:
      hasCommitment && sessionStatus !== 'running'
        ? { dueAt, date: today, time: formatLocalTime(dueAt, timeZone).slice(11) }
        : null,
    nudges: notifications
      .filter(({ kind }) => kind === 'nudge')
      .map(({ body, fireAt }) => ({
        ...parseNudge(body, history.settings.characterId),
        fireAt,
        date: getDate(fireAt),
      })),
  };
}

const CASES = HISTORIES.map(buildCase);

function countStreak(focusedDates: Set<string>, endDate: string): number {
  return focusedDates.has(endDate) ? 1 + countStreak(focusedDates, addDays(endDate, -1)) : 0;
}

function computeSituation(
  { history, nudges, focusedDates, commitment, abandonedDate }: (typeof CASES)[number],
  nudgeIndex: number,
) {
  const { date, fireAt } = nudges[nudgeIndex];
  const isFirst = nudges[nudgeIndex - 1]?.date !== date;
  const isLast = nudges[nudgeIndex + 1]?.date !== date;
  const streakLength = countStreak(focusedDates, addDays(date, -1));
  const streak = String(streakLength);
  const time = expect.stringMatching(`^${commitment?.time.replace(/^0/, '0?')}$`);
  const rank = RANK_NAMES_BY_FOCUSED_DAYS[focusedDates.size + 1];

  if (fireAt === commitment?.dueAt) {
    return isLast && streakLength >= 2
      ? ['commitmentDueForStreak', { time, streak }]
      : ['commitmentDue', { time }];
  }
  if (isLast && streakLength >= 2) return ['streakEnding', { streak }];
  if ((!isFirst && !isLast) || nudgeIndex === nudges.length - 1) return null;
  if (history.sessionStatus === 'paused') return ['paused', {}];
  if (date === commitment?.date) return ['commitmentBroken', { time }];
  if (date === abandonedDate) return ['gaveUp', {}];
  if (focusedDates.size === 0) return ['neverFocused', {}];
  const dayCount = countDaysBetween([...focusedDates].sort().at(-1)!, date);
  if (dayCount >= 2) return ['daysAway', { days: String(dayCount) }];
  if (rank !== undefined) return ['rankNear', { rank }];
  if (streakLength >= 2) {
    const isBest = [...focusedDates].every((endDate) => countStreak(focusedDates, endDate) <= streakLength);
    return [isBest ? 'bestStreakNear' : 'liveStreak', { streak }];
  }
  return streakLength === 1 ? ['focusedYesterday', {}] : null;
}

it('samples every situation', () => {
  const listNames = new Set(CASES.flatMap(({ nudges }) => nudges.map(({ listName }) => listName)));

  expect([...listNames]).toEqual(expect.arrayContaining(Object.keys(CHARACTER_SCRIPTS.default.situations)));
});

it('states the situation and the values that hold at each fireAt, until its lines run out', () => {
  for (const planCase of CASES) {
    const { history, nudges } = planCase;
    const { situations } = CHARACTER_SCRIPTS[history.settings.characterId];
    const lineCounts = Object.fromEntries(
      Object.entries(situations).map(([name, texts]) => [name, texts.length]),
    );

    const expectedFacts = nudges.map((_, nudgeIndex) => {
      const facts = computeSituation(planCase, nudgeIndex);
      if (facts === null || lineCounts[facts[0]] === 0) return null;
      lineCounts[facts[0]] -= 1;
      return facts;
    });

    const facts = nudges.map(({ isSituational, listName, values }) =>
      isSituational ? [listName, values] : null,
    );
    expect({ history, facts }).toEqual({ history, facts: expectedFacts });
  }
});

it('plans no nudge on a focused date', () => {
  expect(
    CASES.flatMap(({ nudges, focusedDates }) => nudges.filter(({ date }) => focusedDates.has(date))),
  ).toEqual([]);
});

it("plans only a promise's nudge during a mute", () => {
  const mutedNudges = CASES.flatMap(({ nudges, muteEndDate, commitment }) =>
    nudges.filter(({ date, fireAt }) => date < muteEndDate && fireAt !== commitment?.dueAt),
  );

  expect(mutedNudges).toEqual([]);
});

it("plans only a promise's nudge until 15 minutes after its time", () => {
  for (const { history, nudges, commitment } of CASES) {
    if (commitment === null) continue;
    const instants = nudges
      .map(({ fireAt }) => fireAt)
      .filter((fireAt) => new Date(fireAt) <= addMinutes(commitment.dueAt, 15));

    expect(instants).toEqual(new Date(commitment.dueAt) > history.zonedInstant.now ? [commitment.dueAt] : []);
  }
});

it('leaves no placeholder unfilled', () => {
  const bodies = CASES.flatMap(({ notifications }) => notifications.map(({ body }) => body));

  expect(bodies.filter((body) => /[{}]/.test(body))).toEqual([]);
});

it('plans at most 64 notifications', () => {
  expect(Math.max(...CASES.map(({ notifications }) => notifications.length))).toBeLessThanOrEqual(64);
});
