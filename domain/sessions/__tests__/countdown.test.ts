import { buildRunningSession, parseLocalTime } from '@/test/support/builders';

import { formatCountdown, getTickDelayMs } from '../countdown';
import { pauseSession } from '../session';

it.each([
  [0, '00:00'],
  [1, '00:01'],
  [59_001, '01:00'],
  [780_000, '13:00'],
  [3_600_000, '60:00'],
  [3_601_000, '1:00:01'],
  [10_800_000, '3:00:00'],
])('formats %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

describe('getTickDelayMs', () => {
  const session = buildRunningSession('2027-02-10 10:00');
  const startMs = Date.parse(session.startedAt);

  it.each([
    [0, 1000],
    [300, 700],
    [999, 1],
  ])('%i ms into a running session waits %i ms for the next digit', (elapsedMs, expectedDelayMs) => {
    expect(getTickDelayMs(session, new Date(startMs + elapsedMs))).toBe(expectedDelayMs);
  });

  it.each([
    ['no session', null],
    ['a paused session', pauseSession(session, new Date(startMs))],
  ])('waits for the next minute with %s', (_, activeSession) => {
    expect(getTickDelayMs(activeSession, parseLocalTime('2027-02-10 23:59:45'))).toBe(15_000);
  });
});
