import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { CharacterId, Mood } from '@/domain/characters/characters';
import type { Layer } from '@/theme/art';
import type { ColorScheme } from '@/theme/colors';
import { SCENES } from '@/theme/generated/scenes';

interface SceneVariant {
  mood: Mood;
  rankIndex: number;
  scheme: ColorScheme;
}

/** Lists the layers that a scene shows at rest. */
export function listSceneLayers(
  characterId: CharacterId,
  { mood, rankIndex, scheme }: SceneVariant,
): Layer[] {
  const { rooms, poses, propsByRank } = SCENES[characterId];
  const { backdrop, fixtures } = rooms[scheme];
  const { figure, accent } = poses[mood];
  const { earlier = null, newest = null } = propsByRank[rankIndex] ?? {};
  return [backdrop, fixtures, earlier, newest, figure, accent].filter((layer) => layer !== null);
}

/** Loads a scene's images into the memory cache, ahead of the screen that shows them. */
export function preloadScene(characterId: CharacterId, variant: SceneVariant): void {
  // `Image.prefetch` accepts only URLs, and an Android release build stores images as resources.
  if (Platform.OS === 'android') return;
  const uris = listSceneLayers(characterId, variant).map(({ source }) => Asset.fromModule(source).uri);
  void Image.prefetch(uris, 'memory');
}
