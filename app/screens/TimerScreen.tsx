import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CharacterSpeech } from '@/components/character/CharacterSpeech';
import { GoalHeading } from '@/components/goals/GoalHeading';
import { DeliveryNotice } from '@/components/notifications/DeliveryNotice';
import { Countdown } from '@/components/timer/Countdown';
import { GiveUpDialog } from '@/components/timer/GiveUpDialog';
import { Glow } from '@/components/timer/Glow';
import { SessionStatus } from '@/components/timer/SessionStatus';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PauseIcon, PlayIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import type { ActiveSession } from '@/domain/sessions/session';
import { useActions } from '@/hooks/useAppStore';
import { useGoalTitle } from '@/hooks/useGoals';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/layout';

const MAX_RING_SIZE = 320;

export function TimerScreen({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { pauseTimer, resumeTimer } = useActions();
  const { contentWidth, windowHeight } = useLayoutMetrics();
  const goalTitle = useGoalTitle(session.goalId);
  const [isConfirmingGiveUp, setIsConfirmingGiveUp] = useState(false);
  const isPaused = session.status === 'paused';

  const footer = (
    <ButtonRow>
      <Button kind="secondary" label={t('timer.giveUp')} onPress={() => setIsConfirmingGiveUp(true)} />
      <Button
        label={isPaused ? t('timer.resume') : t('timer.pause')}
        glyph={isPaused ? PlayIcon : PauseIcon}
        isGlyphFilled
        onPress={isPaused ? resumeTimer : pauseTimer}
      />
    </ButtonRow>
  );

  return (
    <Screen
      backdrop={<Glow color={isPaused ? palette.accentGradient[0] : undefined} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <GoalHeading title={goalTitle} />
      <Countdown session={session} size={Math.min(MAX_RING_SIZE, contentWidth, windowHeight * 0.37)}>
        <SessionStatus session={session} />
      </Countdown>
      {!isPaused && (
        <DeliveryNotice
          kind="completion"
          messages={{ off: t('timer.alertOff'), failed: t('timer.alertFailed') }}
        />
      )}
      <CharacterSpeech moment={session.status} seed={session.id} goalTitle={goalTitle} />
      {isConfirmingGiveUp && (
        <GiveUpDialog
          sessionId={session.id}
          goalTitle={goalTitle}
          onClose={() => setIsConfirmingGiveUp(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', paddingTop: SPACING.xxl },
});
