import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterSpeech } from '@/components/character/CharacterSpeech';
import { GoalHeading } from '@/components/goals/GoalHeading';
import { TodayMetrics } from '@/components/home/TodayMetrics';
import { Glow } from '@/components/timer/Glow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Screen } from '@/components/ui/Screen';
import type { FinishedSession } from '@/domain/sessions/session';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useGoalTitle } from '@/hooks/useGoals';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { SPACING } from '@/theme/layout';

export function CompletionScreen({ session }: { session: FinishedSession }): ReactElement {
  const { t } = useTranslation();
  const { dismissCompletion } = useActions();
  const { formatCount, formatDate } = useFormatters();
  const { isCompact } = useLayoutMetrics();
  const isToday = useStoreState((state) => state.today === session.localDate);
  const goalTitle = useGoalTitle(session.goalId);
  const minutes = formatCount(session.creditedMin, 'minutes');
  useAndroidBack(dismissCompletion);
  useAnnouncement(t('completion.announcement', { minutes }));

  return (
    <Screen
      backdrop={<Glow />}
      footer={<Button label={t('completion.continue')} onPress={dismissCompletion} />}
      contentStyle={styles.content}
    >
      <View style={[styles.summary, !isCompact && styles.spaciousSummary]}>
        <AppText variant="label" color="secondaryText" role="heading">
          {t('completion.title')}
        </AppText>
        <Entrance effect="pop">
          <AppText variant="display" color="primary" isCentered>
            {t('completion.credit', { minutes })}
          </AppText>
        </Entrance>
        <GoalHeading title={goalTitle} />
        {!isToday && (
          <AppText variant="detail" color="secondaryText" isCentered>
            {t('completion.creditedTo', { date: formatDate(session.localDate, 'short') })}
          </AppText>
        )}
      </View>
      <CharacterSpeech
        moment="completion"
        seed={session.id}
        goalTitle={goalTitle}
        heroSize={isCompact ? undefined : 180}
      />
      <TodayMetrics isHighlighted={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
  spaciousSummary: { paddingBottom: SPACING.xxl },
});
