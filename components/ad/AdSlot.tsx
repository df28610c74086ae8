import { type ReactElement, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/hooks/useAppStore';
import { CoveredContext } from '@/hooks/useIsInView';
import { usePalette } from '@/hooks/usePalette';
import { AD_HEIGHT, RADIUS, SPACING } from '@/theme/layout';

/**
 * Takes no space until the banner has loaded, and none if it fails. A failed banner is retried on resume. None
 * is requested behind a session's screen.
 */
export function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { AdBanner, lifecycle } = useServices();
  const isCovered = use(CoveredContext);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'failed') return;
    return lifecycle.subscribe(() => lifecycle.isForeground() && setStatus('loading'));
  }, [status, lifecycle]);

  if (status === 'failed' || (status === 'loading' && isCovered)) return null;

  // A view with `display: 'none'` would not load its image.
  return (
    <View
      testID="ad-slot"
      aria-hidden={status === 'loading'}
      style={[
        styles.slot,
        { backgroundColor: palette.mutedSurface },
        status === 'loading' && styles.collapsed,
      ]}
    >
      {status === 'loaded' && (
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t('ad.label')}
        </AppText>
      )}
      <View style={styles.banner}>
        <AdBanner onStatusChange={setStatus} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { position: 'absolute', left: 0, right: 0, height: 0 },
  slot: {
    height: AD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 'auto',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
  },
  label: { paddingHorizontal: SPACING.sm },
  banner: { flex: 1, marginRight: SPACING.sm },
});
