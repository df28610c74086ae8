import { createStub } from './createStub';
import { WINDOW } from './createViewManager';

type StorageCallback = (error: null, result: unknown[]) => void;

const EMPTY_STORAGE = createStub({
  multiGet: (keys: string[], callback: StorageCallback) =>
    callback(
      null,
      keys.map((key) => [key, null]),
    ),
  multiSet: (_: unknown, callback: StorageCallback) => callback(null, []),
  getAllKeys: (callback: StorageCallback) => callback(null, []),
});

/** The app's ticker never stops, and must not keep the process alive. */
function startTimeout(callback: () => void, delayMs?: number): NodeJS.Timeout {
  return setTimeout(callback, delayMs).unref();
}

function createReactNativeModules(): object {
  return createStub({
    AppState: createStub({ getConstants: () => ({ initialAppState: 'active' }) }),
    DeviceInfo: createStub({
      getConstants: () => ({ Dimensions: { window: createStub(WINDOW), screen: createStub(WINDOW) } }),
    }),
    NativeIdleCallbacksCxx: { requestIdleCallback: (callback: () => void) => startTimeout(callback) },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: createStub({ now: () => performance.now() }),
    // An undefined flag has its default value.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    // The first name that AsyncStorage tries.
    PlatformLocalStorage: EMPTY_STORAGE,
    // A release build lacks these.
    EXDevLauncher: null,
    ExpoGo: null,
    ExpoUpdates: null,
  });
}

function createExpoModules(): object {
  return createStub({
    ExponentConstants: { manifest: {} },
    ExpoLocalization: createStub({
      getLocales: () => [{ languageTag: 'en-US' }],
      getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 1, uses24hourClock: false }],
    }),
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    // A release build lacks these.
    ExpoGo: undefined,
    ExpoUpdates: undefined,
  });
}

/** Returns stubs of the globals that native code installs. `onError` receives each exception and console error. */
export function createNativeGlobals(nativeRenderer: object, onError: (error: Error) => void): object {
  return {
    setTimeout: startTimeout,
    clearTimeout,
    setInterval: createStub(),
    clearInterval: createStub(),
    requestAnimationFrame: startTimeout,
    cancelAnimationFrame: clearTimeout,
    TextEncoder,
    HermesInternal: createStub(),
    nativeLoggingHook: createStub(),
    nativeFabricUIManager: nativeRenderer,
    nativeModuleProxy: createReactNativeModules(),
    RN$Bridgeless: true,
    RN$handleException(error: Error) {
      onError(error);
      return true;
    },
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: createStub(),
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
    expo: createStub({ modules: createExpoModules() }),
  };
}
