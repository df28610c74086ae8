import { buildWidgetTimeline } from '@/domain/progress/widgetTimeline';
import { pauseSession } from '@/domain/sessions/session';
import { buildRunningSession, buildUserData, NEW_YORK, parseLocalTime } from '@/test/support/builders';

import { listWidgetRefreshes } from '../widgetRefreshes';

function listRefreshes(publishTime, userDataOptions, readTime = publishTime) {
  const timeline = buildWidgetTimeline(buildUserData(userDataOptions), parseLocalTime(publishTime), NEW_YORK);
  return listWidgetRefreshes(timeline, parseLocalTime(readTime));
}

function buildRefresh(requestCode, localTime) {
  return { requestCode, triggerAtMs: parseLocalTime(localTime).getTime() };
}

it('refreshes one second after midnight', () => {
  expect(listRefreshes('2027-02-10 14:00')).toEqual([buildRefresh(0, '2027-02-11 00:00:01')]);
});

it('refreshes when the streak becomes at risk', () => {
  expect(listRefreshes('2027-02-10 14:00', { focusedDates: ['2027-02-08', '2027-02-09'] })).toEqual([
    buildRefresh(0, '2027-02-10 20:00:01'),
  ]);
});

it('refreshes at a later day start', () => {
  expect(listRefreshes('2027-02-11 01:00', { settings: { dayStartHour: 4 } })).toEqual([
    buildRefresh(0, '2027-02-11 04:00:01'),
  ]);
});

it('refreshes at 03:00 when daylight saving skips a day start of 02:00', () => {
  expect(listRefreshes('2027-03-13 14:00', { settings: { dayStartHour: 2 } })).toEqual([
    buildRefresh(0, '2027-03-14 03:00:01'),
  ]);
});

it('skips the changes of an older timeline that have passed', () => {
  expect(listRefreshes('2027-02-10 14:00', {}, '2027-02-12 00:00:01')).toEqual([
    buildRefresh(0, '2027-02-13 00:00:01'),
  ]);
});

it("refreshes at a running session's end with its own request code", () => {
  const activeSession = buildRunningSession('2027-02-10 14:00');

  expect(listRefreshes('2027-02-10 14:00', { timer: { activeSession } })).toEqual([
    buildRefresh(0, '2027-02-11 00:00:01'),
    buildRefresh(1, '2027-02-10 14:25:01'),
  ]);
});

it('has no refresh for a paused session', () => {
  const activeSession = pauseSession(
    buildRunningSession('2027-02-10 14:00'),
    parseLocalTime('2027-02-10 14:10'),
  );

  expect(listRefreshes('2027-02-10 14:10', { timer: { activeSession } })).toEqual([
    buildRefresh(0, '2027-02-11 00:00:01'),
  ]);
});
