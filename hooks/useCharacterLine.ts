import { useState } from 'react';

import { listMomentTexts, selectLine } from '@/domain/characters/characterLines';
import type { Moment } from '@/domain/characters/characters';
import { getTone } from '@/domain/nudges/nudgeLines';
import { CHARACTER_SCRIPTS } from '@/locales/characters';

import { useStoreState } from './useAppStore';

export interface LineContext {
  moment: Moment;
  /** The same seed gives the same first line, such as one per session. */
  seed: string;
  goalTitle: string | null;
}

/** Returns the chosen character's line. It changes only with its inputs or on `showNextLine`. */
export function useCharacterLine({ moment, seed, goalTitle }: LineContext): {
  line: string;
  showNextLine(): void;
} {
  const characterId = useStoreState((state) => state.settings.characterId);
  const tone = useStoreState((state) => getTone(state.minuteOfDay));
  const [lineIndex, setLineIndex] = useState(0);
  const texts = listMomentTexts(CHARACTER_SCRIPTS[characterId], moment, tone);
  return {
    line: selectLine(texts, { seed, lineIndex, goalTitle }),
    showNextLine: () => setLineIndex(lineIndex + 1),
  };
}
