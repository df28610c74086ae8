import { Linking } from 'react-native';

import { createExpoNotifier } from '../expoNotifier';
import { device } from './expoNotificationsMock';
import { registerDeviceHooks } from './fixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

registerDeviceHooks();

it.each([
  ['neverAsked', 'undetermined'],
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
] as const)('reports the system state %s as %s', async (systemState, expectedPermission) => {
  device.permission = systemState;

  expect(await createExpoNotifier().getPermission()).toBe(expectedPermission);
});

it.each([
  ['granted', 'granted'],
  ['deniedOnce', 'denied'],
] as const)('reports the prompt result %s as %s', async (promptResult, expectedPermission) => {
  device.permission = 'neverAsked';
  device.promptResult = promptResult;

  expect(await createExpoNotifier().requestPermission()).toBe(expectedPermission);
});

it('reports a request as denied while notifications are blocked', async () => {
  device.permission = 'blocked';

  expect(await createExpoNotifier().requestPermission()).toBe('denied');
});

it("opens the app's page in the system settings", async () => {
  await createExpoNotifier().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
