import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeechBox } from '@/components/character/SpeechBox';
import { ART_IMAGE_PROPS } from '@/components/scene/artImageProps';
import { CharacterScene } from '@/components/scene/CharacterScene';
import { AppText } from '@/components/ui/AppText';
import type { Mood } from '@/domain/characters/characters';
import { useStoreState } from '@/hooks/useAppStore';
import { PaletteContext } from '@/hooks/usePalette';
import { CARD_HEIGHT_PX, CARD_WIDTH_PX } from '@/services/cardExporter/cardExporter';
import { LIGHT_PALETTE } from '@/theme/colors';
import { SCENES } from '@/theme/generated/scenes';
import { CARD_PADDING, SPACING } from '@/theme/layout';

export const CARD_ASPECT_RATIO = CARD_WIDTH_PX / CARD_HEIGHT_PX;

const LAYOUT_WIDTH = 360;
const SCENE_HEIGHT = 230;
const MARK_SIZE = 26;

export interface ShareCardProps {
  width: number;
  mood: Mood;
  line: string;
  /** Receives the card's view once all of its images are displayed. */
  onLoad?(card: View): void;
}

interface CardFrameProps extends ShareCardProps {
  /** The figures, for screen readers. */
  description: string;
  /** Replaces the app's tagline. */
  caption?: string;
  /** False until the images in `children` are displayed. */
  isContentLoaded?: boolean;
  children: ReactNode;
}

/** The room, the line and the app's mark around a card's figures. It has one layout and text size, scaled to `width`. */
export function CardFrame({
  width,
  mood,
  line,
  onLoad,
  description,
  caption,
  isContentLoaded = true,
  children,
}: CardFrameProps): ReactElement {
  const { t } = useTranslation();
  const characterId = useStoreState((state) => state.settings.characterId);
  const rankIndex = useStoreState((state) => state.progress.rankIndex);
  const cardRef = useRef<View>(null);
  const [isSceneLoaded, setIsSceneLoaded] = useState(false);
  const [isMarkLoaded, setIsMarkLoaded] = useState(false);
  const isLoaded = isSceneLoaded && isMarkLoaded && isContentLoaded;

  useEffect(() => {
    if (isLoaded && cardRef.current !== null) onLoad?.(cardRef.current);
  }, [isLoaded, onLoad]);

  return (
    <PaletteContext value={LIGHT_PALETTE}>
      <View
        ref={cardRef}
        collapsable={false}
        testID="share-card"
        accessible
        role="img"
        aria-label={description}
        accessibilityHint={`${t(`characters.${characterId}`)}: ${line}`}
        style={[styles.frame, { width, height: width / CARD_ASPECT_RATIO }]}
      >
        <View aria-hidden style={[styles.layout, { transform: [{ scale: width / LAYOUT_WIDTH }] }]}>
          <CharacterScene
            characterId={characterId}
            mood={mood}
            rankIndex={rankIndex}
            width={LAYOUT_WIDTH}
            height={SCENE_HEIGHT}
            motion="none"
            onLoad={() => setIsSceneLoaded(true)}
          />
          <View style={styles.content}>
            <SpeechBox characterId={characterId} line={line} fixedWidth={LAYOUT_WIDTH - 2 * CARD_PADDING} />
            {children}
            <View style={styles.footer}>
              <Image
                {...ART_IMAGE_PROPS}
                source={SCENES.default.poses.nagging.portrait}
                onDisplay={() => setIsMarkLoaded(true)}
                style={styles.mark}
              />
              <AppText variant="button" allowFontScaling={false} style={styles.appName}>
                {t('app.name')}
              </AppText>
              <AppText variant="caption" color="mutedText" allowFontScaling={false}>
                {caption ?? t('app.tagline')}
              </AppText>
            </View>
          </View>
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: LIGHT_PALETTE.card, overflow: 'hidden' },
  layout: {
    position: 'absolute',
    width: LAYOUT_WIDTH,
    height: LAYOUT_WIDTH / CARD_ASPECT_RATIO,
    transformOrigin: 'top left',
  },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING,
    paddingBottom: SPACING.md,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    backgroundColor: LIGHT_PALETTE.characterSurfaces.default,
  },
  appName: { flex: 1 },
});
