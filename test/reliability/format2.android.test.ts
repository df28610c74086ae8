import {
  FOCUS_RECORD,
  getMonthRecord,
  GOALS_RECORD,
  NUDGES_RECORD,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
} from '@/store/persistence/recordDefinitions';
import { isObject } from '@/store/persistence/json';
import { readRecord } from '@/store/persistence/records';
import { configureDeviceTests, TestDevice } from '@/test/support/testDevice';

import fixture from '../fixtures/storage-format-2.json';

configureDeviceTests();

// To cover every field, the fixture has a session, a break and a completion at once, which the app never stores.
// These tests compare with `toMatchObject`, because later formats add fields.
const DEFINITIONS = [
  SETTINGS_RECORD,
  GOALS_RECORD,
  FOCUS_RECORD,
  STATISTICS_RECORD,
  NUDGES_RECORD,
  getMonthRecord('2027-01'),
  getMonthRecord('2027-02'),
];

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice('2027-02-02 09:30');
  Object.entries(fixture).forEach(([key, value]) =>
    device.services.storage.values.set(key, JSON.stringify(value)),
  );
});

function listDefaultFields(data, defaultData): string[] {
  return Object.keys(data).flatMap((name) => {
    if (JSON.stringify(data[name]) === JSON.stringify(defaultData[name])) return name;
    return isObject(defaultData[name]) ? listDefaultFields(data[name], defaultData[name]) : [];
  });
}

describe.each(DEFINITIONS)('$key of format 2', (definition) => {
  const { data } = fixture[definition.key];

  it('has no field at its default, so a reset would show', () => {
    expect(listDefaultFields(data, definition.defaultData)).toEqual([]);
  });

  it('is read whole', async () => {
    expect(await readRecord(device.services.storage, definition)).toMatchObject({
      data,
      corruptRecord: null,
    });
  });
});

it('opens data of format 2 whole, with no notice', async () => {
  const { dayStats, minutesByGoalId, lastDateByGoalId } = fixture['ahem:statistics'].data;
  const { shownLineIds, scheduledNudges } = fixture['ahem:nudges'].data;

  await device.launch();

  expect(device.state).toMatchObject({
    loadStatus: 'ready',
    corruptRecordNames: [],
    writeFailure: null,
    settings: fixture['ahem:settings'].data,
    goalList: fixture['ahem:goals'].data,
    ...fixture['ahem:focus'].data,
    journal: [],
    statistics: { dayStats, minutesByGoalId, lastDateByGoalId },
    shownLineIds,
    scheduledNudges: expect.arrayContaining(scheduledNudges),
  });
  expect(device.listStoredSessions()).toHaveLength(5);
});
