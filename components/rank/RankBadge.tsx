import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ART_IMAGE_PROPS } from '@/components/scene/artImageProps';
import type { RankId } from '@/domain/progress/rank';
import { usePalette } from '@/hooks/usePalette';
import { BADGE_FRAME, BADGE_HEXAGON_HEIGHT } from '@/theme/art';
import { BADGES } from '@/theme/generated/badges';

/** The width of every badge's box divided by `size`. It includes the wings. */
const RANK_BADGE_ASPECT_RATIO = BADGE_FRAME.width / BADGE_HEXAGON_HEIGHT;

interface RankBadgeProps {
  rankId: RankId;
  /** The height of the hexagon and of the box. The top rank's crown extends above it by 15%. */
  size: number;
  isReached?: boolean;
  onDisplay?(): void;
}

export function RankBadge({ rankId, size, isReached = true, onDisplay }: RankBadgeProps): ReactElement {
  const { scheme } = usePalette();
  const { reached, unreached } = BADGES[rankId];
  const width = size * RANK_BADGE_ASPECT_RATIO;
  const imageHeight = (size * BADGE_FRAME.height) / BADGE_HEXAGON_HEIGHT;
  return (
    <View aria-hidden style={{ width, height: size }}>
      <Image
        {...ART_IMAGE_PROPS}
        source={isReached ? reached : unreached[scheme]}
        onDisplay={onDisplay}
        style={[styles.image, { width, height: imageHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', bottom: 0 },
});
