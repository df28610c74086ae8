import { screen } from '@testing-library/react-native';

import { createGoals } from '@/dev/scenarios/generateHistory';

import { configureAppTests, launchOnboardedApp } from './renderedApp';
import { listAnnouncements, queryButton } from './screenQueries';
import { openTab, pressButton } from './userActions';

configureAppTests();

it('labels the Sound switch with the prop that the native switch reads', async () => {
  await launchOnboardedApp();

  await openTab('Settings');

  expect(screen.getByLabelText('Sound')).toHaveProp('accessibilityLabel', 'Sound');
});

it('hides the setup sheet while the goal picker covers it', async () => {
  await launchOnboardedApp({ goals: createGoals(['Study', 'Taxes', 'Guitar', 'Spanish']) });
  await pressButton('Start now');

  await pressButton('All goals');

  expect(queryButton('Start')).toBeNull();
});

it('speaks the duration after a step of the stepper', async () => {
  await launchOnboardedApp();
  await pressButton('Start now');

  await pressButton('Increase duration');

  expect(listAnnouncements()).toContain('30 minutes');
});

it('speaks the day after Previous day', async () => {
  await launchOnboardedApp();
  await openTab('Stats');

  await pressButton('Previous day');

  expect(listAnnouncements()).toContain('Tuesday, February 9, 2027: No focus');
});
