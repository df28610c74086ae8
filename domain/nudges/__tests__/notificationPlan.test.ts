import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { buildRunningSession, buildUserData, NEW_YORK, parseLocalTime } from '@/test/support/builders';

import { pauseSession } from '../../sessions/session';
import { getLocalTime } from '../../time/timeZone';
import type { UserData } from '../../userData';
import { buildPlan } from '@/test/support/buildPlan';

const script = CHARACTER_SCRIPTS.default;
const context = { now: parseLocalTime('2027-02-10 10:00') };
const runningSession = buildRunningSession('2027-02-10 10:00');

function planAlerts(activeSession: UserData['timer']['activeSession'], now = context.now) {
  const { notifications } = buildPlan(buildUserData({ timer: { activeSession } }), {
    ...context,
    now,
  });
  return notifications.filter((notification) => notification.kind === 'completion');
}

it('plans one alert at the end of a running session', () => {
  expect(planAlerts(runningSession)).toEqual([expect.objectContaining({ fireAt: runningSession.endAt })]);
});

it('gives the alert no local schedule, so that a time zone change does not move it', () => {
  expect(planAlerts(runningSession)[0]).not.toHaveProperty('minuteOfDay');
});

it('gives a nudge the wall clock reading of its fireAt, also before the day start', () => {
  const userData = buildUserData({ settings: { windowStart: '01:00', windowEnd: '03:00', dayStartHour: 4 } });

  const [nudge] = buildPlan(userData, context).notifications;

  const { minuteOfDay } = getLocalTime(new Date(nudge.fireAt), NEW_YORK);
  expect(nudge).toMatchObject({
    localDate: '2027-02-11',
    minuteOfDay,
    windowStart: '01:00',
    windowEnd: '03:00',
  });
});

it('keeps the alert after endAt, so that a late delivery is not cancelled', () => {
  expect(planAlerts(runningSession, parseLocalTime('2027-02-10 10:30'))).toHaveLength(1);
});

it('plans no alert for a paused session', () => {
  expect(planAlerts(pauseSession(runningSession, context.now))).toEqual([]);
});

it('ends with a line that says that nudges stop', () => {
  expect(script.finalNudges).toContain(buildPlan(buildUserData(), context).notifications.at(-1)?.body);
});

it('plans nothing before onboarding', () => {
  const userData = buildUserData({ settings: { onboarded: false } });

  expect(buildPlan(userData, context).notifications).toEqual([]);
});

it('keeps only the line history without permission', () => {
  const { scheduledNudges } = buildPlan(buildUserData(), context);
  const userData = { ...buildUserData({ timer: { activeSession: runningSession } }), scheduledNudges };

  const plan = buildPlan(userData, {
    ...context,
    now: parseLocalTime('2027-02-10 23:00'),
    allowedKinds: [],
  });

  expect(plan).toEqual({ notifications: [], scheduledNudges: scheduledNudges.slice(0, 4) });
});
