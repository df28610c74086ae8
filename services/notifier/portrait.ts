import { File, Paths } from 'expo-file-system';
import type { NotificationContentInput } from 'expo-notifications';
import { Platform } from 'react-native';

import type { AndroidNotificationData } from '@/modules/android-receivers';

import { logError } from '../logError';
import { copyAsset, getPortraitAsset } from '../portraitAssets';
import type { NotificationRequest } from './notifier';

/** Returns `content` with the character's portrait, or unchanged if the image cannot be copied. */
export async function addPortrait(
  content: NotificationContentInput,
  { id, characterId, mood }: Pick<NotificationRequest, 'id' | 'characterId' | 'mood'>,
): Promise<NotificationContentInput> {
  const asset = getPortraitAsset(characterId, mood);
  if (Platform.OS === 'android') {
    const iconData: AndroidNotificationData = { largeIconName: asset.uri };
    return { ...content, data: { ...content.data, ...iconData } };
  }
  try {
    // iOS moves an attached file into its own store, so each request needs a copy.
    const file = new File(Paths.cache, `${id.replace(/\W/g, '-')}.png`);
    await copyAsset(asset, file);
    return { ...content, attachments: [{ identifier: 'portrait', url: file.uri, type: 'public.png' }] };
  } catch (error) {
    logError(`Attaching the portrait to notification ${id}`, error);
    return content;
  }
}
