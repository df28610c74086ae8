import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownScreen } from '@/components/timer/CountdownScreen';
import { GiveUpDialog } from '@/components/timer/GiveUpDialog';
import { KeepScreenOn } from '@/components/timer/KeepScreenOn';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PauseIcon, PlayIcon } from '@/components/ui/icons';
import { buildRemark } from '@/domain/characters/remark';
import { getTimerMoment } from '@/domain/characters/timerMoment';
import { type ActiveSession, getRemainingMs } from '@/domain/sessions/session';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useScript } from '@/hooks/useCharacter';
import { useDayEnd } from '@/hooks/useDayEnd';
import { useGoalTitle } from '@/hooks/useGoals';

/** Returns which of today's sessions this is, or that it will count for the next date. */
function useSessionSubtitle(session: ActiveSession): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dayEndMs = useDayEnd().getTime();
  const endsTomorrow = useStoreState(({ now }) => now.getTime() + getRemainingMs(session, now) >= dayEndMs);
  const completedCount = useStoreState((state) => state.statistics.dayStats[state.today]?.sessions ?? 0);
  return endsTomorrow
    ? t('timer.countsTomorrow')
    : t('timer.sessionNumber', { number: formatNumber(completedCount + 1) });
}

export function TimerScreen({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const { pauseTimer, resumeTimer } = useActions();
  const goalTitle = useGoalTitle(session.goalId);
  const subtitle = useSessionSubtitle(session);
  const moment = useStoreState((state) => getTimerMoment(session, state.now).moment);
  const occasion = useStoreState((state) => getTimerMoment(session, state.now).lineNumber);
  const remark = { ...buildRemark(useScript(), moment, { goal: goalTitle }), occasion };
  const keepScreenOn = useStoreState((state) => state.settings.keepScreenOn);
  const [isConfirmingGiveUp, setIsConfirmingGiveUp] = useState(false);
  const isPaused = session.status === 'paused';

  const footer = (
    <ButtonRow>
      <Button kind="plain" label={t('timer.giveUp')} onPress={() => setIsConfirmingGiveUp(true)} />
      <Button
        kind={isPaused ? 'primary' : 'secondary'}
        label={isPaused ? t('timer.resume') : t('timer.pause')}
        glyph={isPaused ? PlayIcon : PauseIcon}
        isGlyphFilled
        onPress={isPaused ? resumeTimer : pauseTimer}
      />
    </ButtonRow>
  );

  return (
    <>
      <CountdownScreen
        title={goalTitle ?? t('goals.deleted')}
        subtitle={subtitle}
        remark={remark}
        interval={session}
        footer={footer}
      />
      {keepScreenOn && !isPaused && <KeepScreenOn />}
      {isConfirmingGiveUp && <GiveUpDialog session={session} onClose={() => setIsConfirmingGiveUp(false)} />}
    </>
  );
}
