import { performAndroidHapticsAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { device } from '@/services/notifier/__tests__/expoNotificationsMock';
import { registerDeviceHooks } from '@/services/notifier/__tests__/fixtures';
import { createExpoNotifier } from '@/services/notifier/expoNotifier';

import { androidFeedback } from '../androidFeedback';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/services/notifier/__tests__/expoNotificationsMock'),
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

registerDeviceHooks();

it.each([
  ['selection', ['clock-tick']],
  ['start', ['virtual-key']],
  ['completion', ['long-press']],
  ['celebration', ['virtual-key', 'long-press']],
])('plays the %s haptic through the system constants', async (event, expectedConstants) => {
  performAndroidHapticsAsync.mockReset().mockResolvedValue();

  androidFeedback.playHaptic(event);
  await jest.runAllTimersAsync();

  expect(performAndroidHapticsAsync.mock.calls.flat()).toEqual(expectedConstants);
});

describe('playCompletionSound', () => {
  async function playSound() {
    createExpoNotifier();
    androidFeedback.playCompletionSound();
    await jest.runAllTimersAsync();
  }

  it.each(['granted', 'denied'])(
    "plays the completion channel's sound with permission %s",
    async (permission) => {
      device.permission = permission;

      await playSound();

      expect(device.soundOnlyChannelIds).toEqual(['completion']);
    },
  );

  it.each(['active', 'background'])('shows no notification in the app state %s', async (appState) => {
    AppState.currentState = appState;

    await playSound();

    expect(device.delivered.size).toBe(0);
  });

  it("stays silent when the user has removed the channel's sound", async () => {
    device.channels.set('completion', { sound: null });

    await playSound();

    expect(device.soundOnlyChannelIds).toEqual([]);
  });
});
