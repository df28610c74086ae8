import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterMessage } from '@/components/character/CharacterMessage';
import { RankLadder } from '@/components/rank/RankLadder';
import { GoalTotals } from '@/components/stats/GoalTotals';
import { HistoryCard } from '@/components/stats/HistoryCard';
import { TotalMetrics } from '@/components/stats/TotalMetrics';
import { StartNowButton } from '@/components/timer/StartNowButton';
import { Chip } from '@/components/ui/Chip';
import { ExportIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TitleBar } from '@/components/ui/TitleBar';
import { useFocusedDayCount } from '@/hooks/useProgress';

import type { TabParams } from '../navigation/routes';

function StatsContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHistory = useFocusedDayCount() > 0;
  // The grid shows sooner when the sections under it mount after the first frame.
  const isFirstFrameDone = useDeferredValue(true, false);

  const header = (
    <TitleBar title={t('tabs.stats')}>
      <Chip
        isProminent
        glyph={ExportIcon}
        label={t('common.shareCard')}
        onPress={() => navigation.navigate('Share')}
      />
    </TitleBar>
  );

  return (
    <Screen header={header}>
      {!hasHistory && (
        <>
          <CharacterMessage mood="nagging" title={t('stats.emptyTitle')} message={t('stats.emptyMessage')} />
          <StartNowButton />
        </>
      )}
      <TotalMetrics />
      <HistoryCard />
      {isFirstFrameDone && (
        <Section title={t('stats.ladder')}>
          <RankLadder />
        </Section>
      )}
      {isFirstFrameDone && hasHistory && (
        <Section title={t('stats.byGoal')}>
          <GoalTotals />
        </Section>
      )}
    </Screen>
  );
}

/** Each navigation with `showsToday` has a new `params` object, and mounts the content anew. */
export function StatsScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Stats'>): ReactElement {
  const [lastReset, setLastReset] = useState({ params, key: 0 });
  if (params?.showsToday && params !== lastReset.params) setLastReset({ params, key: lastReset.key + 1 });
  return <StatsContent key={lastReset.key} />;
}
