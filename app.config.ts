// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { BLOCKED_ANDROID_PERMISSIONS } from './plugins/blockedPermissions';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';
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
    // expo-widgets takes the extension's build number from here, and it must equal the one that EAS gives the app.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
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
    privacyManifests: PRIVACY_MANIFEST,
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
    './plugins/withWidgetPrivacyManifest',
    './plugins/withDataExtractionRules',
    './plugins/withExactAlarms',
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 64 }],
    // Built with the iOS 27 SDK, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        // Never shown. App Store Connect requires it, because expo-media-library and expo-image link PhotoKit.
        photosPermission: 'Ahem only saves your progress card to Photos. It never reads your photos.',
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
