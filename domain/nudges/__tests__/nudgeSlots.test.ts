import {
  buildCompletedSession,
  buildRunningSession,
  buildUserData,
  formatLocalTime,
  NEW_YORK,
  parseLocalTime,
} from '@/test/support/builders';

import { createBreak } from '../../sessions/breaks';
import { pauseSession } from '../../sessions/session';
import type { UserData } from '../../userData';
import { planNudgeSlots } from '../nudgeSlots';

const EVENING_WINDOW = { windowStart: '20:00', windowEnd: '02:00' };
const NIGHT_WINDOW = { windowStart: '23:00', windowEnd: '06:00', frequency: 8 } as const;

function planTimes(userData: UserData, localTime: string, date = '') {
  return planNudgeSlots(userData, parseLocalTime(localTime), NEW_YORK)
    .map((slot) => formatLocalTime(slot.fireAt))
    .filter((slotTime) => slotTime.startsWith(date));
}

/** Returns the planned times right after a session that completed at `localTime`. */
function planTimesAfterCompletion(settings: Partial<UserData['settings']>, localTime: string) {
  const progress = { lastCompletedAt: parseLocalTime(localTime).toISOString() };
  return planTimes(buildUserData({ settings, progress, focusedDates: [localTime.slice(0, 10)] }), localTime);
}

it('plans today and the next 6 dates', () => {
  const dates = planTimes(buildUserData(), '2027-02-10 08:00').map((time) => time.slice(8, 10));

  expect([...new Set(dates)]).toEqual(['10', '11', '12', '13', '14', '15', '16']);
});

it('plans 8 a day, in order and at distinct minutes, in a 2-hour window', () => {
  const settings = { windowStart: '09:00', windowEnd: '11:00', frequency: 8 } as const;

  const times = planTimes(buildUserData({ settings }), '2027-02-10 08:00', '2027-02-10');

  expect(times).toHaveLength(8);
  expect(times).toEqual([...new Set(times)].sort());
});

it('varies the minutes from date to date', () => {
  const timesOfDay = planTimes(buildUserData(), '2027-02-10 08:00').map((time) => time.slice(11));

  expect(new Set(timesOfDay).size).toBeGreaterThan(14);
});

it('varies the minutes from install to install', () => {
  const planTimesWithSeed = (nudgeSeed: string) =>
    planTimes(buildUserData({ settings: { nudgeSeed } }), '2027-02-10 08:00');

  expect(planTimesWithSeed('first')).not.toEqual(planTimesWithSeed('second'));
});

describe('with an active session', () => {
  const fullPlan = planTimes(buildUserData(), '2027-02-10 08:00');
  const planTimesWithSession = (activeSession: UserData['focus']['activeSession']) =>
    planTimes(buildUserData({ timer: { activeSession } }), '2027-02-10 08:00');

  it('plans nothing through the date on which a running session ends', () => {
    expect(planTimesWithSession(buildRunningSession('2027-02-10 08:00'))).toEqual(fullPlan.slice(4));
  });

  it('also skips the next date when the session ends after midnight', () => {
    const userData = buildUserData({ timer: { activeSession: buildRunningSession('2027-02-10 23:50') } });

    expect(planTimes(userData, '2027-02-10 23:50')).toEqual(fullPlan.slice(8));
  });

  it('plans every nudge while the session is paused', () => {
    const session = pauseSession(buildRunningSession('2027-02-10 08:00'), parseLocalTime('2027-02-10 08:00'));

    expect(planTimesWithSession(session)).toEqual(fullPlan);
  });
});

describe('in a window that crosses midnight', () => {
  it("keeps the rest of yesterday's window", () => {
    const [firstTime] = planTimes(buildUserData({ settings: EVENING_WINDOW }), '2027-02-09 00:30');

    expect(firstTime).toMatch(/^2027-02-09 01:/);
  });

  it.each(['15:00', '21:00'])('plans none until Tuesday 20:00 after a completion on Monday at %s', (time) => {
    const [firstTime] = planTimesAfterCompletion(EVENING_WINDOW, `2027-02-08 ${time}`);

    expect(firstTime).toMatch(/^2027-02-09 20:/);
  });

  it('plans none until Tuesday 20:00 while a session runs on Monday', () => {
    const timer = { activeSession: buildRunningSession('2027-02-08 21:00') };

    const [firstTime] = planTimes(buildUserData({ settings: EVENING_WINDOW, timer }), '2027-02-08 21:00');

    expect(firstTime).toMatch(/^2027-02-09 20:/);
  });

  it('starts again after Wednesday 00:00 after a completion on Tuesday at 01:00', () => {
    const [firstTime] = planTimesAfterCompletion(NIGHT_WINDOW, '2027-02-09 01:00');

    expect(firstTime).toMatch(/^2027-02-10 00:/);
  });
});

describe('on a daylight saving change', () => {
  const userData = buildUserData({ settings: { windowStart: '00:00', windowEnd: '04:00', frequency: 4 } });

  it('drops a local time that does not exist', () => {
    const hours = planTimes(userData, '2027-03-13 12:00', '2027-03-14').map((time) => time.slice(11, 13));

    expect(hours).toEqual(['00', '01', '03']);
  });

  it('uses the first of a local time that occurs twice', () => {
    const slots = planNudgeSlots(userData, parseLocalTime('2027-11-06 12:00'), NEW_YORK).slice(0, 4);

    expect(slots.map((slot) => slot.fireAt.getUTCHours())).toEqual([4, 5, 7, 8]);
  });
});

it('keeps the last nudge of 02-11 after a completion at 22:30 on 02-10 in the window 22:00–07:00', () => {
  const settings = { windowStart: '22:00', windowEnd: '07:00', frequency: 2 } as const;

  const [firstTime] = planTimesAfterCompletion(settings, '2027-02-10 22:30');

  expect(firstTime).toMatch(/^2027-02-11 04:/);
});

it('plans no nudge during a break that runs into an unfocused date', () => {
  const settings = { windowStart: '00:00', windowEnd: '02:00', frequency: 8 } as const;
  const activeBreak = createBreak(
    buildCompletedSession('2027-02-10 22:25', 90),
    parseLocalTime('2027-02-10 23:59'),
  );

  const [firstTime] = planTimes(buildUserData({ settings, timer: { activeBreak } }), '2027-02-10 23:59');

  expect(firstTime! > '2027-02-11 00:14').toBe(true);
});
