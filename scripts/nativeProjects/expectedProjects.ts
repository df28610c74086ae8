// These values repeat app.config.ts on purpose: a new permission or entitlement fails the check until it is listed.
import type { AndroidProject } from './readAndroidProject';
import type { IosProject } from './readIosProject';

const APP_GROUP = 'group.app.ahem.timer';
const SOUNDS = ['completion.wav', 'nudge.wav'];
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

export const EXPECTED_ANDROID_PROJECT: AndroidProject = {
  applicationId: 'app.ahem.timer',
  urlSchemes: ['ahem'],
  permissions: [
    'android.permission.INTERNET', // the banner ad
    'android.permission.MODIFY_AUDIO_SETTINGS', // setAudioModeAsync
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED', // restores alarms after a reboot
    'android.permission.SCHEDULE_EXACT_ALARM (up to API 32)',
    'android.permission.USE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE (up to API 32)', // saves the card
  ],
  allowBackup: 'false',
  excludedDomains: { 'cloud-backup': STORAGE_DOMAINS, 'device-transfer': STORAGE_DOMAINS },
  asyncStorageSizeMegabytes: '64',
  services: ['com.reactnativeandroidwidget.RNWidgetCollectionService'],
  widgetReceivers: ['.widget.StreakWidget', '.widget.StreakGridWidget'],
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
    },
    ExpoWidgetsTarget: {
      bundleIdentifier: 'app.ahem.timer.widgets',
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
      widgetAppGroup: APP_GROUP,
    },
  },
  urlSchemes: ['ahem', 'app.ahem.timer'],
  usageDescriptionKeys: ['NSPhotoLibraryAddUsageDescription'],
  backgroundModes: [],
  supportsLiveActivities: true,
  widgetFamilies: {
    StreakWidget: ['systemSmall', 'systemMedium', 'accessoryInline', 'accessoryRectangular'],
  },
  sounds: SOUNDS,
};
