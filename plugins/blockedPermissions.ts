/** ShortcutBadger, a Maven dependency of expo-notifications, declares these. The app sets no badge count. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The app only adds images to the photo library. Google Play rejects unjustified read access. */
const MEDIA_READ_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
];

/** Android permissions that the template or a library declares and the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  ...LAUNCHER_BADGE_PERMISSIONS,
  ...MEDIA_READ_PERMISSIONS,
  // Expo's template. The debug manifest declares it again for the developer menu.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The config plugin of expo-audio, a library that only iOS links.
  'android.permission.MODIFY_AUDIO_SETTINGS',
  // WorkManager. Widget updates run as jobs, never as a foreground service.
  'android.permission.FOREGROUND_SERVICE',
  // Firebase Cloud Messaging, a Maven dependency of expo-notifications. Every notification is local.
  'com.google.android.c2dm.permission.RECEIVE',
  // Play Install Referrer, a Maven dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
