import { buildContent, SNAPSHOTS } from './widgetFixtures';

it.each([
  [0, 'No streak', '0 days · not yet today'],
  [1, '1-day streak', '1 day · not yet today'],
  [3650, '3,650-day streak', '3,650 days · not yet today'],
])('describes a streak of %d', (currentStreak, title, inlineText) => {
  expect(buildContent('pending', { currentStreak })).toMatchObject({ title, inlineText });
});

it('stays done during a second session of the day', () => {
  const content = buildContent('done', { runningSession: SNAPSHOTS.running.runningSession });

  expect(content).toMatchObject({ statusText: 'Done today', mood: 'proud' });
});

it.each([
  ['setup', 'Ahem. Open the app to set a goal.'],
  ['pending', '5-day streak. Not yet today.'],
  ['atRisk', '5-day streak at risk. Not yet today.'],
  ['running', '5-day streak. Session from 14:00 to 14:25.'],
  ['done', '6-day streak. Done today.'],
])('gives a screen reader the %s state in sentences', (status, expectedLabel) => {
  expect(buildContent(status).accessibilityLabel).toBe(expectedLabel);
});

it('summarizes the grid for a screen reader', () => {
  expect(buildContent('done').gridAccessibilityLabel).toBe(
    '6-day streak. Done today. 6 focused days in the last 5 weeks.',
  );
});
