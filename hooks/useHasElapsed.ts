import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns false until `delayMs` after the mount. With reduced motion there is no delay. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(useReducedMotion());
  useEffect(() => {
    const timeout = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);
  return hasElapsed;
}
