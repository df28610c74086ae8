import { createSession, pauseSession } from '../../sessions/session';
import { IDLE_TIMER } from '../../sessions/timer';
import { addDays, listDates } from '../../time/localDate';
import { INITIAL_USER_DATA } from '../../userData';
import { buildWidgetTimeline, getWidgetSnapshot } from '../widgetTimeline';

const TIME_ZONE = 'America/New_York';

function parseTime(localTime) {
  return new Date(`2027-${localTime}-05:00`);
}

function startSession(localTime, plannedMin = 25) {
  return createSession({ id: 'session', goalId: 'goal', plannedMin }, parseTime(localTime));
}

function buildUserData({ focusedDates = [], activeSession = null }) {
  const dayStats = Object.fromEntries(focusedDates.map((date) => [date, { minutes: 25, sessions: 1 }]));
  return {
    ...INITIAL_USER_DATA,
    settings: { ...INITIAL_USER_DATA.settings, onboarded: true },
    timer: { ...IDLE_TIMER, activeSession },
    statistics: { dayStats, minutesByGoalId: {} },
  };
}

/** Builds the timeline at `publishTime` and returns a function that reads it at a later local time. */
function publishTimeline(publishTime, userDataOptions) {
  const timeline = buildWidgetTimeline(buildUserData(userDataOptions), parseTime(publishTime), TIME_ZONE);
  return (localTime) => getWidgetSnapshot(timeline, parseTime(localTime));
}

describe('while the app stays closed', () => {
  const getSnapshotAt = publishTimeline('02-10T20:00', { focusedDates: listDates('2027-02-07', 4) });

  it('shows today as done until midnight', () => {
    expect(getSnapshotAt('02-10T23:59:59')).toMatchObject({ currentStreak: 4, todayDone: true });
  });

  it('keeps the streak on the next date, which is not done', () => {
    expect(getSnapshotAt('02-11T00:00')).toMatchObject({ currentStreak: 4, todayDone: false });
  });

  it('breaks the streak after a date without focus', () => {
    expect(getSnapshotAt('02-12T00:00')).toMatchObject({ currentStreak: 0, todayDone: false });
  });

  it('moves the grid by one cell each midnight', () => {
    expect(getSnapshotAt('02-12T09:00').last35).toEqual([...Array(29).fill(0), 2, 2, 2, 2, 0, 0]);
  });

  it('ends with an empty grid', () => {
    expect(getSnapshotAt('12-31T09:00').last35).toEqual(Array(35).fill(0));
  });
});

describe('with a running session', () => {
  const options = { focusedDates: ['2027-02-09'], activeSession: startSession('02-10T14:00') };

  it('is not done before endAt', () => {
    expect(publishTimeline('02-10T14:00', options)('02-10T14:24:59')).toMatchObject({
      currentStreak: 1,
      todayDone: false,
      runningSession: { startedAt: '2027-02-10T19:00:00.000Z', endAt: '2027-02-10T19:25:00.000Z' },
    });
  });

  it('turns to done at endAt', () => {
    const snapshot = publishTimeline('02-10T14:00', options)('02-10T14:25');

    expect(snapshot).toMatchObject({ currentStreak: 2, todayDone: true, runningSession: null });
    expect(snapshot.last35.at(-1)).toBe(2);
  });

  it('credits the date of an endAt that has already passed', () => {
    const snapshot = publishTimeline('02-11T08:00', options)('02-11T08:00');

    expect(snapshot).toMatchObject({ currentStreak: 2, todayDone: false, runningSession: null });
  });

  it('credits a session that crosses midnight to the later date', () => {
    const getSnapshotAt = publishTimeline('02-10T23:50', { activeSession: startSession('02-10T23:50') });

    expect(getSnapshotAt('02-11T00:15').last35.slice(-2)).toEqual([0, 2]);
  });

  it('adds a second session to the level of today, but not to the streak', () => {
    const getSnapshotAt = publishTimeline('02-10T14:00', {
      focusedDates: ['2027-02-10'],
      activeSession: startSession('02-10T14:00', 45),
    });

    expect(getSnapshotAt('02-10T14:45').last35.at(-1)).toBe(3);
    expect(getSnapshotAt('02-10T14:45').currentStreak).toBe(1);
  });

  it('has one entry for a session that ends exactly at midnight', () => {
    const userData = buildUserData({ activeSession: startSession('02-10T23:35') });

    const { entries } = buildWidgetTimeline(userData, parseTime('02-10T23:35'), TIME_ZONE);

    const midnightEntries = entries.filter((entry) => entry.startAt === '2027-02-11T05:00:00.000Z');
    expect(midnightEntries.map((entry) => entry.snapshot.todayDone)).toEqual([true]);
  });
});

