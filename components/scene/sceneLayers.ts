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
