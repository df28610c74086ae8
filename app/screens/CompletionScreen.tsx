import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CharacterStage } from '@/components/character/CharacterStage';
import { useSceneHeight } from '@/components/character/useSceneHeight';
import { StreakCard } from '@/components/completion/StreakCard';
import { NextSessionButton } from '@/components/timer/NextSessionButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Entrance } from '@/components/ui/Entrance';
import { CoffeeIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { canContinueAfter, getBreakMinutes } from '@/domain/sessions/breaks';
import type { FinishedSession } from '@/domain/sessions/session';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useCharacterColors } from '@/hooks/useCharacter';
import { useCompletionResult } from '@/hooks/useCompletionResult';
import { useGoalTitle } from '@/hooks/useGoals';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useTodayMinutes } from '@/hooks/useProgress';

/** The speech box, the credit, the streak card and the footer. */
const FIXED_CONTENT_HEIGHT = 500;

export function CompletionScreen({ session }: { session: FinishedSession }): ReactElement {
  const { t } = useTranslation();
  const { dismissCompletion, startBreak } = useActions();
  const { formatCount, formatDate, formatDuration } = useFormatters();
  const insets = useSafeAreaInsets();
  const { wall } = useCharacterColors();
  const { isLargeText } = useLayoutMetrics();
  const sceneHeight = useSceneHeight(FIXED_CONTENT_HEIGHT, insets.top);
  const { remark, isNewBestStreak } = useCompletionResult(session);
  const todayMinutes = useTodayMinutes();
  const isToday = useStoreState((state) => state.today === session.localDate);
  const canContinue = useStoreState(
    ({ progress, now }) => findUncelebratedRankIndex(progress) === null && canContinueAfter(session, now),
  );
  const goalTitle = useGoalTitle(session.goalId);
  const minutes = formatCount(session.creditedMin, 'minutes');
  useAndroidBack(dismissCompletion);
  useAnnouncement(t('completion.announcement', { minutes }));

  const creditText = isToday
    ? t('completion.todayTotal', { duration: formatDuration(todayMinutes) })
    : t('completion.creditedTo', { date: formatDate(session.localDate, 'short') });
  // With large text these scroll, because three stacked buttons would cover the result.
  const continuationButtons = canContinue && (
    <ButtonRow>
      <Button
        kind="secondary"
        glyph={CoffeeIcon}
        label={t('completion.break', { duration: formatDuration(getBreakMinutes(session.creditedMin)) })}
        onPress={startBreak}
      />
      <NextSessionButton kind="secondary" />
    </ButtonRow>
  );
  const footer = (
    <>
      {!isLargeText && continuationButtons}
      <Button label={t('completion.continue')} onPress={dismissCompletion} />
    </>
  );
  const stage = <CharacterStage remark={remark} height={sceneHeight} topInset={insets.top} motion="full" />;

  return (
    <Screen hero={{ color: wall, content: stage }} footer={footer}>
      <View>
        <AppText variant="caption" color="mutedText" role="heading" isCentered>
          {t('completion.title')}
        </AppText>
        <Entrance effect="pulse">
          <AppText variant="display" color="primary" isCentered>
            {t('completion.credit', { minutes })}
          </AppText>
        </Entrance>
        <AppText variant="detail" color="secondaryText" isCentered>
          {goalTitle ?? t('goals.deleted')} · {creditText}
        </AppText>
      </View>
      <StreakCard creditedDate={session.localDate} isNewBestStreak={isNewBestStreak} />
      {isLargeText && continuationButtons}
    </Screen>
  );
}
