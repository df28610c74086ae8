import { type ReactElement, useEffect, useState } from 'react';
import { Image, Linking, StyleSheet } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import type { AdBannerProps } from '@/services/ads/adBanner';
import { type Ad, fetchAd } from '@/services/ads/fetchAd';
import { logError } from '@/services/logError';
import { AD_HEIGHT } from '@/theme/layout';

/** The real `AdBanner`. Without `adUrl` it reports `failed`. */
export function RemoteAdBanner({
  adUrl,
  onStatusChange,
}: AdBannerProps & { adUrl: string | undefined }): ReactElement | null {
  const [ad, setAd] = useState<Ad | null>(null);

  useEffect(() => {
    void fetchAd(adUrl).then((result) =>
      result.status === 'loaded' ? setAd(result.ad) : onStatusChange('failed'),
    );
  }, [adUrl, onStatusChange]);

  if (ad === null) return null;
  return (
    <PressTarget
      role="link"
      label={ad.altText}
      onPress={() =>
        Linking.openURL(ad.targetUrl).catch((error: unknown) => logError('Opening the ad link', error))
      }
    >
      <Image
        testID="ad-image"
        resizeMode="contain"
        source={{ uri: ad.imageUrl }}
        onLoad={() => onStatusChange('loaded')}
        onError={() => onStatusChange('failed')}
        style={styles.image}
      />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: AD_HEIGHT },
});
