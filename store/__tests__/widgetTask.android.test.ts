import { AppRegistry, NativeModules } from 'react-native';

import { buildWidgetTimeline } from '@/domain/progress/widgetTimeline';
import { IDLE_TIMER } from '@/domain/sessions/timer';
import { scheduleWidgetRefresh } from '@/modules/android-receivers';
import { loadWidgetBridge } from '@/services/platformModules';
import { SERVICE_TIMEOUT_MS } from '@/services/timeouts';
import { FakeStorage } from '@/test/fakes/fakeStorage';
import { buildRunningSession, buildUserData, NEW_YORK, parseLocalTime } from '@/test/support/builders';
import { listTexts } from '@/widgets/__tests__/viewTree';

import { writeEraseMarker } from '../persistence/erase';
import {
  FOCUS_RECORD,
  GOALS_RECORD,
  NUDGES_RECORD,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
} from '../persistence/recordDefinitions';
import { writeRecord } from '../persistence/records';
import { readWidgetTimeline } from '../readWidgetTimeline';

jest.mock('@/modules/android-receivers');

const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [] };
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const warn = jest.spyOn(console, 'warn').mockImplementation();

let storage;
let timeZone;
let widgetBridge;

// Storage is as the app leaves it when it is killed during a session from 14:00 to 14:25. It is now 14:30.
beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: parseLocalTime('2027-02-10 14:30') });
  timeZone = NEW_YORK;
  storage = new FakeStorage();
  const timer = {
    ...IDLE_TIMER,
    activeSession: buildRunningSession('2027-02-10 14:00'),
    endDate: '2027-02-10',
  };
  await writeRecord(storage, SETTINGS_RECORD, buildUserData().settings);
  await writeRecord(storage, FOCUS_RECORD, { ...FOCUS_RECORD.defaultData, timer });
  const clock = { getNow: () => new Date(), getTimeZone: () => timeZone };
  widgetBridge = loadWidgetBridge(clock, () => readWidgetTimeline(storage, clock));
});

/** Runs the headless task as Android does, and returns the text that it drew, or null if it drew nothing. */
async function runTask(widgetAction = 'WIDGET_UPDATE') {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction, widgetName: 'StreakWidget', widgetId: 1, width: 160, height: 160 });
  return drawWidgetById.mock.lastCall ? listTexts(drawWidgetById.mock.lastCall[0].light) : null;
}

/** Publishes what the app does after Give up, and leaves the session in storage. */
function publishWithoutSession() {
  return widgetBridge.publish(buildWidgetTimeline(buildUserData(), new Date(), timeZone));
}

it.each([
  ['2027-02-10 14:30', ['1', 'Done today']],
  ['2027-02-11 00:10', ['1', 'Not yet today']],
  ['2027-02-12 00:10', ['0', 'Not yet today']],
])('credits the stored session without the app at %s', async (localTime, expectedTexts) => {
  jest.setSystemTime(parseLocalTime(localTime));

  expect(await runTask()).toEqual(expectedTexts);
});

it.each(['WIDGET_ADDED', 'WIDGET_RESIZED'])(
  'draws the setup state from empty storage on %s',
  async (action) => {
    storage = new FakeStorage();

    expect(await runTask(action)).toEqual(['Ahem.', 'Tap to set a goal']);
  },
);

it('schedules the next refresh', async () => {
  await runTask();

  expect(scheduleWidgetRefresh.mock.calls).toEqual([[0, parseLocalTime('2027-02-11 00:00:01').getTime()]]);
});

it('draws the setup state while an erase is pending', async () => {
  await writeEraseMarker(storage);

  expect(await runTask()).toEqual(['Ahem.', 'Tap to set a goal']);
});

describe('while the app runs', () => {
  it('does not credit a session that is given up during the read', async () => {
    const task = runTask();
    await publishWithoutSession();

    expect(await task).toEqual(['0', 'Not yet today']);
  });

  it('does not credit a session whose Give up is not stored yet', async () => {
    await publishWithoutSession();

    expect(await runTask()).toEqual(['0', 'Not yet today']);
  });

  it('reads storage after a time zone change', async () => {
    await publishWithoutSession();
    timeZone = 'Asia/Tokyo';

    expect(await runTask()).toEqual(['1', 'Not yet today']);
  });

  it('reads storage after the clock is set back', async () => {
    await publishWithoutSession();
    jest.setSystemTime(parseLocalTime('2027-02-10 14:26'));

    expect(await runTask()).toEqual(['1', 'Done today']);
  });
});

describe('with unreadable storage', () => {
  it.each([SETTINGS_RECORD.key, FOCUS_RECORD.key])('keeps the content when %s is corrupt', async (key) => {
    await storage.setItem(key, '{');

    expect(await runTask()).toBeNull();
  });

  it.each([GOALS_RECORD.key, NUDGES_RECORD.key, STATISTICS_RECORD.key])(
    'draws when only %s is corrupt',
    async (key) => {
      await storage.setItem(key, '{');

      expect(await runTask()).toEqual(['1', 'Done today']);
    },
  );

  it('writes nothing', async () => {
    await storage.setItem(SETTINGS_RECORD.key, '{');
    const initialWriteCount = storage.writeCount;

    await runTask();

    expect(storage.writeCount).toBe(initialWriteCount);
  });

  it('logs a failed read and keeps the content', async () => {
    storage.shouldFailRead = () => true;

    expect(await runTask()).toBeNull();
    expect(warn).toHaveBeenCalledWith('Updating StreakWidget failed', expect.any(Error));
  });

  it('ends after the timeout of a read that never settles', async () => {
    storage.getItem = () => new Promise(() => {});

    const task = runTask();
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(await task).toBeNull();
  });
});
