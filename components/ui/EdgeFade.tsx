import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/layout';

/** Fades content into the screen's background where it scrolls under a pinned header or footer. */
export function EdgeFade({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const { background } = usePalette();
  const transparent = `${background}00`;
  return (
    <LinearGradient
      colors={edge === 'top' ? [background, transparent] : [transparent, background]}
      style={[styles.fade, { [edge]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, height: SPACING.sm, pointerEvents: 'none' },
});
