// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { BLOCKED_ANDROID_PERMISSIONS } from './plugins/blockedPermissions';
import { BRAND_COLORS, DARK_PALETTE, LIGHT_PALETTE } from './theme/colors';
import { ANDROID_WIDGET_PLUGIN_OPTIONS, IOS_WIDGET_PLUGIN_OPTIONS } from './widgets/pluginConfig';

const APPLICATION_ID = 'app.ahem.timer';

const config: ExpoConfig = {
  name: 'Ahem',
  slug: 'ahem',
  scheme: 'ahem',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_PALETTE.primary,
  icon: './assets/icons/app.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: './assets/icons/app.png',
      dark: './assets/icons/app-dark.png',
      tinted: './assets/icons/app-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [IOS_WIDGET_PLUGIN_OPTIONS.groupIdentifier],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          // expo-widgets stores the timeline in the app group's defaults (1C8F.1) and has no manifest of its own.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLORS.deepTeal,
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    './plugins/withoutDataExtraction',
    './plugins/withExactAlarms',
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 64 }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        // Android 12+ clips the image to a circle of 192 dp.
        imageWidth: 176,
        backgroundColor: LIGHT_PALETTE.background,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_PALETTE.background },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: LIGHT_PALETTE.primary,
        sounds: ['./assets/sounds/nudge.wav', './assets/sounds/completion.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Ahem adds your progress card to Photos when you choose to save it.',
        granularPermissions: [],
      },
    ],
    // The text is English only, so a right-to-left system language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-widgets', IOS_WIDGET_PLUGIN_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_PLUGIN_OPTIONS],
  ],
};

export default config;
