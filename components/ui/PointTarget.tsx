import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';

import type { Point } from '@/theme/art';

/** A touch that becomes a scroll within this time shows no press. */
const PRESS_DELAY_MS = 80;

interface PointTargetProps {
  testID: string;
  /** Receives the point while it is pressed, and then null. */
  onPressChange(point: Point | null): void;
  onPress(point: Point): void;
}

/** Covers its parent and reports where it is pressed. Screen readers need `CellTarget` instead. */
export function PointTarget({ testID, onPressChange, onPress }: PointTargetProps): ReactElement {
  const pointRef = useRef<Point>({ x: 0, y: 0 });

  /** Runs at the start of each touch, and leaves the touch to `Pressable`. */
  function recordTouchStart({ nativeEvent }: GestureResponderEvent): false {
    pointRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    return false;
  }

  return (
    <Pressable
      testID={testID}
      accessible={false}
      unstable_pressDelay={PRESS_DELAY_MS}
      onStartShouldSetResponderCapture={recordTouchStart}
      onPressIn={() => onPressChange(pointRef.current)}
      onPressOut={() => onPressChange(null)}
      onPress={() => onPress(pointRef.current)}
      style={StyleSheet.absoluteFill}
    />
  );
}
