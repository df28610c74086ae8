import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import { playNotificationChime } from '../notifier/chime';
import { createFeedback, type HapticPlayers, waitBetweenPulses } from './createFeedback';

/** Only constants that every supported Android version has. `Confirm`, for one, needs Android 11. */
const HAPTICS: HapticPlayers = {
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  start: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  completion: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  async celebration() {
    await HAPTICS.start();
    await waitBetweenPulses();
    await HAPTICS.completion();
  },
};

export const androidFeedback = createFeedback(HAPTICS, playNotificationChime);
