import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';

/** True inside the tabs while a session's screen covers them. */
export const CoveredContext = createContext(false);

export function useIsInView(): boolean {
  const isCovered = use(CoveredContext);
  return useIsFocused() && !isCovered;
}
