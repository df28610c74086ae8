import { screen, within } from '@testing-library/react-native';

import { DAY_START_HOURS, type DayStartHour, getUserDate } from '@/domain/time/userDate';
import { SESSIONS_KEY_PREFIX } from '@/store/persistence/recordDefinitions';
import { FakeStorage } from '@/test/fakes/fakeStorage';
import { buildCompletedSession, buildGoal, buildStreakSessions, NEW_YORK } from '@/test/support/builders';
import { takeLoggedErrors } from '@/test/support/testDevice';

import { configureAppTests, launchOnboardedApp } from './renderedApp';
import { getButton, getHeading } from './screenQueries';
import { HISTORY, launchAtStats } from './statsActions';
import { openTab, pressButton, pressControl } from './userActions';

configureAppTests();

it("shows a day's date, duration and session count", async () => {
  await launchAtStats();

  await pressButton('Previous day');

  expect(getHeading('Tue, Feb 9')).toBeVisible();
  expect(screen.getByText('1 h 10 min · 2 sessions')).toBeVisible();
});

it("lists a day's sessions, a deleted goal included", async () => {
  await launchAtStats();

  await pressButton('Previous day');

  expect(screen.root).toHaveTextContent(/Study for exam8:00\sAM25 min\(deleted goal\)2:00\sPM45 min/);
});

it('lists another day of the same month with no storage read', async () => {
  const { services } = await launchAtStats({ sessions: buildStreakSessions('2027-02-09', 4) });
  services.storage.shouldFailRead = () => true;

  await pressButton('Previous day');

  expect(screen.getAllByTestId('session-row')).toHaveLength(1);
});

it('does not truncate a long goal title', async () => {
  const title = 'Finish the second chapter of the thesis!';
  await launchAtStats({ ...HISTORY, goals: [buildGoal({ title })] });

  await pressButton('Previous day');

  const [row] = screen.getAllByTestId('session-row');
  expect(within(row!).getByText(title)).not.toHaveProp('numberOfLines');
});

it('steps to the next day', async () => {
  await launchAtStats();
  await pressButton('Previous day');

  await pressButton('Next day');

  expect(getHeading('Wed, Feb 10')).toBeVisible();
});

it('disables Next day on today', async () => {
  await launchAtStats();

  expect(getButton('Next day')).toBeDisabled();
});

describe("a session's start", () => {
  /** Returns the row of a 25-minute session, in the list of the date that it counts for. */
  async function showSessionRow(startTime: string, dayStartHour: DayStartHour) {
    const session = buildCompletedSession(startTime);
    const localDate = getUserDate(new Date(session.endAt), NEW_YORK, dayStartHour);
    await launchAtStats({ sessions: [{ ...session, localDate }], settings: { dayStartHour } });
    if (localDate === '2027-02-09') await pressButton('Previous day');
    return screen.getByTestId('session-row');
  }

  it('reads as the evening before for 23:50 to 00:15', async () => {
    expect(await showSessionRow('2027-02-09 23:50', 0)).toHaveTextContent(
      /11:50\sPM.*Began the evening before$/,
    );
  });

  it.each(DAY_START_HOURS.slice(1))(
    'has no note for 23:50 to 00:15 with dayStartHour %i',
    async (dayStartHour) => {
      expect(await showSessionRow('2027-02-09 23:50', dayStartHour)).toHaveTextContent(/11:50\sPM.*25 min$/);
    },
  );

  it('names the calendar date between midnight and dayStartHour', async () => {
    expect(await showSessionRow('2027-02-10 01:00', 4)).toHaveTextContent(/1:00\sAM.*Began Wed, Feb 10$/);
  });

  it('has no note for a morning session that spans dayStartHour', async () => {
    expect(await showSessionRow('2027-02-10 03:50', 4)).toHaveTextContent(/3:50\sAM.*25 min$/);
  });

  it('names the calendar date after a pause of several days', async () => {
    await launchAtStats({
      sessions: [{ ...buildCompletedSession('2027-02-07 21:00'), localDate: '2027-02-10' }],
    });

    expect(screen.getByText('Began Sun, Feb 7')).toBeVisible();
  });
});

/** Opens Stats on a day with one session, after `breakStorage` has made its month fail to read. */
async function openUnreadableDay(breakStorage: (storage: FakeStorage) => unknown) {
  const { storage } = (await launchOnboardedApp({ sessions: [buildCompletedSession('2027-02-10 08:00')] }))
    .services;
  breakStorage(storage);
  await openTab('Stats');
  expect(takeLoggedErrors()).toContain('Reading the sessions of 2027-02 failed');
  return storage;
}

describe('a failed read', () => {
  let storage: FakeStorage;
  const pressRetry = () => pressControl(screen.getByRole('button', { name: 'Retry' }));

  beforeEach(async () => {
    storage = await openUnreadableDay((fakeStorage) => (fakeStorage.shouldFailRead = () => true));
  });

  it('is reported by one notice', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Part of your history didn’t load.');
  });

  it('leaves a note in each card that needs the month', () => {
    expect(screen.getAllByText(/^Ahem couldn’t/).map((note) => note.props.children)).toEqual([
      'Ahem couldn’t read this day’s sessions.',
      'Ahem couldn’t split this week by goal.',
      'Ahem couldn’t read the last 12 weeks.',
    ]);
  });

  it("leaves the week's total right", () => {
    expect(screen.getByTestId('week-total')).toHaveTextContent('25 min');
  });

  it('shows the sessions when Retry succeeds', async () => {
    storage.shouldFailRead = () => false;

    await pressRetry();

    expect(screen.getByTestId('session-row')).toHaveTextContent(/8:00\sAM/);
  });

  it('clears the notice and every note when Retry succeeds', async () => {
    storage.shouldFailRead = () => false;

    await pressRetry();

    expect(screen.queryByText(/^Ahem couldn’t|didn’t load/)).toBeNull();
  });

  it('shows a toast when Retry fails', async () => {
    await pressRetry();

    expect(screen.getByRole('alert', { name: /^Still no luck/ })).toBeOnTheScreen();
    expect(takeLoggedErrors()).toContain('Reading the sessions of 2027-02 failed');
  });
});

it('asks for an update when the month has a newer format', async () => {
  await openUnreadableDay((storage) =>
    storage.values.set(`${SESSIONS_KEY_PREFIX}2027-02`, JSON.stringify({ formatVersion: 99, data: {} })),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/^Ahem needs an update/);
});