describe('the streak at risk', () => {
  const focusedDates = ['2027-02-08', '2027-02-09'];

  it.each([
    ['02-10T19:59:59', false],
    ['02-10T20:00', true],
    ['02-10T23:59:59', true],
    ['02-11T00:00', false],
    ['02-11T20:00', false],
  ])('at %s is %s for a streak of 2 through 02-09', (localTime, isExpected) => {
    expect(publishTimeline('02-10T07:00', { focusedDates })(localTime).isStreakAtRisk).toBe(isExpected);
  });

  it.each([
    ['a streak of 1', false, { focusedDates: ['2027-02-09'] }],
    ['a focused date', false, { focusedDates: [...focusedDates, '2027-02-10'] }],
    ['a session that ends today', false, { focusedDates, activeSession: startSession('02-10T23:00') }],
    ['a session that ends tomorrow', true, { focusedDates, activeSession: startSession('02-10T23:00', 90) }],
  ])('with %s is %s', (_, isExpected, options) => {
    expect(publishTimeline('02-10T23:00', options)('02-10T23:10').isStreakAtRisk).toBe(isExpected);
  });
});

it('never credits a paused session', () => {
  const activeSession = pauseSession(startSession('02-10T14:00'), parseTime('02-10T14:10'));

  const snapshot = publishTimeline('02-10T14:10', { activeSession })('02-10T15:00');

  expect(snapshot).toMatchObject({ todayDone: false, runningSession: null });
});

it('rolls over at local midnight after a daylight saving change', () => {
  const { entries } = buildWidgetTimeline(buildUserData({}), parseTime('03-13T12:00'), TIME_ZONE);

  expect(entries.slice(1, 3).map((entry) => entry.startAt)).toEqual([
    '2027-03-14T05:00:00.000Z',
    '2027-03-15T04:00:00.000Z',
  ]);
});

it('leaves a date after today out of the streak and the grid', () => {
  const snapshot = publishTimeline('02-10T12:00', { focusedDates: ['2027-02-11'] })('02-10T12:00');

  expect(snapshot).toMatchObject({ currentStreak: 0, last35: Array(35).fill(0) });
});

it('shows the first entry when the clock is set back', () => {
  const getSnapshotAt = publishTimeline('02-10T12:00', { focusedDates: ['2027-02-10'] });

  expect(getSnapshotAt('02-10T11:00').todayDone).toBe(true);
});

it('counts a ten-year streak only while it is alive: for three entries and for the risk', () => {
  const userData = buildUserData({ focusedDates: listDates(addDays('2027-02-10', -3649), 3650) });
  const hasDate = jest.fn(Reflect.has);
  userData.statistics.dayStats = new Proxy(userData.statistics.dayStats, { has: hasDate });

  const { entries } = buildWidgetTimeline(userData, parseTime('02-10T12:00'), TIME_ZONE);

  expect(entries[1].snapshot.currentStreak).toBe(3650);
  expect(hasDate.mock.calls.length).toBeLessThan(5 * 3650);
});
