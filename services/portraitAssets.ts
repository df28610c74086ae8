import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { CharacterId, Mood } from '@/domain/characters/characters';
import { PORTRAIT_IMAGES } from '@/widgets/portraitImages';

/** In an Android release build, the asset's `uri` is the name of a drawable resource. */
export function getPortraitAsset(characterId: CharacterId, mood: Mood): Asset {
  return Asset.fromModule(PORTRAIT_IMAGES[characterId][mood]);
}

export async function copyAsset(asset: Asset, destination: File): Promise<void> {
  const { localUri, uri } = await asset.downloadAsync();
  await new File(localUri ?? uri).copy(destination, { overwrite: true });
}
