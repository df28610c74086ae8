import { recordShownLine } from '@/domain/characters/lines';

import type { StoreContext } from '../storeState';

export interface LineActions {
  /** Moves the line to the end of its rotation. */
  markLineShown(text: string): void;
}

export function createLineActions({ setState }: StoreContext): LineActions {
  return {
    markLineShown: (text) =>
      setState(({ shownLineIds }) => ({ shownLineIds: recordShownLine(shownLineIds, text) })),
  };
}
