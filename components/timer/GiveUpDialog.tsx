import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemarkBubble } from '@/components/character/CharacterBubble';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { buildRemark } from '@/domain/characters/remark';
import { type ActiveSession, getRemainingMinutes } from '@/domain/sessions/session';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useScript } from '@/hooks/useCharacter';
import { useGoalTitle } from '@/hooks/useGoals';

interface GiveUpDialogProps {
  session: ActiveSession;
  onClose(): void;
}

export function GiveUpDialog({ session, onClose }: GiveUpDialogProps): ReactElement {
  const { t } = useTranslation();
  const { giveUpTimer, resumeTimer } = useActions();
  const remark = buildRemark(useScript(), 'giveUp', { goal: useGoalTitle(session.goalId) });
  const { formatCount } = useFormatters();
  const remainingMinutes = useStoreState((state) => getRemainingMinutes(session, state.now));

  function continueSession(): void {
    resumeTimer();
    onClose();
  }

  return (
    <Dialog
      title={t('timer.giveUpTitle')}
      message={t('timer.giveUpMessage', { minutes: formatCount(remainingMinutes, 'minutes') })}
      preferredButton={<Button label={t('timer.keepGoing')} onPress={continueSession} />}
      onCancel={onClose}
      confirmButton={<Button kind="destructive" label={t('timer.giveUp')} onPress={giveUpTimer} />}
    >
      <RemarkBubble remark={remark} />
    </Dialog>
  );
}
