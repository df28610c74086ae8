import { use, useEffect, useState } from 'react';

import { canFillLine, fillLine, findLeastRecentLine } from '@/domain/characters/lines';
import type { Remark } from '@/domain/characters/remark';

import { useActions, useStateReader, useStoreState } from './useAppStore';
import { CoveredContext } from './useIsInView';

/** Returns the remark's least recently shown line, and keeps it for as long as the remark allows. */
export function useCharacterLine({ texts, values = {}, occasion }: Remark): {
  line: string;
  showNextLine(): void;
} {
  const { markLineShown } = useActions();
  // Home shares lines with the nudges, so it goes through them in another order.
  const seed = useStoreState((state) => `${state.settings.nudgeSeed} app`);
  const readState = useStateReader();
  const isCovered = use(CoveredContext);
  const usableTexts = texts.filter((text) => canFillLine(text, values));
  const chooseLine = (): { text: string; occasion: Remark['occasion'] } => ({
    text: findLeastRecentLine(usableTexts, readState().shownLineIds, seed),
    occasion,
  });

  const [previousChoice, setChoice] = useState(chooseLine);
  const isOutdated = previousChoice.occasion !== occasion || !usableTexts.includes(previousChoice.text);
  // `values` may no longer fill the outdated line.
  const choice = isOutdated ? chooseLine() : previousChoice;
  if (isOutdated) setChoice(choice);
  useEffect(() => {
    if (!isCovered) markLineShown(choice.text);
  }, [choice, isCovered, markLineShown]);

  return { line: fillLine(choice.text, values), showNextLine: () => setChoice(chooseLine()) };
}
