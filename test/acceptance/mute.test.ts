import { screen } from '@testing-library/react-native';

import { buildStreakSessions } from '@/test/support/builders';

import { launchAtCommitmentSheet, launchWithEveningCommitment } from './commitmentActions';
import { configureAppTests, launchOnboardedApp, resumeApp } from './renderedApp';
import { getButton, getCharacterLine, listMomentLines, queryHeading } from './screenQueries';
import { openTab, pressButton } from './userActions';

configureAppTests();

async function muteForThreeDays() {
  await pressButton(/^Mute nudges/);
  await pressButton('3 days, Back Sat, Feb 13');
}

it('says that the streak is not protected', async () => {
  await launchAtCommitmentSheet();

  await pressButton(/^Mute nudges/);

  expect(screen.getByText(/^Your streak isn’t protected/)).toBeOnTheScreen();
});

it('says that it withdraws a promise', async () => {
  await launchWithEveningCommitment();
  await pressButton(/^Promised/);

  await pressButton(/^Mute nudges/);

  expect(screen.getByText('Muting withdraws your 8:00 PM promise.')).toBeOnTheScreen();
});

it('closes both sheets and shows on Home', async () => {
  await launchAtCommitmentSheet();

  await muteForThreeDays();

  expect(queryHeading(/When, then|Mute nudges/)).toBeNull();
  expect(getButton('Muted')).toBeVisible();
  expect(listMomentLines('muted')).toContain(getCharacterLine());
});

it('still shows on Home beside a later promise', async () => {
  await launchAtCommitmentSheet();
  await muteForThreeDays();

  await pressButton('Muted');
  await pressButton(/^I’ll start at/);

  expect(getButton('Muted · Promised 10:15 AM')).toBeVisible();
});

it('ends from Home', async () => {
  const device = await launchAtCommitmentSheet();
  await muteForThreeDays();

  await pressButton('Muted');
  await pressButton(/^Unmute/);

  expect(await device.listPendingTimes('nudge', '2027-02-10')).toHaveLength(4);
});

it('ends from Home on a focused day', async () => {
  const device = await launchOnboardedApp({
    sessions: buildStreakSessions('2027-02-10', 1),
    settings: { muteEndDate: '2027-02-13' },
  });

  await pressButton('Unmute');

  expect(await device.listPendingTimes('nudge', '2027-02-11')).toHaveLength(4);
});

it('starts from Settings, which shows its end and the next nudge', async () => {
  await launchOnboardedApp();
  await openTab('Settings');

  await muteForThreeDays();

  expect(getButton('Unmute, Muted until Sat, Feb 13')).toBeVisible();
  expect(screen.getByText(/^Next nudge on Sat, Feb 13 at 10:/)).toBeVisible();
});

it('leaves Home when its days are over', async () => {
  const device = await launchOnboardedApp({ settings: { muteEndDate: '2027-02-13' } });

  await resumeApp(device, '2027-02-13 00:00');

  expect(getButton('Not now')).toBeVisible();
});
