import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/hooks/useAppStore';
import { SPACING } from '@/theme/layout';

/** Takes no space until the banner has loaded, and none if it fails. A failed banner is retried on resume. */
export function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const { AdBanner, lifecycle } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'failed') return;
    return lifecycle.subscribe(() => lifecycle.isForeground() && setStatus('loading'));
  }, [status, lifecycle]);

  if (status === 'failed') return null;

  // A view with `display: 'none'` would not load its image.
  return (
    <View aria-hidden={status === 'loading'} style={status === 'loading' ? styles.collapsed : styles.slot}>
      {status === 'loaded' && (
        <AppText variant="caption" color="mutedText" style={styles.label}>
          {t('ad.label')}
        </AppText>
      )}
      <AdBanner onStatusChange={setStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { position: 'absolute', left: 0, right: 0, height: 0, overflow: 'hidden' },
  slot: { marginTop: 'auto', gap: SPACING.xs },
  label: { paddingHorizontal: SPACING.xs },
});
