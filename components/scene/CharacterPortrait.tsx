import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { CharacterId, Mood } from '@/domain/characters/characters';
import { usePalette } from '@/hooks/usePalette';
import { SCENES } from '@/theme/generated/scenes';

import { ART_IMAGE_PROPS } from './artImageProps';

interface CharacterPortraitProps {
  characterId: CharacterId;
  mood: Mood;
  /** The diameter. The image is sharp up to 96 pt. */
  size: number;
}

/** A round portrait on the character's wall color. Hidden from screen readers. */
export function CharacterPortrait({ characterId, mood, size }: CharacterPortraitProps): ReactElement {
  const backgroundColor = usePalette().characterSurfaces[characterId];
  return (
    <Image
      {...ART_IMAGE_PROPS}
      aria-hidden
      source={SCENES[characterId].poses[mood].portrait}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    />
  );
}
