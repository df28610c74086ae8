import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CharacterBubble } from '@/components/character/CharacterBubble';
import { CharacterPicker } from '@/components/character/CharacterPicker';
import { useSceneHeight } from '@/components/character/useSceneHeight';
import { Button } from '@/components/ui/Button';
import type { CharacterId } from '@/domain/characters/characters';
import { fillLine, findLeastRecentLine } from '@/domain/characters/lines';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { CHARACTER_SCRIPTS } from '@/locales/characters';

import { MIN_HEIGHT_FOR_SCENE, StepFrame, type StepNavigation } from './StepFrame';

/** The title, the speech box, the six options and the footer. */
const FIXED_CONTENT_HEIGHT = 580;

interface CharacterStepProps extends StepNavigation {
  goalTitle: string;
  characterId: CharacterId;
  onChange(characterId: CharacterId): void;
}

export function CharacterStep({
  goalTitle,
  characterId,
  onChange,
  onNext,
  ...navigation
}: CharacterStepProps): ReactElement {
  const { t } = useTranslation();
  const hasScene = useLayoutMetrics().windowHeight >= MIN_HEIGHT_FOR_SCENE;
  const sceneHeight = useSceneHeight(useSafeAreaInsets().top + FIXED_CONTENT_HEIGHT);
  const text = findLeastRecentLine(CHARACTER_SCRIPTS[characterId].moments.goalEntered, [], goalTitle);
  const line = fillLine(text, { goal: goalTitle });
  return (
    <StepFrame
      {...navigation}
      characterId={characterId}
      title={t('characterPicker.title')}
      scene={hasScene ? { mood: 'nagging', height: sceneHeight, line } : null}
      footer={<Button label={t('onboarding.next')} onPress={onNext} />}
    >
      {!hasScene && <CharacterBubble characterId={characterId} mood="nagging" line={line} />}
      <CharacterPicker value={characterId} onChange={onChange} />
    </StepFrame>
  );
}
