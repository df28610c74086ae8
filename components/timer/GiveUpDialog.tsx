import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeechPanel } from '@/components/character/SpeechPanel';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { MOOD_BY_MOMENT } from '@/domain/characters/characterLines';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { useCharacterLine } from '@/hooks/useCharacterLine';

interface GiveUpDialogProps {
  sessionId: string;
  goalTitle: string | null;
  onClose(): void;
}

export function GiveUpDialog({ sessionId, goalTitle, onClose }: GiveUpDialogProps): ReactElement {
  const { t } = useTranslation();
  const { giveUpTimer } = useActions();
  const characterId = useStoreState((state) => state.settings.characterId);
  const { line } = useCharacterLine({ moment: 'giveUp', seed: sessionId, goalTitle });
  return (
    <Dialog
      title={t('timer.giveUpTitle')}
      message={t('timer.giveUpMessage')}
      preferredCancelLabel={t('timer.keepGoing')}
      onCancel={onClose}
      confirmButton={<Button kind="destructive" label={t('timer.giveUp')} onPress={giveUpTimer} />}
    >
      <SpeechPanel characterId={characterId} mood={MOOD_BY_MOMENT.giveUp} line={line} heroSize={96} />
    </Dialog>
  );
}
