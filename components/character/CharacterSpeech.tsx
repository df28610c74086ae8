import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressTarget } from '@/components/ui/PressTarget';
import { MOOD_BY_MOMENT } from '@/domain/characters/characterLines';
import { useServices, useStoreState } from '@/hooks/useAppStore';
import { type LineContext, useCharacterLine } from '@/hooks/useCharacterLine';

import { SpeechPanel } from './SpeechPanel';

/** The user's character commenting on `moment`. A tap gives another line. */
export function CharacterSpeech({
  heroSize,
  ...lineContext
}: LineContext & { heroSize?: number }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const characterId = useStoreState((state) => state.settings.characterId);
  const { line, showNextLine } = useCharacterLine(lineContext);

  function handlePress(): void {
    feedback.playHaptic('selection');
    showNextLine();
  }

  return (
    <PressTarget
      label={`${t(`characters.${characterId}`)}: ${line}`}
      hint={t('speech.anotherLine')}
      onPress={handlePress}
    >
      <SpeechPanel
        characterId={characterId}
        mood={MOOD_BY_MOMENT[lineContext.moment]}
        line={line}
        heroSize={heroSize}
      />
    </PressTarget>
  );
}
