import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TOAST_DURATION_MS } from '@/components/ui/Toast';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { buildStreakSessions } from '@/test/support/builders';
import { takeLoggedErrors } from '@/test/support/testDevice';

import {
  advanceTime,
  configureAppTests,
  launchOnboardedApp,
  resumeApp,
  setCalendar,
  settleApp,
} from './renderedApp';
import { getButton, getHeading, queryHeading } from './screenQueries';
import { chooseOption, enterText, openTab, pickTime, pressButton } from './userActions';

jest.mock('expo-constants', () => ({ expoConfig: { name: 'Ahem', version: '1.2.3' } }));

configureAppTests();

async function launchAtSettings(options?: Parameters<typeof launchOnboardedApp>[0]) {
  const device = await launchOnboardedApp(options);
  await openTab('Settings');
  return device;
}

async function launchWithDeniedPermission() {
  const device = await launchAtSettings();
  device.services.notifier.permission = 'denied';
  await resumeApp(device, '2027-02-10 10:01');
  return device;
}

describe('nudges', () => {
  it('changes the character of the row and of the pending nudges', async () => {
    const { services } = await launchAtSettings();

    await pressButton('Character: Default');
    await chooseOption(/^Drill Sergeant/);

    expect(queryHeading('Who gets to nag you?')).toBeNull();
    expect(getButton('Character: Drill Sergeant')).toHaveTextContent(CHARACTER_SCRIPTS.sergeant.sample, {
      exact: false,
    });
    expect((await services.notifier.listPending())[0]?.title).toBe('Drill Sergeant');
  });

  it('schedules 8 distinct nudges a day in a 2-hour window', async () => {
    const device = await launchAtSettings();

    await chooseOption('Flood, 8 a day');
    await pressButton(/^Nudge hours/);
    await pickTime('Until', '11:00');
    await pressButton('Save');

    expect(new Set(await device.listPendingTimes('nudge', '2027-02-11')).size).toBe(8);
  });

  it.each([
    { windowEnd: '10:55', reason: 'The window must be at least 2 hours long.' },
    { windowEnd: '09:00', reason: 'The start and the end can’t be the same time.' },
  ])('rejects the window 09:00–$windowEnd and keeps the old one', async ({ windowEnd, reason }) => {
    setCalendar({ uses24hourClock: true });
    const device = await launchAtSettings();
    const nudgeTimes = await device.listPendingTimes('nudge');
    await pressButton(/^Nudge hours/);

    await pickTime('Until', windowEnd);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(reason);
    expect(await device.listPendingTimes('nudge')).toEqual(nudgeTimes);
  });

  it('keeps 09:00–21:00 after an attempt at 21:30–23:00', async () => {
    setCalendar({ uses24hourClock: true });
    await launchAtSettings({ settings: { windowEnd: '21:00' } });
    await pressButton(/^Nudge hours/);

    await pickTime('From', '21:30');
    await pickTime('Until', '23:00');
    await pressButton('Save');
    await pressButton('Close');

    expect(getButton('Nudge hours, 09:00 – 21:00')).toBeVisible();
  });

  it('shows the length of the edited window', async () => {
    await launchAtSettings({ settings: { windowEnd: '21:00' } });
    await pressButton(/^Nudge hours/);

    await pickTime('From', '21:30');

    expect(screen.getByText('A window of 23 h 30 min')).toBeOnTheScreen();
  });

  it('accepts a window that is invalid only between moving its two ends', async () => {
    await launchAtSettings();
    await pressButton(/^Nudge hours/);

    await pickTime('From', '21:00');
    await pickTime('Until', '02:00');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton(/^From, 9:00\sPM$/)).toBeOnTheScreen();
    expect(getButton(/^Until, 2:00\sAM, next day$/)).toBeOnTheScreen();
  });

  it('shows the time of the next nudge on a 24-hour clock', async () => {
    setCalendar({ uses24hourClock: true });
    const device = await launchAtSettings({ localTime: '2027-02-10 15:00' });

    const [nextNudgeTime] = await device.listPendingTimes('nudge');

    expect(screen.getByText(`Next nudge today at ${nextNudgeTime?.slice(11)}.`)).toBeVisible();
    expect(getButton('Nudge hours, 09:00 – 22:00')).toBeVisible();
  });

  it('explains that no nudge comes on a focused day', async () => {
    await launchAtSettings({ sessions: buildStreakSessions('2027-02-10', 1) });

    expect(screen.getByText(/^Today is done, so it stays quiet\. Next nudge tomorrow at 10:/)).toBeVisible();
  });

  it('explains that no nudge comes without the permission', async () => {
    await launchWithDeniedPermission();

    expect(screen.getByText('No nudges while notifications are off.')).toBeVisible();
  });
});

describe('notifications', () => {
  it('opens the system settings from the row of a denied permission', async () => {
    const { services } = await launchWithDeniedPermission();

    await pressButton('Permission, Off · Open Settings');

    expect(services.notifier.settingsOpenCount).toBe(1);
  });

  it('silences the pending nudges when Sound is turned off', async () => {
    const { services } = await launchAtSettings();

    fireEvent(screen.getByLabelText('Sound'), 'valueChange', false);
    await settleApp();

    expect(new Set((await services.notifier.listPending()).map(({ sound }) => sound))).toEqual(
      new Set([false]),
    );
  });

  it('sends a test nudge', async () => {
    const { services } = await launchAtSettings();

    await pressButton('Send a test nudge');

    expect(services.notifier.delivered).toMatchObject([{ kind: 'nudge', title: 'Ahem' }]);
    expect(screen.getByRole('alert', { name: /^Sent\./ })).toBeVisible();
  });

  it('removes the result of a test nudge after the toast duration', async () => {
    await launchAtSettings();
    await pressButton('Send a test nudge');

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('asks for the permission before a test nudge', async () => {
    await launchWithDeniedPermission();

    await pressButton('Send a test nudge');

    expect(screen.getByRole('alert', { name: /^Turn on notifications first/ })).toBeVisible();
  });
});

describe('information', () => {
  it("explains only this platform's widgets", async () => {
    await launchAtSettings();

    const instructions = screen.getAllByText(/^Touch and hold/).map((text) => text.props.children);
    expect(instructions).toEqual(
      Platform.select({
        ios: [expect.stringContaining('Home Screen, tap Edit'), expect.stringContaining('Lock Screen')],
        android: [expect.stringContaining('home screen, tap Widgets')],
      }),
    );
  });

  it("shows the app's name and version", async () => {
    await launchAtSettings();

    expect(screen.getByText('Ahem 1.2.3')).toBeVisible();
  });
});

describe('Erase all data', () => {
  async function typeConfirmation(text: string) {
    await pressButton('Erase all data');
    await enterText('Type ERASE to confirm', text);
  }

  it('stays disabled until the whole word is typed', async () => {
    await launchAtSettings();

    await typeConfirmation('ERAS');

    expect(getButton('Erase')).toBeDisabled();
  });

  it("accepts the word with the keyboard's trailing space", async () => {
    await launchAtSettings();

    await typeConfirmation('ERASE ');
    await pressButton('Erase');

    expect(getHeading('What are you putting off?')).toBeVisible();
  });

  it('says that nothing was erased when storage cannot be written', async () => {
    const { services } = await launchAtSettings();
    await typeConfirmation('ERASE');
    services.storage.remainingWriteCount = 0;

    await pressButton('Erase');

    expect(screen.getByRole('alert', { name: /^Nothing was erased/ })).toBeVisible();
    expect(takeLoggedErrors()).toEqual([
      'Writing the erase marker failed',
      'Removing the erase marker failed',
    ]);
  });
});
