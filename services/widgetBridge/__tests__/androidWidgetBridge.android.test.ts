import { AppRegistry, NativeModules } from 'react-native';

import { buildWidgetTimeline } from '@/domain/progress/widgetTimeline';
import { createSession } from '@/domain/sessions/session';
import { IDLE_TIMER } from '@/domain/sessions/timer';
import { INITIAL_USER_DATA } from '@/domain/userData';
import { scheduleWidgetRefresh } from '@/modules/android-receivers';
import { FakeClock } from '@/test/fakes/fakeClock';
import { listTexts } from '@/widgets/__tests__/viewTree';

import { loadWidgetBridge } from '../../platformModules';

const mockNativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = mockNativeModule;

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
jest.mock('@/modules/android-receivers');
jest.mock('expo-widgets', () => {
  throw new Error('expo-widgets was evaluated on Android');
});
jest.mock('@expo/ui/swift-ui', () => {
  throw new Error('@expo/ui/swift-ui was evaluated on Android');
});

const START_TIME = new Date('2027-02-10T19:00:00Z');
const TIME_ZONE = 'America/New_York';
const SESSION = createSession({ id: 'session', goalId: 'goal', plannedMin: 25 }, START_TIME);
const USER_DATA = {
  ...INITIAL_USER_DATA,
  settings: { ...INITIAL_USER_DATA.settings, onboarded: true },
  timer: { ...IDLE_TIMER, activeSession: SESSION },
};

function publishAt(now) {
  return loadWidgetBridge(new FakeClock(now, TIME_ZONE)).publish(
    buildWidgetTimeline(USER_DATA, now, TIME_ZONE),
  );
}

beforeEach(() => {
  mockNativeModule.drawWidgetById.mockClear();
  mockNativeModule.getWidgetInfo.mockImplementation(async (widgetName) => [
    { widgetName, widgetId: 1, width: 338, height: 160 },
  ]);
});

it('draws the placed widgets of both sizes', async () => {
  await publishAt(START_TIME);

  const widgetNames = mockNativeModule.drawWidgetById.mock.calls.map(([, widgetName]) => widgetName);
  expect(widgetNames).toEqual(['StreakWidget', 'StreakGridWidget']);
});

it('shows a running session by its times, which stay true after it ends', async () => {
  await publishAt(START_TIME);

  const [{ light }] = mockNativeModule.drawWidgetById.mock.lastCall;
  expect(listTexts(light)).toEqual(['0', expect.stringMatching(/^Session\n2:00\sPM–2:25\sPM$/)]);
});

it('shows today as done when the app publishes at endAt', async () => {
  await publishAt(new Date(SESSION.endAt));

  const [{ dark }] = mockNativeModule.drawWidgetById.mock.lastCall;
  expect(listTexts(dark)).toEqual(['1', 'Done today']);
});

it('rejects when the placed widgets cannot be listed', async () => {
  mockNativeModule.getWidgetInfo.mockRejectedValue(new Error('AppWidgetManager is unavailable'));

  await expect(publishAt(START_TIME)).rejects.toThrow('AppWidgetManager is unavailable');
});

it('schedules a refresh for the end of the session', async () => {
  await publishAt(START_TIME);

  expect(scheduleWidgetRefresh).toHaveBeenLastCalledWith(1, Date.parse('2027-02-10T19:25:01Z'));
});
