import { startTransition, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False until the system has answered. The render that follows does not block the first frame. */
export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const update = (value: boolean): void => startTransition(() => setIsEnabled(value));
    void AccessibilityInfo.isScreenReaderEnabled().then(update);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', update);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
