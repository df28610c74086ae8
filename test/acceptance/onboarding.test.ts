import { screen } from '@testing-library/react-native';

import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { hangNextCall } from '@/test/support/hangNextCall';
import { TestDevice } from '@/test/support/testDevice';

import { configureAppTests, launchApp, relaunchApp, setCalendar } from './renderedApp';
import { getButton, getCharacterLine, getHeading, listAnnouncements } from './screenQueries';
import { chooseOption, completeOnboarding, enterText, pickTime, pressButton } from './userActions';

configureAppTests();

async function launchAtCharacterStep() {
  const device = await launchApp();
  await enterText('Goal', 'Tax return');
  await pressButton('Next');
  return device;
}

async function launchAtScheduleStep() {
  await launchAtCharacterStep();
  await pressButton('Next');
}

it('accepts a title of 40 emoji', async () => {
  await launchApp();

  await completeOnboarding('👩‍💻'.repeat(40));

  expect(getButton(`Active goal: ${'👩‍💻'.repeat(40)}`)).toBeVisible();
});

it.each([
  { description: '41 letters', title: 'a'.repeat(41), reason: 'That’s 41 characters. Keep it to 40.' },
  { description: 'spaces only', title: '   ', reason: 'Give your goal a name.' },
])('rejects a title of $description, and shows and announces the reason', async ({ title, reason }) => {
  await launchApp();

  await enterText('Goal', title);
  await pressButton('Next');

  expect(screen.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeVisible();
  expect(screen.getByRole('alert', { name: reason })).toBeVisible();
  expect(listAnnouncements()).toContain(reason);
});

it('fills in the title from a suggestion', async () => {
  await launchApp();

  await pressButton('Tidy up');

  expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Tidy up');
});

it('shows a sample line of each character', async () => {
  await launchAtCharacterStep();

  expect(screen.getAllByRole('radio')).toHaveLength(6);
  for (const { sample } of Object.values(CHARACTER_SCRIPTS)) expect(screen.getByText(sample)).toBeVisible();
});

it('has the chosen character tease the goal', async () => {
  await launchAtCharacterStep();

  await chooseOption(/^Cold Boss/);

  expect(getCharacterLine()).toContain('Tax return');
  expect(CHARACTER_SCRIPTS.boss.moments.goalEntered).toContain(
    getCharacterLine().replace('Tax return', '{{goal}}'),
  );
});

it('asks when the user could actually start', async () => {
  await launchAtScheduleStep();

  expect(getHeading('When could you actually start?')).toBeVisible();
});

it.each(['Quiet', 'Normal', 'Flood'])(
  "shows the times of the day's real nudges on the timeline of %s",
  async (name) => {
    setCalendar({ uses24hourClock: true });
    const device = await launchAtCharacterStep();
    await pressButton('Next');
    await chooseOption(new RegExp(`^${name}`));
    await pickTime('From', '12:00');
    const timelineLabel = screen.getByRole('img', { name: /^A day’s nudges/ }).props['aria-label'];

    await pressButton('Next');
    await pressButton('Allow notifications');

    const times = (await device.listPendingTimes('nudge', '2027-02-10')).map((time) => time.slice(11));
    expect(timelineLabel).toBe(`A day’s nudges: ${times.join(', ')}`);
  },
);

it('keeps the input of each step on Back', async () => {
  await launchAtCharacterStep();
  await chooseOption(/^Cold Boss/);
  await pressButton('Next');
  await chooseOption(/^Flood/);
  await pressButton('Next');

  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /^Flood/ })).toBeChecked();
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /^Cold Boss/ })).toBeChecked();
  await pressButton('Back');
  expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Tax return');
});

it('does not continue with a window under 2 hours', async () => {
  await launchAtScheduleStep();

  await pickTime('Until', '10:55');

  expect(screen.getByRole('alert', { name: 'The window must be at least 2 hours long.' })).toBeVisible();
  expect(getButton('Next')).toBeDisabled();
});

it('schedules nudges with the chosen character, frequency and window', async () => {
  const device = await launchAtCharacterStep();
  await chooseOption(/^Cold Boss/);
  await pressButton('Next');
  await chooseOption(/^Quiet/);
  await pickTime('From', '20:00');
  await pressButton('Next');

  await pressButton('Allow notifications');

  expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual([
    expect.stringContaining(' 20:'),
    expect.stringContaining(' 21:'),
  ]);
  expect((await device.services.notifier.listPending())[0]?.title).toBe('Cold Boss');
});

it('finishes without the system prompt on Not now', async () => {
  const device = new TestDevice();
  device.services.notifier.permission = 'undetermined';
  await launchApp(device);

  await completeOnboarding('Tax return', 'Not now');

  expect(device.services.notifier.permission).toBe('undetermined');
  expect(getButton(/^Nudges are off/)).toBeVisible();
});

it('finishes on Not now while the permission request hangs', async () => {
  hangNextCall(await launchApp(), 'notifier.requestPermission');
  await completeOnboarding('Tax return');

  await pressButton('Not now');

  expect(getButton('Start now')).toBeVisible();
});

it('starts again after a kill before its last step', async () => {
  const device = await launchAtCharacterStep();

  await relaunchApp(device);

  expect(getHeading('What are you putting off?')).toBeVisible();
});
