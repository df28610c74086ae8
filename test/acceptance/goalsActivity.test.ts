import { screen } from '@testing-library/react-native';

import { buildGoal, buildStreakSessions } from '@/test/support/builders';
import { takeLoggedErrors, TestDevice } from '@/test/support/testDevice';

import fixture from '../fixtures/storage-format-1.json';
import { configureAppTests, launchApp, launchOnboardedApp } from './renderedApp';
import { completeSession, openTab, pressButton } from './userActions';

configureAppTests();

const goals = [buildGoal(), buildGoal({ id: 'taxes', title: 'Tax return' })];
const getExamCard = () => screen.getByRole('radio', { name: /^Study for exam/ });
const queryRemark = () => screen.queryByRole('group', { name: /^Default: / });

it.each([
  ['2027-02-10', '50 min · worked today, 2 of the last 7 days'],
  ['2027-02-09', '50 min · yesterday, 2 of the last 7 days'],
  ['2027-02-04', '50 min · 6 days ago, 1 of the last 7 days'],
  ['2027-02-03', '50 min · untouched for 7 days'],
])('describes a goal that was last worked on %s', async (lastDate, expectedText) => {
  await launchOnboardedApp({ sessions: buildStreakSessions(lastDate, 2) });

  await openTab('Goals');

  expect(getExamCard()).toHaveAccessibleName(`Study for exam, ${expectedText}`);
});

it('remarks on the neglected goal', async () => {
  await launchOnboardedApp({ goals, sessions: buildStreakSessions('2027-02-01', 1) });

  await openTab('Goals');

  expect(queryRemark()).toHaveTextContent(/“Tax return/);
});

it('makes no remark when every goal is recent', async () => {
  await launchOnboardedApp({ sessions: buildStreakSessions('2027-02-04', 1) });

  await openTab('Goals');

  expect(queryRemark()).toBeNull();
});

it('opens the setup sheet for the goal of a play button', async () => {
  await launchOnboardedApp({ goals });
  await openTab('Goals');

  await pressButton('Focus on Tax return');

  expect(screen.getByRole('radio', { name: 'Tax return' })).toBeChecked();
});

it('shows a session that was finished after its month was read', async () => {
  const device = await launchOnboardedApp();
  await openTab('Goals');
  await openTab('Home');
  await completeSession(device);
  await pressButton('Continue');

  await openTab('Goals');

  expect(getExamCard()).toHaveAccessibleName('Study for exam, 25 min · worked today, 1 of the last 7 days');
});

describe('with data of format 1', () => {
  let storage;

  beforeEach(async () => {
    const device = new TestDevice();
    storage = device.services.storage;
    // Without its focus record, the fixture opens on Home.
    for (const [key, value] of Object.entries(fixture).filter(([key]) => key !== 'ahem:focus')) {
      await storage.setItem(key, JSON.stringify(value));
    }
    await launchApp(device);
    storage.shouldFailRead = (key) => key === 'ahem:sessions:2027-01';
    await openTab('Goals');
    expect(takeLoggedErrors()).toEqual(['Backfilling lastDateByGoalId failed']);
  });

  it('states no last date and makes no remark before the backfill succeeds', () => {
    expect(getExamCard()).toHaveAccessibleName('Study for exam, 25 min');
    expect(queryRemark()).toBeNull();
  });

  it('repeats a failed backfill at the next visit', async () => {
    storage.shouldFailRead = () => false;
    await openTab('Home');

    await openTab('Goals');

    expect(getExamCard()).toHaveAccessibleName('Study for exam, 25 min · untouched for 12 days');
  });
});
