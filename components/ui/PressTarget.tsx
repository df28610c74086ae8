import { type ComponentType, type ReactElement, type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS, RELEASE_SPRING } from '@/theme/motion';

import { InsideSheetContext } from './sheetContext';

const SHRINK_RATIOS = { large: 0.02, small: 0.06 } as const;

export interface PressTargetProps {
  label: string;
  hint?: string;
  role?: 'button' | 'radio' | 'link' | 'tab';
  /** For the role `radio`. */
  isChecked?: boolean;
  /** For the roles `tab` and `button`. */
  isSelected?: boolean;
  isDisabled?: boolean;
  size?: keyof typeof SHRINK_RATIOS;
  onPress(): void;
  /** Positions the touch area, which never moves. */
  layoutStyle?: StyleProp<ViewStyle>;
  /** Draws the surface, which reacts to a press. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Only the inner view is animated: release builds drop taps on a moving touch area. */
export function PressTarget(props: PressTargetProps): ReactElement {
  const { label, hint, role = 'button', isChecked, isSelected, isDisabled = false, size = 'large' } = props;
  const Touchable = use(InsideSheetContext) ? (GesturePressable as ComponentType<PressableProps>) : Pressable;
  const shrinkRatio = useReducedMotion() ? 0 : SHRINK_RATIOS[size];
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDisabled ? 0.4 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - 0.2 * Math.max(pressProgress.get(), 0)),
    transform: [{ scale: 1 - shrinkRatio * pressProgress.get() }],
  }));

  return (
    <Touchable
      // gesture-handler's native button reads only the accessibility* props.
      accessibilityRole={role}
      accessibilityLabel={label}
      accessibilityHint={hint}
      accessibilityState={{ checked: isChecked, selected: isSelected, disabled: isDisabled }}
      aria-checked={isChecked}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATION_MS.fast / 2 }))}
      onPressOut={() => pressProgress.set(withSpring(0, RELEASE_SPRING))}
      style={props.layoutStyle}
    >
      <Animated.View style={[styles.surface, props.style, pressStyle]}>{props.children}</Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { pointerEvents: 'none' },
});
