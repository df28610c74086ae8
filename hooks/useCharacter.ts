import type { CharacterScript } from '@/domain/characters/script';
import { CHARACTER_SCRIPTS } from '@/locales/characters';

import { useStoreState } from './useAppStore';
import { usePalette } from './usePalette';

export function useScript(): CharacterScript {
  return CHARACTER_SCRIPTS[useStoreState((state) => state.settings.characterId)];
}

/** Returns the colors of the user's character in the current theme. */
export function useCharacterColors(): { wall: string; accent: string } {
  const palette = usePalette();
  const characterId = useStoreState((state) => state.settings.characterId);
  return { wall: palette.characterSurfaces[characterId], accent: palette.characterAccents[characterId] };
}
