import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildCompletedSession } from '@/test/support/builders';

import { configureAppTests, setCalendar, settleApp } from './renderedApp';
import { getButton, getHeading, listGridCells, listGridLevels, queryButton } from './screenQueries';
import { HISTORY, launchAtStats } from './statsActions';
import { chooseOption, openTab, pressButton } from './userActions';

configureAppTests();

const COLUMN_WIDTH = 24;

const getYearGrid = () => screen.getByTestId('year-grid');
const listMountedMonths = () => screen.getAllByTestId(/^month-/).map((view) => view.props.testID.slice(6));

async function touchCell(month: string, column: number, row: number) {
  const target = screen.getByTestId(`month-${month}`);
  fireEvent(target, 'startShouldSetResponderCapture', {
    nativeEvent: { locationX: (column + 0.5) * COLUMN_WIDTH, locationY: (row + 0.5) * COLUMN_WIDTH },
  });
  fireEvent.press(target);
  await settleApp();
}

async function scrollToOldestColumn() {
  fireEvent.scroll(getYearGrid(), { nativeEvent: { contentOffset: { x: 0, y: 0 } } });
  await settleApp();
}

describe('the cells', () => {
  it('draws each date at its level', async () => {
    const sessions = [15, 25, 60, 120].map((minutes, index) =>
      buildCompletedSession(`2027-02-0${5 + index} 08:00`, minutes),
    );

    await launchAtStats({ sessions });

    expect(listGridLevels(getYearGrid()).slice(-7)).toEqual([0, 1, 2, 3, 4, 0, 0]);
  });

  it("draws only the 41 dates since the goal's creation at full strength", async () => {
    await launchAtStats();

    expect(listGridCells(getYearGrid()).filter((cell) => !cell.isFaint)).toHaveLength(41);
  });

  it.each([
    { firstWeekday: 1, weekdayName: 'Sunday', rowLabels: 'MonWedFri' },
    { firstWeekday: 2, weekdayName: 'Monday', rowLabels: 'TueThuSat' },
  ])('starts the week on $weekdayName when the locale does', async ({ firstWeekday, rowLabels }) => {
    setCalendar({ firstWeekday });

    await launchAtStats();

    const labelColumns = screen.getAllByTestId('weekday-labels', { hidden: true });
    expect(labelColumns.at(-1)).toHaveTextContent(rowLabels);
  });
});

describe('a month label', () => {
  const getLabelStyle = (label: string) =>
    StyleSheet.flatten(within(getYearGrid()).getByText(label, { hidden: true }).props.style);
  const getGridWidth = () => getYearGrid().props.contentContainerStyle.width;

  it("starts over the column of the month's first day", async () => {
    await launchAtStats();

    expect(getLabelStyle('Feb').left).toBe(getGridWidth() - 2 * COLUMN_WIDTH);
  });

  it.each([
    ['2027-02-06', 'Feb'],
    ['2027-03-02', 'Mar'],
  ])('ends with the last cell on %s', async (date, label) => {
    await launchAtStats({ localTime: `${date} 10:00` });

    const { left, width, textAlign } = getLabelStyle(label);
    expect({ right: left + width, textAlign }).toEqual({ right: getGridWidth() - 4, textAlign: 'right' });
  });
});

describe('selection', () => {
  it('selects the day under the touch', async () => {
    await launchAtStats();

    await touchCell('2027-01', 1, 2);

    expect(getHeading('Tue, Jan 12')).toBeVisible();
  });

  it('ignores a touch on the empty cells after today', async () => {
    await launchAtStats();
    await touchCell('2027-01', 1, 2);

    await touchCell('2027-02', 0, 5);

    expect(getHeading('Tue, Jan 12')).toBeVisible();
  });

  it('gives a screen reader a labelled button for each day', async () => {
    await launchAtStats(HISTORY, { isScreenReaderEnabled: true });

    await pressButton('Tuesday, February 9, 2027: 1 h 10 min · 2 sessions');

    expect(getHeading('Tue, Feb 9')).toBeVisible();
  });

  it('selects the last day of a chosen year', async () => {
    await launchAtStats({ sessions: [buildCompletedSession('2024-12-31 08:00')] });

    await chooseOption('2024');

    expect(getHeading('Dec 31, 2024')).toBeVisible();
    expect(screen.getByText('25 min · 1 session')).toBeVisible();
  });

  it('checks a chosen year that has fewer columns than the viewport', async () => {
    await launchAtStats({ sessions: [buildCompletedSession('2024-12-31 08:00')] });

    await chooseOption('2024');

    expect(screen.getByRole('radio', { name: '2024' })).toBeChecked();
  });
});

it('mounts only the months near the viewport of a ten-year grid', async () => {
  await launchAtStats({ sessions: [buildCompletedSession('2017-01-01 08:00')] });

  await scrollToOldestColumn();

  expect(listMountedMonths()).toEqual(['2017-01', '2017-02', '2017-03', '2017-04', '2017-05', '2017-06']);
});

it('has no Today button while today is visible', async () => {
  await launchAtStats();

  expect(queryButton('Today')).toBeNull();
});

describe('after a selection last spring', () => {
  async function selectSpringDay() {
    await scrollToOldestColumn();
    await touchCell('2026-04', 0, 0);
  }

  async function pressHomeGrid() {
    await openTab('Home');
    await pressButton(/^Last 12 weeks/);
  }

  beforeEach(async () => {
    await launchAtStats();
    await selectSpringDay();
  });

  it('selects today with the Today button', async () => {
    await pressButton('Today');

    expect(getHeading('Wed, Feb 10')).toBeVisible();
    expect(listMountedMonths()).toContain('2027-02');
  });

  it("opens on today from Home's grid", async () => {
    await pressHomeGrid();

    expect(getHeading('Wed, Feb 10')).toBeVisible();
    expect(listMountedMonths()).toContain('2027-02');
  });

  it("opens on today from Home's grid a second time", async () => {
    await pressHomeGrid();
    await selectSpringDay();

    await pressHomeGrid();

    expect(getHeading('Wed, Feb 10')).toBeVisible();
  });

  it('keeps its position when opened from the tab bar', async () => {
    await openTab('Home');

    await openTab('Stats');

    expect(getHeading('Apr 5, 2026')).toBeVisible();
    expect(getButton('Today')).toBeVisible();
  });
});
