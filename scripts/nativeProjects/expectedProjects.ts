// These values repeat app.config.ts on purpose: a new permission or entitlement fails the check until it is listed.
import type { AndroidProject } from './readAndroidProject';
import type { IosProject } from './readIosProject';

/** The check passes this to prebuild as EAS passes the real build number. */
export const SAMPLE_BUILD_NUMBER = '42';

const APP_GROUP = 'group.app.ahem.timer';
const PRIVACY_REASONS = { NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1'] };
const SOUNDS = ['completion.wav', 'nudge.wav'];
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

export const EXPECTED_ANDROID_PROJECT: AndroidProject = {
  applicationId: 'app.ahem.timer',
  urlSchemes: ['ahem'],
  permissions: [
    'android.permission.ACCESS_NETWORK_STATE', // declared by expo-image and WorkManager
    'android.permission.INTERNET', // the banner ad
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED', // restores alarms after a reboot
    'android.permission.SCHEDULE_EXACT_ALARM (up to API 32)',
    'android.permission.USE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE (up to API 32)', // saves the card
  ],
  allowBackup: 'false',
  dataExtractionRules: {
    'cloud-backup': { include: [], exclude: STORAGE_DOMAINS },
    'device-transfer': { include: ['database'], exclude: [] },
  },
  asyncStorageSizeMegabytes: '64',
  services: ['com.reactnativeandroidwidget.RNWidgetCollectionService'],
  widgetReceivers: ['.widget.StreakWidget', '.widget.StreakGridWidget'],
  moduleReceivers: {
    'app.ahem.receivers.WidgetRefreshReceiver': [
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.LOCALE_CHANGED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ],
    'app.ahem.receivers.NotificationReceiver': [
      'android.intent.action.TIMEZONE_CHANGED',
      'expo.modules.notifications.NOTIFICATION_EVENT',
    ],
  },
  sounds: SOUNDS,
  linkedIosOnlyPackages: [],
};

export const EXPECTED_IOS_PROJECT: IosProject = {
  targets: {
    Ahem: {
      bundleIdentifier: 'app.ahem.timer',
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        'com.apple.security.application-groups': [APP_GROUP],
      },
      widgetAppGroup: APP_GROUP,
      buildNumber: SAMPLE_BUILD_NUMBER,
      privacyReasons: PRIVACY_REASONS,
    },
    ExpoWidgetsTarget: {
      bundleIdentifier: 'app.ahem.timer.widgets',
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
      widgetAppGroup: APP_GROUP,
      buildNumber: SAMPLE_BUILD_NUMBER,
      privacyReasons: PRIVACY_REASONS,
    },
  },
  urlSchemes: ['ahem', 'app.ahem.timer'],
  usageDescriptions: {
    NSPhotoLibraryAddUsageDescription: 'Ahem adds your progress card to Photos when you choose to save it.',
    NSPhotoLibraryUsageDescription:
      'Ahem only saves your progress card to Photos. It never reads your photos.',
  },
  sceneDelegates: ['EXExpoAppSceneDelegate'],
  backgroundModes: [],
  supportsLiveActivities: true,
  widgetFamilies: {
    StreakWidget: ['systemSmall', 'systemMedium', 'accessoryInline', 'accessoryRectangular'],
  },
  sounds: SOUNDS,
};
