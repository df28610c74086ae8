import { screen } from '@testing-library/react-native';

import { SESSIONS_KEY_PREFIX } from '@/store/persistence/recordDefinitions';
import { buildCompletedSession, buildGoal, buildStreakSessions } from '@/test/support/builders';
import { createOnboardedDevice } from '@/test/support/testDevice';
import { LIGHT_PALETTE } from '@/theme/colors';

import { configureAppTests, launchApp, setCalendar } from './renderedApp';
import { getButton, getHeading, queryButton } from './screenQueries';
import { launchAtStats } from './statsActions';
import { openTab, pressButton } from './userActions';

configureAppTests();

const getWeekTotal = () => screen.getByTestId('week-total');
const TWO_WEEKS = {
  sessions: [buildCompletedSession('2027-01-31 08:00', 15), ...buildStreakSessions('2027-02-09', 5)],
};

describe('the week chart', () => {
  it('compares this week with the same point of the last', async () => {
    await launchAtStats(TWO_WEEKS);

    expect(getWeekTotal()).toHaveTextContent('1 h 15 min');
    expect(screen.getByTestId('week-change')).toHaveTextContent('+1 hfrom the same days last week');
  });

  it('compares nothing when both weeks are empty so far', async () => {
    await launchAtStats({ sessions: [buildCompletedSession('2027-02-05 08:00')] });

    expect(getWeekTotal()).toHaveTextContent('0 min');
    expect(screen.queryByTestId('week-change')).toBeNull();
  });

  it('steps to an earlier week that spans two months', async () => {
    await launchAtStats(TWO_WEEKS);

    await pressButton('Previous week');

    expect(getWeekTotal()).toHaveTextContent('1 h 5 min');
    expect(screen.getByLabelText('The week by goal: Study for exam, 1 h 5 min')).toBeVisible();
  });

  it.each([
    ['Monday', 2, '50 min'],
    ['Saturday', 7, '1 h 40 min'],
  ])('starts on %s when the locale does', async (_, firstWeekday, expectedTotal) => {
    setCalendar({ firstWeekday });

    await launchAtStats(TWO_WEEKS);

    expect(getWeekTotal()).toHaveTextContent(expectedTotal);
  });

  it('selects the day of a tapped bar', async () => {
    await launchAtStats();

    await pressButton('Tue, Feb 9: 1 h 10 min · 2 sessions');

    expect(getHeading('Tue, Feb 9')).toBeVisible();
  });

  it('follows the selected day into its week', async () => {
    await launchAtStats({ localTime: '2027-02-07 10:00' });

    await pressButton('Previous day');

    expect(screen.getByText('Jan 31 – Feb 6')).toBeVisible();
  });

  it("draws a bar in its goal's color", async () => {
    await launchAtStats({
      goals: [buildGoal({ colorIndex: 3 })],
      sessions: buildStreakSessions('2027-02-09', 1),
    });

    expect(screen.getByTestId('bar-segment')).toHaveStyle({ backgroundColor: LIGHT_PALETTE.goalColors[3] });
  });

  it('has no comparison, earlier week or review during the first week', async () => {
    await launchAtStats({ localTime: '2027-01-02 10:00' });

    expect(screen.queryByTestId('week-change')).toBeNull();
    expect(getButton('Previous week')).toBeDisabled();
    expect(queryButton(/review/)).toBeNull();
  });
});

describe('focus by hour', () => {
  it.each([
    [0, 'Finish 10 sessions to see your best hour.'],
    [9, 'Finish 1 more session to see your best hour.'],
    [10, /^You focus most around 8\sAM$/],
  ])('has the headline for %i sessions', async (sessionCount, expectedText) => {
    await launchAtStats({ sessions: buildStreakSessions('2027-02-09', sessionCount) });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('summarizes the last 12 weeks for screen readers', async () => {
    await launchAtStats({
      sessions: [buildCompletedSession('2026-11-21 07:00'), buildCompletedSession('2026-11-22 20:00')],
    });

    expect(screen.getByRole('img', { name: /^Focus by hour: 8\sPM, 25 min$/ })).toBeVisible();
  });
});

it('lists a goal without time in the time by goal', async () => {
  await launchAtStats({
    ...TWO_WEEKS,
    goals: [buildGoal({ id: 'taxes', title: 'Tax return' }), buildGoal()],
  });

  expect(screen.getAllByTestId('goal-total').at(-1)).toHaveTextContent('Tax return0 min');
});

it.each([
  ['Home', []],
  ['Goals', ['2027-02']],
  ['Stats', ['2026-11', '2026-12', '2027-01', '2027-02']],
])('reads each month that %s shows once, and no other', async (tabName, expectedMonths) => {
  const device = await createOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 400) });
  const getItem = jest.spyOn(device.services.storage, 'getItem');
  await launchApp(device);

  await openTab(tabName);

  const monthKeys = getItem.mock.calls.flat().filter((key) => key.startsWith(SESSIONS_KEY_PREFIX));
  expect(monthKeys.sort()).toEqual(expectedMonths.map((month) => SESSIONS_KEY_PREFIX + month));
});
