import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createGoals } from '@/dev/scenarios/generateHistory';
import { buildCompletedSession, buildGoal } from '@/test/support/builders';

import { configureAppTests, launchOnboardedApp, relaunchApp } from './renderedApp';
import { getButton, getHeading, queryHeading } from './screenQueries';
import { chooseOption, enterText, openTab, pressButton } from './userActions';

configureAppTests();

const TWO_GOALS = [buildGoal(), buildGoal({ id: 'goal-2', title: 'Tax return' })];

async function launchAtGoals(options: Parameters<typeof launchOnboardedApp>[0] = { goals: TWO_GOALS }) {
  const device = await launchOnboardedApp(options);
  await openTab('Goals');
  return device;
}

async function chooseGoalOption(title: string, option: string) {
  await pressButton(`Options for ${title}`);
  await pressButton(option);
}

async function addGoalByDialog(title: string) {
  await pressButton('Add goal');
  await enterText('Goal', title);
  await pressButton('Add');
}

function listGoalTitles(): string[] {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

const getActiveGoal = () => screen.getByRole('radio', { checked: true });

describe('Goals', () => {
  it("shows each goal's focused time", async () => {
    await launchAtGoals({ goals: TWO_GOALS, sessions: [buildCompletedSession('2027-02-09 08:00', 90)] });

    expect(screen.getByRole('radio', { name: /^Study for exam, 1 h 30 min/ })).toBeVisible();
    expect(screen.getByRole('radio', { name: /^Tax return, Not started yet/ })).toBeVisible();
  });

  it('makes a tapped goal the active one', async () => {
    await launchAtGoals();

    await chooseOption(/^Tax return/);
    await openTab('Home');

    expect(getButton('Active goal: Tax return')).toBeVisible();
  });

  it('adds a goal with a trimmed title as the active one', async () => {
    await launchAtGoals();

    await addGoalByDialog('  Practice guitar ');

    expect(getActiveGoal()).toHaveAccessibleName('Practice guitar, Not started yet');
  });

  it('keeps the dialog and the text of a title that is too long', async () => {
    await launchAtGoals();
    await pressButton('Add goal');

    await enterText('Goal', 'a'.repeat(41));
    await pressButton('Add');

    expect(screen.getByRole('alert', { name: 'That’s 41 characters. Keep it to 40.' })).toBeVisible();
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('a'.repeat(41));
  });

  it('scrolls to a ninth goal when it is added', async () => {
    await launchAtGoals({ goals: createGoals(Array.from({ length: 8 }, (_, index) => `Goal ${index}`)) });
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    await addGoalByDialog('Ninth goal');

    expect(listGoalTitles()[0]).toBe('Ninth goal');
    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 });
  });

  it('says that an added title already exists', async () => {
    await launchAtGoals();

    await addGoalByDialog('tax return');

    expect(screen.getByRole('alert', { name: /^You already have “Tax return”/ })).toBeOnTheScreen();
    expect(listGoalTitles()).toEqual(['Tax return', 'Study for exam']);
  });

  it("rejects a rename to another goal's title, with the reason", async () => {
    await launchAtGoals();
    await chooseGoalOption('Study for exam', 'Rename');

    await enterText('Goal', 'Tax return');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'You already have a goal with that name.' })).toBeVisible();
  });

  it('keeps a new title after a relaunch', async () => {
    const device = await launchAtGoals();

    await chooseGoalOption('Study for exam', 'Rename');
    await enterText('Goal', 'Study for finals');
    await pressButton('Save');
    await relaunchApp(device);

    expect(getButton('Active goal: Study for finals')).toBeVisible();
  });

  it('lists an archived goal last, and activates the next one', async () => {
    await launchAtGoals();

    await chooseGoalOption('Study for exam', 'Archive');

    expect(listGoalTitles()).toEqual(['Tax return', 'Study for exam']);
    expect(getHeading('Archived')).toBeVisible();
    expect(getActiveGoal()).toHaveAccessibleName(/^Tax return/);
  });

  it('restores an archived goal', async () => {
    await launchAtGoals({ goals: [buildGoal({ archived: true })] });

    await chooseGoalOption('Study for exam', 'Restore');

    expect(queryHeading('Archived')).toBeNull();
    expect(getActiveGoal()).toHaveAccessibleName(/^Study for exam/);
  });

  it('keeps a goal when its deletion is cancelled', async () => {
    await launchAtGoals();

    await chooseGoalOption('Tax return', 'Delete');
    await pressButton('Cancel');

    expect(listGoalTitles()).toEqual(['Study for exam', 'Tax return']);
  });

  it('keeps the minutes of a deleted goal in Stats', async () => {
    await launchAtGoals({ goals: TWO_GOALS, sessions: [buildCompletedSession('2027-02-09 08:00')] });

    await chooseGoalOption('Study for exam', 'Delete');
    await pressButton('Delete');
    expect(listGoalTitles()).toEqual(['Tax return']);
    await openTab('Stats');

    expect(screen.getAllByTestId('goal-total')[0]).toHaveTextContent('(deleted goal)25 min');
    expect(screen.getByLabelText('25 total minutes')).toBeVisible();
  });

  it('offers a first goal after the last one is deleted', async () => {
    await launchAtGoals({ goals: [buildGoal()] });

    await chooseGoalOption('Study for exam', 'Delete');
    await pressButton('Delete');
    expect(getHeading('Add your first goal')).toBeVisible();
    await pressButton('Tidy up');

    expect(listGoalTitles()).toEqual(['Tidy up']);
  });

  it('mounts only the first rows of 500 goals', async () => {
    await launchAtGoals({ goals: createGoals(Array.from({ length: 500 }, (_, index) => `Goal ${index}`)) });

    expect(listGoalTitles()[0]).toBe('Goal 0');
    expect(listGoalTitles().length).toBeLessThan(50);
  });
});
