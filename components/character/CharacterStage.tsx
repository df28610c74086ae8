import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterScene, type CharacterSceneProps } from '@/components/scene/CharacterScene';
import { PressTarget } from '@/components/ui/PressTarget';
import type { Remark } from '@/domain/characters/remark';
import { useServices, useStoreState } from '@/hooks/useAppStore';
import { useCharacterLine } from '@/hooks/useCharacterLine';
import { useIsInView } from '@/hooks/useIsInView';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { SpeechBox } from './SpeechBox';

interface CharacterStageProps extends Pick<CharacterSceneProps, 'height' | 'topInset' | 'motion'> {
  remark: Remark;
}

/** The user's character in its room, edge to edge, above its line. A tap gives another line. */
export function CharacterStage({ remark, motion, ...sceneProps }: CharacterStageProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { windowWidth, contentWidth } = useLayoutMetrics();
  const isInView = useIsInView();
  const characterId = useStoreState((state) => state.settings.characterId);
  // A prop enters the room at its rank's Celebration.
  const rankIndex = useStoreState((state) => state.progress.celebratedRankIndex);
  const { line, showNextLine } = useCharacterLine(remark);
  const [reactionCount, setReactionCount] = useState(0);

  function handlePress(): void {
    feedback.playHaptic('selection');
    setReactionCount(reactionCount + 1);
    showNextLine();
  }

  return (
    <PressTarget
      label={`${t(`characters.${characterId}`)}: ${line}`}
      hint={t('speech.anotherLine')}
      size="fullBleed"
      onPress={handlePress}
    >
      <CharacterScene
        {...sceneProps}
        characterId={characterId}
        mood={remark.mood}
        rankIndex={rankIndex}
        width={windowWidth}
        motion={isInView ? motion : 'none'}
        reactionCount={reactionCount}
      />
      <View style={[styles.speech, { width: contentWidth }]}>
        <SpeechBox characterId={characterId} line={line} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  speech: { alignSelf: 'center' },
});
