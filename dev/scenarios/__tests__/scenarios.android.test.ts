import { getUserDate } from '@/domain/time/userDate';
import { GOALS_RECORD } from '@/store/persistence/recordDefinitions';
import { readRecord } from '@/store/persistence/records';
import { NEW_YORK } from '@/test/support/builders';
import { TestDevice } from '@/test/support/testDevice';

import { loadScenario } from '../scenarios';

it.each([
  ['one-week', '2027-02-03'],
  ['onboarded', '2027-02-10'],
] as const)('creates the goals of %s on %s', async (name, expectedDate) => {
  const { storage } = new TestDevice().services;

  await loadScenario(storage, name, { today: '2027-02-10', timeZone: NEW_YORK, seed: 'seed' });

  const { goals } = (await readRecord(storage, GOALS_RECORD)).data;
  const creationDates = goals.map((goal) => getUserDate(new Date(goal.createdAt!), NEW_YORK, 0));
  expect(new Set(creationDates)).toEqual(new Set([expectedDate]));
});
