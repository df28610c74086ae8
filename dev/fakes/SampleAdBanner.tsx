import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/hooks/usePalette';
import type { AdBannerProps } from '@/services/ads/adBanner';
import { AD_HEIGHT, RADIUS, SPACING } from '@/theme/layout';

import { failureStore } from './failures';

/** A fixed banner with the size of a real one. */
export function SampleAdBanner({ onStatusChange }: AdBannerProps): ReactElement | null {
  const palette = usePalette();
  const shouldFail = useStore(failureStore, (failures) => failures.ad === true);
  useEffect(() => onStatusChange(shouldFail ? 'failed' : 'loaded'), [shouldFail, onStatusChange]);
  if (shouldFail) return null;

  return (
    <View style={[styles.banner, { backgroundColor: palette.mutedSurface }]}>
      <Icon glyph={PlantIcon} color="secondaryText" size={24} isFilled />
      <AppText variant="smallHeading" color="secondaryText" allowFontScaling={false}>
        Sample banner
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: AD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
