import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent } from 'react';

/** True inside the tabs while a session's screen covers them. */
export const CoveredContext = createContext(false);

export function useIsInView(): boolean {
  const isCovered = use(CoveredContext);
  return useIsFocused() && !isCovered;
}

/** Closes a tab's sheet or dialog, which would otherwise stay above a session that a notification started. */
export function useCloseWhenCovered(onClose: () => void): void {
  const isCovered = use(CoveredContext);
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    if (isCovered) closeOverlay();
  }, [isCovered]);
}
