import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import type { CharacterId } from '@/domain/characters/characters';
import type { WidgetMood } from '@/widgets/widgetContent';

const IMAGE_MODULES: Record<CharacterId, Record<WidgetMood, number>> = {
  default: {
    nagging: require('@/assets/characters/default-nagging.png'),
    proud: require('@/assets/characters/default-proud.png'),
  },
  tsundere: {
    nagging: require('@/assets/characters/tsundere-nagging.png'),
    proud: require('@/assets/characters/tsundere-proud.png'),
  },
  sergeant: {
    nagging: require('@/assets/characters/sergeant-nagging.png'),
    proud: require('@/assets/characters/sergeant-proud.png'),
  },
  boss: {
    nagging: require('@/assets/characters/boss-nagging.png'),
    proud: require('@/assets/characters/boss-proud.png'),
  },
  sister: {
    nagging: require('@/assets/characters/sister-nagging.png'),
    proud: require('@/assets/characters/sister-proud.png'),
  },
  ceo: {
    nagging: require('@/assets/characters/ceo-nagging.png'),
    proud: require('@/assets/characters/ceo-proud.png'),
  },
};

async function exportImage(characterId: CharacterId, mood: WidgetMood): Promise<string> {
  const asset = Asset.fromModule(IMAGE_MODULES[characterId][mood]);
  // With the content hash in the name, an app update that changes the image exports it again.
  const file = new File(widgetsDirectory, `${characterId}-${mood}-${asset.hash}.png`);
  if (!file.exists) {
    const { localUri, uri } = await asset.downloadAsync();
    await new File(localUri ?? uri).copy(file, { overwrite: true });
  }
  return file.uri;
}

/**
 * Copies a character's images to the app group directory, because the iOS widget extension cannot read the
 * app's assets. Returns the URIs of the copies.
 */
export async function exportCharacterImages(characterId: CharacterId): Promise<Record<WidgetMood, string>> {
  return {
    nagging: await exportImage(characterId, 'nagging'),
    proud: await exportImage(characterId, 'proud'),
  };
}
