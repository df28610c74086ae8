import { AppState, Platform } from 'react-native';

import * as notifications from '@/services/notifier/__tests__/expoNotificationsMock';
import { FakeStorage } from '@/test/fakes/fakeStorage';

export const CARD_BYTES = [137, 80, 78, 71];

function createPhoneState() {
  return {
    storage: new FakeStorage(),
    /** The bytes of each file that reached the share sheet. */
    sharedFiles: [],
    iosTimeline: [],
    liveActivities: [],
    androidWidgetTree: null,
    refreshTimesByRequestCode: new Map(),
  };
}

/** What the operating system holds, apart from notifications. It outlives the app's process. */
export const phone = createPhoneState();

export const ANDROID_WIDGET_INFO = { widgetName: 'StreakWidget', widgetId: 1, width: 160, height: 160 };

/** The import is a getter, which returns a new object in each module registry. */
const sharedAppState = AppState;
const appStateListeners = new Set();

export function resetPhone() {
  Object.assign(phone, createPhoneState());
  notifications.resetDevice();
  notifications.device.permission = 'neverAsked';
}

export function emitAppState(appState) {
  sharedAppState.currentState = appState;
  appStateListeners.forEach((listener) => listener(appState));
}

function mockAppState() {
  appStateListeners.clear();
  sharedAppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.doMock('react-native/Libraries/AppState/AppState', () => ({
    __esModule: true,
    default: sharedAppState,
  }));
}

function mockUnlinkedLibraries(libraryNames) {
  for (const libraryName of libraryNames) {
    jest.doMock(libraryName, () => {
      throw new Error(`${libraryName} is not linked on ${Platform.OS}`);
    });
  }
}

function startLiveActivity(props, url, staleDate) {
  const activity = {
    props,
    staleDate,
    update: async (nextProps, nextStaleDate) =>
      Object.assign(activity, { props: nextProps, staleDate: nextStaleDate }),
    end: async () => phone.liveActivities.splice(phone.liveActivities.indexOf(activity), 1),
  };
  phone.liveActivities.push(activity);
}

function mockIosModules() {
  mockUnlinkedLibraries(['react-native-android-widget']);
  jest.doMock('expo-audio', () => ({
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: () => ({ play: jest.fn() }),
  }));
  jest.doMock('expo-widgets', () => ({
    widgetsDirectory: jest.requireActual('expo-file-system').Paths.document.uri,
    createWidget: () => ({ updateTimeline: (entries) => (phone.iosTimeline = entries) }),
    createLiveActivity: () => ({ getInstances: () => [...phone.liveActivities], start: startLiveActivity }),
  }));
}

function mockAndroidModules() {
  mockUnlinkedLibraries(['expo-audio', 'expo-widgets', '@expo/ui/swift-ui']);
  // The preset's mock of this native module lacks the Android function.
  jest.doMock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    performAndroidHapticsAsync: async () => {},
  }));
  jest.doMock('@/modules/android-receivers', () => ({
    scheduleWidgetRefresh: (requestCode, triggerAtMs) =>
      phone.refreshTimesByRequestCode.set(requestCode, triggerAtMs),
  }));
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) =>
      [ANDROID_WIDGET_INFO].filter((info) => info.widgetName === widgetName),
    drawWidgetById: ({ light }) => (phone.androidWidgetTree = light),
  };
}

/** Connects the native libraries of a new module registry to `phone`. expo-file-system ships its own mock. */
export function mockNativeModules() {
  mockAppState();
  jest.doMock('@react-native-async-storage/async-storage', () => phone.storage);
  jest.doMock('expo-notifications', () => notifications);
  jest.doMock('@react-native-community/datetimepicker', () => ({}));
  jest.doMock('expo-media-library', () => ({}));
  jest.doMock('react-native-view-shot', () => ({
    captureRef: async () => `data:image/png;base64,${Buffer.from(CARD_BYTES).toString('base64')}`,
  }));
  jest.doMock('expo-sharing', () => ({
    async shareAsync(uri) {
      const { File } = jest.requireActual('expo-file-system');
      phone.sharedFiles.push([...(await new File(uri).bytes())]);
    },
  }));
  if (Platform.OS === 'ios') {
    mockIosModules();
  } else {
    mockAndroidModules();
  }
}
