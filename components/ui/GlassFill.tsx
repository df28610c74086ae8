import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH } from '@/theme/layout';

/**
 * Covers its parent with glass on iOS 26, and with a bordered card elsewhere.
 * Glass stays blank once an ancestor reaches opacity 0, so never fade it in.
 */
export function GlassFill({ borderRadius }: { borderRadius: number }): ReactElement {
  const palette = usePalette();
  if (isLiquidGlassAvailable()) return <GlassView style={[StyleSheet.absoluteFill, { borderRadius }]} />;
  const cardStyle = {
    borderRadius,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.border,
    backgroundColor: palette.card,
  };
  return <View style={[StyleSheet.absoluteFill, cardStyle]} />;
}
