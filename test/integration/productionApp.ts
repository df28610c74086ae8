// Transforms the app's modules at import, where no test timeout applies.
import '@/app/App';

import { Platform } from 'react-native';

import * as notifications from '@/services/notifier/__tests__/expoNotificationsMock';
import { listTexts } from '@/widgets/__tests__/viewTree';

import { ANDROID_WIDGET_INFO, emitAppState, mockNativeModules, phone } from './nativeMocks';

// Each process loads the testing library again, and Jest rejects hooks that are added during a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
globalThis.IS_REACT_ACT_ENVIRONMENT = true;

let appRegistry = null;
let renderedRoot = null;

/** Evaluates the production entry in a new module registry, as a new process does. */
function startProcess() {
  jest.resetModules();
  mockNativeModules();
  // Loading the testing library resets the fake clock.
  const now = Date.now();
  jest.requireActual('@testing-library/react-native');
  jest.setSystemTime(now);
  jest.requireActual('./portraitFiles').createPortraitFiles();
  appRegistry = jest.requireActual('react-native').AppRegistry;
  jest.spyOn(appRegistry, 'registerComponent').mockImplementation();
  jest.spyOn(appRegistry, 'registerHeadlessTask').mockImplementation();
  jest.requireActual('@/index');
}

export function killProcess() {
  renderedRoot?.unmount();
  renderedRoot = null;
  appRegistry = null;
  jest.clearAllTimers();
  notifications.killProcess();
}

/** Starts a process, renders the root component that the entry registered, and returns the user's actions. */
export async function launchApp() {
  startProcess();
  emitAppState('active');
  const { createElement } = jest.requireActual('react');
  const { act, render } = jest.requireActual('@testing-library/react-native');
  const { settleApp } = jest.requireActual('@/test/acceptance/renderedApp');
  const [, getRootComponent] = appRegistry.registerComponent.mock.calls.findLast(
    ([appKey]) => appKey === 'main',
  );
  renderedRoot = render(createElement(getRootComponent()));
  await settleApp();
  return {
    ...jest.requireActual('@/test/acceptance/userActions'),
    screen: renderedRoot,
    async setAppState(appState) {
      act(() => emitAppState(appState));
      await settleApp();
    },
  };
}

/** Runs the headless task as WidgetRefreshReceiver.kt does, in a new process if there is none. */
async function runWidgetTask() {
  if (appRegistry === null) startProcess();
  const [, getTask] = appRegistry.registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', ...ANDROID_WIDGET_INFO });
}

/** Moves the clock with the app's timers suspended. Due notifications and widget alarms fire. */
export async function advanceClock(instant) {
  await notifications.advanceTo(instant.toISOString());
  for (const [requestCode, triggerAtMs] of [...phone.refreshTimesByRequestCode]) {
    if (triggerAtMs > Date.now()) continue;
    phone.refreshTimesByRequestCode.delete(requestCode);
    await runWidgetTask();
  }
}

/** Returns the headline and the status that the small widget shows now. */
export function getWidgetTexts() {
  if (Platform.OS === 'android') return listTexts(phone.androidWidgetTree);
  const { props } = phone.iosTimeline.findLast(({ date }) => date <= new Date());
  return [props.headline, props.statusText];
}

/** Returns the instant to which each lock-screen timer counts down. */
export function listCountdownEnds() {
  const endTimesMs =
    Platform.OS === 'ios'
      ? phone.liveActivities.map(({ props }) => props.activeState.time.endMs)
      : [...notifications.device.delivered.values()].flatMap(
          ({ request }) => request.content.data.countdownEndMs ?? [],
        );
  return endTimesMs.map((endMs) => new Date(endMs));
}
