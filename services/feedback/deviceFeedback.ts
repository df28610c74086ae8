import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { logError } from '../logError';
import type { Feedback, HapticEvent } from './feedback';

/** Separates the two pulses of the celebration, which would otherwise merge. */
const CELEBRATION_GAP_MS = 180;

const HAPTICS: Record<HapticEvent, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  completion: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  async celebration() {
    await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    await new Promise((resolve) => setTimeout(resolve, CELEBRATION_GAP_MS));
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
};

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

  return {
    playHaptic(event) {
      HAPTICS[event]().catch((error: unknown) => logError(`Playing the ${event} haptic`, error));
    },
    playCompletionSound() {
      playFromStart().catch((error: unknown) => logError('Playing the completion sound', error));
    },
  };
}
