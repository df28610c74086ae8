import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RankLadder } from '@/components/rank/RankLadder';
import { DayCharts } from '@/components/stats/DayCharts';
import { EmptyMessage } from '@/components/stats/EmptyMessage';
import { GoalTotals } from '@/components/stats/GoalTotals';
import { HourCard } from '@/components/stats/HourCard';
import { ReadFailureGroup } from '@/components/stats/ReadFailureGroup';
import { TotalMetrics } from '@/components/stats/TotalMetrics';
import { StartNowButton } from '@/components/timer/StartNowButton';
import { Chip } from '@/components/ui/Chip';
import { ExportIcon } from '@/components/ui/icons';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/Screen';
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
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  /** Scrolls only if the top of `view` is above the viewport. */
  function scrollIntoView(view: View | null): void {
    if (view === null || contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_, top) => {
      if (top < scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: top });
    });
  }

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
    <Screen header={header} isScrollable={false}>
      <ReadFailureGroup>
        <ScrollView
          ref={scrollViewRef}
          onScroll={(event) => {
            scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
          }}
          scrollEventThrottle={32}
        >
          <View ref={contentRef} collapsable={false} style={SCREEN_CONTENT_STYLE}>
            {!hasHistory && (
              <>
                <EmptyMessage title={t('stats.emptyTitle')} message={t('stats.emptyMessage')} />
                <StartNowButton />
              </>
            )}
            <TotalMetrics />
            <DayCharts isWeekShown={isFirstFrameDone} scrollIntoView={scrollIntoView} />
            {isFirstFrameDone && (
              <>
                <GoalTotals />
                <HourCard />
                <Section title={t('stats.ladder')}>
                  <RankLadder />
                </Section>
              </>
            )}
          </View>
        </ScrollView>
      </ReadFailureGroup>
    </Screen>
  );
}

/** Each navigation with `showsToday` has a new `params` object, and mounts the content anew. */
export function StatsScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Stats'>): ReactElement {
  const [lastReset, setLastReset] = useState({ params, key: 0 });
  if (params?.showsToday && params !== lastReset.params) setLastReset({ params, key: lastReset.key + 1 });
  return <StatsContent key={lastReset.key} />;
}
