import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterScene } from '@/components/scene/CharacterScene';
import type { SceneMotion } from '@/components/scene/sceneMotion';
import { AppText } from '@/components/ui/AppText';
import type { Mood } from '@/domain/characters/characters';
import { useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { RADIUS, SPACING } from '@/theme/layout';

interface CharacterMessageProps {
  mood: Mood;
  motion?: SceneMotion;
  title: string;
  message: string;
}

/** The character in its room over a title and a message, for empty and error states. */
export function CharacterMessage({
  mood,
  motion = 'none',
  title,
  message,
}: CharacterMessageProps): ReactElement {
  const { contentWidth, isCompact, isLargeText } = useLayoutMetrics();
  // With large text on a small phone, the scene would push the message out of view.
  const hasScene = !(isCompact && isLargeText);
  const characterId = useStoreState((state) => state.settings.characterId);
  const rankIndex = useStoreState((state) => state.progress.celebratedRankIndex);
  return (
    <View style={styles.container}>
      {hasScene && (
        <View style={styles.frame}>
          <CharacterScene
            characterId={characterId}
            mood={mood}
            rankIndex={rankIndex}
            width={contentWidth}
            height={isCompact ? 150 : 250}
            motion={motion}
          />
        </View>
      )}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  frame: { marginBottom: SPACING.md, borderRadius: RADIUS.lg, overflow: 'hidden' },
});
