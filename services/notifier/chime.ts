import { getNotificationChannelAsync, scheduleNotificationAsync } from 'expo-notifications';

import { createAlertChannels, getChannelId, SOUND_FILES } from './channels';

/** The identifier of the notification that the foreground handler presents as a sound only. */
export const CHIME_IDENTIFIER = 'chime';

/** Android only. Plays the completion channel's sound and shows nothing, so it needs no permission. */
export async function playNotificationChime(): Promise<void> {
  const channelId = getChannelId('completion', true);
  await createAlertChannels();
  // For a channel whose sound the user has removed, the library would play the system's default sound.
  if ((await getNotificationChannelAsync(channelId))?.sound === null) return;
  await scheduleNotificationAsync({
    identifier: CHIME_IDENTIFIER,
    // With no title or body, the library drops it if the app has left the foreground.
    content: { sound: SOUND_FILES.completion },
    trigger: { channelId },
  });
}
