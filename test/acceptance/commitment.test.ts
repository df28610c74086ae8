import { screen } from '@testing-library/react-native';

import { addDays, listDates } from '@/domain/time/localDate';
import { buildStreakSessions, parseLocalTime } from '@/test/support/builders';
import { parseNudge } from '@/test/support/parseNudge';
import { createOnboardedDevice, launchOnboardedDevice } from '@/test/support/testDevice';

import { launchAtCommitmentSheet, launchWithEveningCommitment } from './commitmentActions';
import { configureAppTests, launchApp, launchOnboardedApp, resumeApp, setCalendar } from './renderedApp';
import {
  getButton,
  getCharacterLine,
  getHeading,
  getSceneMood,
  listMomentLines,
  queryButton,
} from './screenQueries';
import { enterText, pressButton } from './userActions';

configureAppTests();

async function pickAnotherTime(time: string) {
  await pressButton('Another time');
  await enterText('Time (24-hour)', time);
  await pressButton('Done');
}

describe('Not now', () => {
  it('is absent on a focused day', async () => {
    await launchOnboardedApp({ sessions: buildStreakSessions('2027-02-10', 1) });

    expect(queryButton('Not now')).toBeNull();
  });

  it('on a nudge opens the sheet from a cold start', async () => {
    const device = await launchOnboardedDevice();
    await device.kill();
    device.services.notifier.respond(device.setTime('2027-02-10 11:00')[0], 'postpone');

    await launchApp(device);

    expect(getHeading('When, then?')).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  it.each([
    ['In 15 minutes', '10:15'],
    ['In 1 hour', '11:00'],
    ['Tonight', '20:00'],
  ])('turns %s into a nudge that names %s on a 24-hour clock', async (option, time) => {
    setCalendar({ uses24hourClock: true });
    const device = await launchAtCommitmentSheet();

    await pressButton(option);
    await pressButton(`I’ll start at ${time}`);

    expect((await device.listPendingTimes('nudge'))[0]).toBe(`2027-02-10 ${time}`);
    expect((await device.services.notifier.listPending())[0].body).toContain(time);
  });

  it.each([
    ['08:00', '8:00 AM has already passed today. Pick a later time.'],
    ['23:55', 'That’s too late to finish a session today. Pick 11:54 PM or earlier.'],
  ])('rejects %s with the reason', async (time, reason) => {
    await launchAtCommitmentSheet();

    await pickAnotherTime(time);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getButton(/^I’ll start at/)).toBeDisabled();
  });

  it('offers the latest possible time when no option fits', async () => {
    await launchAtCommitmentSheet({ localTime: '2027-02-10 23:45' });

    expect(getButton('I’ll start at 11:54 PM')).toBeEnabled();
  });

  it('shows the offered time in its row when no option fits', async () => {
    await launchAtCommitmentSheet({ localTime: '2027-02-10 23:45' });

    expect(getButton('Another time, 11:54 PM')).toBeOnTheScreen();
  });

  it("offers no time in the date's last minutes", async () => {
    await launchAtCommitmentSheet({ localTime: '2027-02-10 23:54' });

    expect(screen.getByText(/^Today is almost over/)).toBeOnTheScreen();
    expect(queryButton(/^(In 1|Tonight|Another time|I’ll start)/)).toBeNull();
  });

  it('moves In 15 minutes with the clock', async () => {
    const device = await launchAtCommitmentSheet();

    await resumeApp(device, '2027-02-10 12:00');

    expect(getButton('I’ll start at 12:15 PM')).toBeEnabled();
  });

  it('promises a picked time for the new date after it stayed open overnight', async () => {
    const device = await launchAtCommitmentSheet();
    await pickAnotherTime('18:30');
    await resumeApp(device, '2027-02-11 09:00');

    await pressButton('I’ll start at 6:30 PM');

    expect((await device.listPendingTimes('nudge'))[0]).toBe('2027-02-11 18:30');
  });

  it('offers to turn notifications on', async () => {
    const device = await createOnboardedDevice();
    device.services.notifier.permission = 'undetermined';
    await launchApp(device);
    await pressButton('Not now');

    await pressButton('Turn on');

    expect(device.services.notifier.permission).toBe('granted');
  });

  it('warns that a new time breaks a due promise, which cannot be withdrawn', async () => {
    await resumeApp(await launchWithEveningCommitment(), '2027-02-10 20:01');

    await pressButton('Promised 8:00 PM');

    expect(screen.getByText('A new time breaks your 8:00 PM promise.')).toBeOnTheScreen();
    expect(queryButton(/^Withdraw/)).toBeNull();
  });

  it('counts the kept promises among the last 5', async () => {
    const device = await launchOnboardedDevice();
    for (const [dateIndex, date] of listDates('2027-02-10', 6).entries()) {
      device.actions.makeCommitment(parseLocalTime(`${date} 20:00`));
      if (dateIndex < 4) await device.completeTimer(25);
      await device.resumeAt(`${addDays(date, 1)} 10:00`);
    }
    await device.kill();
    device.services.notifier.respond(device.setTime('2027-02-16 11:00')[0], 'postpone');

    await launchApp(device);

    expect(screen.getByText('You kept 3 of your last 5 promises.')).toBeOnTheScreen();
  });

  it('recalls a broken promise', async () => {
    await resumeApp(await launchWithEveningCommitment(), '2027-02-11 09:00');

    await pressButton('Not now');

    expect(screen.getByText('You broke your last promise.')).toBeOnTheScreen();
  });
});

describe('a promise on Home', () => {
  it('is named by the watching character', async () => {
    setCalendar({ uses24hourClock: true });

    await launchWithEveningCommitment();

    expect(listMomentLines('commitmentPending', { time: '20:00' })).toContain(getCharacterLine());
    expect(getSceneMood()).toBe('watching');
  });

  it.each([
    ['20:00', 'commitmentDue', 'alarmed'],
    ['20:16', 'commitmentBroken', 'nagging'],
  ])('at %s has a %s line and the %s mood', async (time, listName, mood) => {
    await resumeApp(await launchWithEveningCommitment(), `2027-02-10 ${time}`);

    expect(parseNudge(getCharacterLine())).toMatchObject({
      listName,
      values: { time: expect.stringMatching(/^8:00/) },
    });
    expect(getSceneMood()).toBe(mood);
  });

  it('can be changed', async () => {
    await launchWithEveningCommitment();

    await pressButton('Promised 8:00 PM');
    await pressButton('I’ll start at 10:15 AM');

    expect(getButton('Promised 10:15 AM')).toBeVisible();
  });

  it('can be withdrawn', async () => {
    await launchWithEveningCommitment();

    await pressButton('Promised 8:00 PM');
    await pressButton(/^Withdraw promise/);

    expect(getButton('Not now')).toBeVisible();
  });
});
