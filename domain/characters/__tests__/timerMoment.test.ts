import { addMinutes, buildRunningSession } from '@/test/support/builders';

import { getTimerMoment } from '../timerMoment';

/** Returns the elapsed minutes and the moment at each change of the line. */
function listLineChanges(plannedMin: number) {
  const session = buildRunningSession('2027-02-10 10:00', plannedMin);
  const changesByLine = new Map<string, [number, string]>();
  for (let elapsedMinutes = 0; elapsedMinutes < plannedMin; elapsedMinutes += 0.5) {
    const { moment, lineNumber } = getTimerMoment(session, addMinutes(session.startedAt, elapsedMinutes));
    const lineKey = `${moment} ${lineNumber}`;
    if (!changesByLine.has(lineKey)) changesByLine.set(lineKey, [elapsedMinutes, moment]);
  }
  return [...changesByLine.values()];
}

const ALL_DURATIONS = Array.from({ length: 36 }, (_, stepIndex) => 5 * (stepIndex + 1));

it('changes the line of a 60-minute session every 10 minutes, and in the last minute', () => {
  expect(listLineChanges(60)).toEqual([
    [0, 'running'],
    [10, 'running'],
    [20, 'running'],
    [30, 'halfway'],
    [40, 'running'],
    [50, 'running'],
    [59, 'lastMinute'],
  ]);
});

it('marks the halfway point and the last minute of every length', () => {
  for (const plannedMin of ALL_DURATIONS) {
    expect(listLineChanges(plannedMin).filter(([, moment]) => moment !== 'running')).toEqual([
      [plannedMin / 2, 'halfway'],
      [plannedMin - 1, 'lastMinute'],
    ]);
  }
});

it('shows no line for more than 12.5 minutes at any length', () => {
  const lineDurations = ALL_DURATIONS.flatMap((plannedMin) => {
    const startMinutes = listLineChanges(plannedMin).map(([elapsedMinutes]) => elapsedMinutes);
    return startMinutes.slice(1).map((minutes, lineIndex) => minutes - startMinutes[lineIndex]!);
  });

  expect(Math.max(...lineDurations)).toBe(12.5);
});
