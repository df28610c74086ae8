import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createGoals } from '@/dev/scenarios/generateHistory';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import type { NotificationPermission } from '@/services/notifier/notifier';
import { buildStreakSessions } from '@/test/support/builders';
import { createOnboardedDevice } from '@/test/support/testDevice';

import {
  advanceTime,
  configureAppTests,
  launchApp,
  launchOnboardedApp,
  resumeApp,
  settleApp,
} from './renderedApp';
import {
  getButton,
  getCharacterLine,
  getHeading,
  getTab,
  listHomeGridLevels,
  listMomentLines,
  queryButton,
} from './screenQueries';
import { chooseOption, openTab, pressButton } from './userActions';

configureAppTests();

describe('progress', () => {
  it('shows the days toward the next rank, and reads the grid as one summary', async () => {
    await launchOnboardedApp({ sessions: buildStreakSessions('2027-02-09', 4) });

    expect(screen.getByText('4 / 7 days')).toBeVisible();
    expect(getButton('Last 12 weeks: 4 focused days, 100 minutes')).toBeVisible();
  });

  it('shows the top rank as finished', async () => {
    await launchOnboardedApp({ sessions: buildStreakSessions('2027-02-09', 100) });

    expect(screen.getByTestId('rank-name')).toHaveTextContent('Action Itself');
    expect(screen.getByText('Top rank')).toBeVisible();
  });

  it('starts a new day at midnight while it stays open, and keeps the streak', async () => {
    await launchOnboardedApp({
      localTime: '2027-02-10 23:59',
      sessions: buildStreakSessions('2027-02-10', 3),
    });
    const levels = listHomeGridLevels();

    await advanceTime(60_000);

    expect(screen.getByTestId('today-minutes')).toHaveTextContent('0');
    expect(screen.getByTestId('current-streak')).toHaveTextContent('3');
    expect(listHomeGridLevels()).toEqual([...levels, 0]);
  });
});

describe('navigation', () => {
  it('changes the active goal in a sheet', async () => {
    await launchOnboardedApp({ goals: createGoals(['Study for exam', 'Tax return']) });

    await pressButton('Active goal: Study for exam');
    await chooseOption(/^Tax return/);

    expect(getButton('Active goal: Tax return')).toBeVisible();
  });

  it('opens Stats from the grid', async () => {
    await launchOnboardedApp();

    await pressButton(/^Last 12 weeks/);

    expect(getHeading('Stats')).toBeVisible();
  });

  it('returns to Home on a widget tap', async () => {
    await launchOnboardedApp();
    await openTab('Goals');

    act(() => {
      for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls)
        listener({ url: 'ahem://' });
    });
    await settleApp();

    expect(getTab('Home')).toBeSelected();
  });
});

describe('character line', () => {
  it('stays the same across a re-render', async () => {
    const device = await launchOnboardedApp();
    const line = getCharacterLine();

    await openTab('Goals');
    await openTab('Home');
    await resumeApp(device, '2027-02-10 10:20');

    expect(getCharacterLine()).toBe(line);
  });

  it('changes on a tap', async () => {
    await launchOnboardedApp();
    const line = getCharacterLine();

    await pressButton(/^Default:/);

    expect(getCharacterLine()).not.toBe(line);
  });

  it('shows a line that fits the hour while today is not focused', async () => {
    await launchOnboardedApp({ localTime: '2027-02-10 21:00' });

    const { any, evening } = CHARACTER_SCRIPTS.default.nudges;
    expect([...listMomentLines('goalPending'), ...any, ...evening]).toContain(getCharacterLine());
  });

  it.each([
    { moment: 'todayDone', lastFocusedDate: '2027-02-10' },
    { moment: 'streakBroken', lastFocusedDate: '2027-02-08' },
  ] as const)('is a $moment line after focus on $lastFocusedDate', async ({ moment, lastFocusedDate }) => {
    await launchOnboardedApp({ sessions: buildStreakSessions(lastFocusedDate, 1) });

    expect(listMomentLines(moment)).toContain(getCharacterLine());
  });
});

describe('permission banner', () => {
  const BANNER = 'Nudges are off. Enable notifications in Settings.';

  async function launchWithPermission(permission: NotificationPermission) {
    const device = await createOnboardedDevice();
    device.services.notifier.permission = permission;
    return launchApp(device);
  }

  it('opens the system settings when the permission is denied', async () => {
    const device = await launchWithPermission('denied');

    await pressButton(BANNER);

    expect(device.services.notifier.settingsOpenCount).toBe(1);
  });

  it('shows the system prompt when the app has never asked', async () => {
    const device = await launchWithPermission('undetermined');

    await pressButton(BANNER);

    expect(device.services.notifier.permission).toBe('granted');
    expect(queryButton(BANNER)).toBeNull();
  });

  it('disappears on the return from the system settings', async () => {
    const device = await launchWithPermission('denied');
    device.services.notifier.permission = 'granted';

    await resumeApp(device, '2027-02-10 10:01');

    expect(queryButton(BANNER)).toBeNull();
  });
});
