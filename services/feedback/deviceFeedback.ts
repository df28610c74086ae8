import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { createFeedback, type HapticPlayers, waitBetweenPulses } from './createFeedback';
import type { Feedback } from './feedback';

const HAPTICS: HapticPlayers = {
  selection: () => Haptics.selectionAsync(),
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  completion: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  async celebration() {
    await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    await waitBetweenPulses();
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
};

/** Not for Android, where expo-audio changes the audio mode of a call and these haptics are plain vibrations. */
export function createDeviceFeedback(): Feedback {
  // Created on first use and kept for the life of the app.
  let player: AudioPlayer | undefined;

  async function playFromStart(): Promise<void> {
    // The sound respects the silent switch and does not pause the user's music.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    if (player) {
      // A player stays at the end of its sound after playing it.
      await player.seekTo(0);
    } else {
      player = createAudioPlayer(require('@/assets/sounds/completion.wav'));
    }
    player.play();
  }

  return createFeedback(HAPTICS, playFromStart);
}
