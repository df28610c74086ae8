import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { NotificationPermission } from './notifier';

export async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13+ reports `denied` before the first prompt, so `canAskAgain` decides. It also reports `denied`
  // with `granted` set when the app holds the permission but is blocked, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function promptForPermission(): Promise<'granted' | 'denied'> {
  const { status } = await requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
}
