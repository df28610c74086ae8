import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/layout';

/** Half of the smallest gap between two controls, so that touch areas never overlap. */
const HIT_SLOP = SPACING.xs;

export interface PressTargetProps {
  label: string;
  hint?: string;
  role?: 'button' | 'radio' | 'checkbox' | 'link' | 'tab';
  /** For the roles `radio` and `checkbox`. */
  isChecked?: boolean;
  /** For the roles `tab` and `button`. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** A small control shrinks by a larger fraction, so that its press is as visible. A full-bleed one only dims. */
  size?: keyof typeof pressedStyles;
  onPress(): void;
  /** Receives true when a press becomes a hold, which then replaces `onPress`, and false on release. */
  onHoldChange?(isHeld: boolean): void;
  /** Positions the touch area, which never moves. */
  layoutStyle?: StyleProp<ViewStyle>;
  /** Draws the surface, which reacts to a press. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Only the inner view moves: release builds drop taps on a moving touch area. */
export function PressTarget({
  label,
  hint,
  role = 'button',
  isChecked,
  isSelected,
  isDisabled = false,
  size = 'large',
  onPress,
  onHoldChange,
  layoutStyle,
  style,
  children,
}: PressTargetProps): ReactElement {
  return (
    <Pressable
      role={role}
      accessibilityLabel={label}
      accessibilityHint={hint}
      accessibilityState={{ selected: isSelected }}
      aria-checked={isChecked}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      onLongPress={onHoldChange && (() => onHoldChange(true))}
      onPressOut={() => onHoldChange?.(false)}
      style={layoutStyle}
    >
      {({ pressed }) => (
        <View style={[styles.surface, style, pressed && pressedStyles[size], isDisabled && styles.disabled]}>
          {children}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { pointerEvents: 'none' },
  disabled: { opacity: 0.4 },
});

const pressedStyles = StyleSheet.create({
  fullBleed: { opacity: 0.9 },
  large: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  small: { opacity: 0.8, transform: [{ scale: 0.94 }] },
});
