import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Speaks `message` only when it changes. `aria-live` would do that on Android alone. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
