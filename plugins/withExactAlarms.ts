import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  // Android 12 predates USE_EXACT_ALARM. `android.permissions` cannot express `maxSdkVersion`.
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions expo-notifications sets inexact alarms, which Android 12+ may delay by an hour. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !names.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarms;
