import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

interface CellTargetProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

/** An invisible control that makes one part of a drawing reachable by screen readers. */
export function CellTarget({ label, isSelected, onPress, style }: CellTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={style}
    />
  );
}
