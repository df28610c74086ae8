import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';

import { AdSlot } from '@/components/ad/AdSlot';
import { CharacterSpeech } from '@/components/character/CharacterSpeech';
import { ActiveGoalButton } from '@/components/home/ActiveGoalButton';
import { PermissionBanner } from '@/components/home/PermissionBanner';
import { RecentWeeksCard } from '@/components/home/RecentWeeksCard';
import { TodayMetrics } from '@/components/home/TodayMetrics';
import { RankCard } from '@/components/rank/RankCard';
import { StartNowButton } from '@/components/timer/StartNowButton';
import { Screen } from '@/components/ui/Screen';
import { blockTouches } from '@/components/ui/TouchGuard';
import { getHomeMoment } from '@/domain/characters/characterLines';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { useActiveGoal } from '@/hooks/useGoals';

import type { TabParams } from '../navigation/routes';

export function HomeScreen({ navigation }: BottomTabScreenProps<TabParams, 'Home'>): ReactElement {
  const { clearNewlyCreditedDate } = useActions();
  const today = useStoreState((state) => state.today);
  const hour = useStoreState((state) => Math.floor(state.minuteOfDay / 60));
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const goalTitle = useActiveGoal()?.title ?? null;
  // Home mounts anew after each session. It animates a new credit once.
  const [highlightedDate] = useState(useStoreState((state) => state.newlyCreditedDate));
  useEffect(clearNewlyCreditedDate, [clearNewlyCreditedDate]);

  function showStats(): void {
    blockTouches();
    navigation.navigate('Stats', { showsToday: true });
  }

  const footer = (
    <>
      {goalTitle !== null && <ActiveGoalButton title={goalTitle} />}
      <StartNowButton />
    </>
  );

  return (
    <Screen footer={footer}>
      <PermissionBanner />
      <CharacterSpeech
        moment={getHomeMoment(dayStats, today)}
        seed={`${today} ${hour}`}
        goalTitle={goalTitle}
      />
      <TodayMetrics isHighlighted={highlightedDate === today} />
      <RankCard />
      <RecentWeeksCard highlightedDate={highlightedDate} onPress={showStats} />
      <AdSlot />
    </Screen>
  );
}
