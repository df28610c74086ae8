import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import { type CharacterId, type Mood, MOODS } from '@/domain/characters/characters';

import { copyAsset, getPortraitAsset } from '../portraitAssets';

async function exportImage(characterId: CharacterId, mood: Mood): Promise<string> {
  const asset = getPortraitAsset(characterId, mood);
  // With the content hash in the name, an app update that changes the image exports it again.
  const file = new File(widgetsDirectory, `${characterId}-${mood}-${asset.hash}.png`);
  if (!file.exists) await copyAsset(asset, file);
  return file.uri;
}

/**
 * Copies a character's images to the app group directory, because the iOS widget extension cannot read the
 * app's assets. Returns the URIs of the copies.
 */
export async function exportCharacterImages(characterId: CharacterId): Promise<Record<Mood, string>> {
  return Object.fromEntries(
    await Promise.all(MOODS.map(async (mood) => [mood, await exportImage(characterId, mood)])),
  );
}
