import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/Entrance';
import type { CharacterId, Mood } from '@/domain/characters/characters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACING } from '@/theme/layout';

import { CharacterFigure } from './CharacterFigure';

interface SpeechPanelProps {
  characterId: CharacterId;
  mood: Mood;
  line: string;
  /** Puts the figure above the bubble at this size, instead of beside it. */
  heroSize?: number;
}

/** A character and its speech bubble. The bubble's sharp corner points at the character. */
export function SpeechPanel({ characterId, mood, line, heroSize }: SpeechPanelProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isCompact, isLargeText } = useLayoutMetrics();
  const isStacked = isLargeText || heroSize !== undefined;
  const figureSize = heroSize ?? (isCompact || isLargeText ? 72 : 88);

  return (
    <View
      style={[
        styles.panel,
        !isStacked && styles.row,
        { backgroundColor: palette.characterSurfaces[characterId] },
      ]}
    >
      <CharacterFigure characterId={characterId} mood={mood} size={figureSize} isAnimated />
      <View
        style={[
          styles.bubble,
          isStacked ? styles.bubbleBelow : styles.bubbleBeside,
          { backgroundColor: palette.card },
        ]}
      >
        <AppText variant="caption" color="mutedText">
          {t(`characters.${characterId}`)}
        </AppText>
        <Entrance key={line} effect="fade">
          <AppText variant="subheading">{line}</AppText>
        </Entrance>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.lg },
  row: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  bubble: { gap: 2, padding: SPACING.md, borderRadius: RADIUS.md },
  bubbleBeside: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 96,
    borderBottomLeftRadius: RADIUS.xs,
  },
  bubbleBelow: { alignSelf: 'stretch', borderTopLeftRadius: RADIUS.xs },
});
