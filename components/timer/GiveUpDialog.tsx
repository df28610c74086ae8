import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemarkBubble } from '@/components/character/CharacterBubble';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { buildRemark } from '@/domain/characters/remark';
import type { ActiveSession } from '@/domain/sessions/session';
import { useActions } from '@/hooks/useAppStore';
import { useScript } from '@/hooks/useCharacter';
import { useGoalTitle } from '@/hooks/useGoals';

interface GiveUpDialogProps {
  session: ActiveSession;
  onClose(): void;
}

export function GiveUpDialog({ session, onClose }: GiveUpDialogProps): ReactElement {
  const { t } = useTranslation();
  const { giveUpTimer } = useActions();
  const remark = buildRemark(useScript(), 'giveUp', { goal: useGoalTitle(session.goalId) });
  return (
    <Dialog
      title={t('timer.giveUpTitle')}
      message={t('timer.giveUpMessage')}
      preferredCancelLabel={t('timer.keepGoing')}
      onCancel={onClose}
      confirmButton={<Button kind="destructive" label={t('timer.giveUp')} onPress={giveUpTimer} />}
    >
      <RemarkBubble remark={remark} />
    </Dialog>
  );
}
