import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface CellTargetProps {
  label: string;
  isSelected: boolean;
  hitSlop: number;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

/** A control of one view and no animation, for grids that mount about a hundred at once. */
export function CellTarget({ label, isSelected, hitSlop, onPress, style }: CellTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      hitSlop={hitSlop}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
