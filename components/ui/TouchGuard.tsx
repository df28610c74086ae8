import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The taps of a double tap are up to 400 ms apart, and the guard must still be there for the second. */
const TOUCH_GUARD_MS = 450;

const guardStore = createStore(() => ({ isActive: false }));
let releaseTimeout: ReturnType<typeof setTimeout> | undefined;

/** Makes the app take no touch for `TOUCH_GUARD_MS`. */
export function blockTouches(): void {
  guardStore.setState({ isActive: true });
  clearTimeout(releaseTimeout);
  releaseTimeout = setTimeout(() => guardStore.setState({ isActive: false }), TOUCH_GUARD_MS);
}

/** Blocks touches when the caller appears, and again when it disappears and uncovers something else. */
export function useTouchGuard(): void {
  useLayoutEffect(() => {
    blockTouches();
    return blockTouches;
  }, []);
}

/** The transparent view that absorbs blocked touches. Each native window renders one, as its last child. */
export function TouchGuard(): ReactElement | null {
  const isActive = useStore(guardStore, (state) => state.isActive);
  if (!isActive) return null;
  return <View testID="touch-guard" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
