import { AppRegistry, NativeModules } from 'react-native';

import { createSession } from '@/domain/sessions/session';
import { IDLE_TIMER } from '@/domain/sessions/timer';
import { INITIAL_USER_DATA } from '@/domain/userData';
import { FakeClock } from '@/test/fakes/fakeClock';
import { FakeStorage } from '@/test/fakes/fakeStorage';
import { listTexts } from '@/widgets/__tests__/viewTree';

import { FOCUS_RECORD, SETTINGS_RECORD } from '../persistence/recordDefinitions';
import { writeRecord } from '../persistence/records';
import { registerWidgetUpdates } from '../widgetTaskHandler';

const mockDrawWidget = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById: mockDrawWidget };

/** Returns storage as the app leaves it when it is killed during a session from 14:00 to 14:25 on 02-10. */
async function createStorageWithSession() {
  const storage = new FakeStorage();
  const activeSession = createSession(
    { id: 'session', goalId: 'goal', plannedMin: 25 },
    new Date('2027-02-10T14:00-05:00'),
  );
  await writeRecord(storage, SETTINGS_RECORD, { ...INITIAL_USER_DATA.settings, onboarded: true });
  await writeRecord(storage, FOCUS_RECORD, {
    ...FOCUS_RECORD.defaultData,
    timer: { ...IDLE_TIMER, activeSession },
  });
  return storage;
}

/** Runs the headless task as Android does, and returns the text that it drew, or null if it drew nothing. */
async function runTask(storage, localTime, widgetAction = 'WIDGET_UPDATE') {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const clock = new FakeClock(new Date(`2027-${localTime}-05:00`), 'America/New_York');
  registerWidgetUpdates({ storage, clock });
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  mockDrawWidget.mockClear();
  await getTask()({ widgetAction, widgetName: 'StreakWidget', widgetId: 1, width: 160, height: 160 });
  return mockDrawWidget.mock.lastCall ? listTexts(mockDrawWidget.mock.lastCall[0].light) : null;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['02-10T14:30', ['1', 'Done today']],
  ['02-11T00:10', ['1', 'Not yet today']],
  ['02-12T00:10', ['0', 'Not yet today']],
])('credits the stored session without the app at %s', async (localTime, expectedTexts) => {
  expect(await runTask(await createStorageWithSession(), localTime)).toEqual(expectedTexts);
});

it.each(['WIDGET_ADDED', 'WIDGET_RESIZED'])(
  'draws the setup state from empty storage on %s',
  async (action) => {
    expect(await runTask(new FakeStorage(), '02-10T14:30', action)).toEqual(['Ahem.', 'Tap to set a goal']);
  },
);

it('writes nothing, even when a record is damaged', async () => {
  const storage = await createStorageWithSession();
  await storage.setItem(SETTINGS_RECORD.key, '{');
  const writeCountBeforeTask = storage.writeCount;

  await runTask(storage, '02-10T14:30');

  expect(storage.writeCount).toBe(writeCountBeforeTask);
});

it('logs a failed read and keeps what the widget shows', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const storage = await createStorageWithSession();
  storage.shouldFailRead = () => true;

  expect(await runTask(storage, '02-10T14:30')).toBeNull();
  expect(warn).toHaveBeenCalledWith('Updating StreakWidget failed', expect.any(Error));
});
