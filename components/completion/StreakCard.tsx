import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankProgress } from '@/components/rank/RankProgress';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { FireIcon } from '@/components/ui/icons';
import { Tag } from '@/components/ui/Tag';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { usePalette } from '@/hooks/usePalette';
import { useCurrentStreak, useFocusedDayCount, useTodayMinutes } from '@/hooks/useProgress';
import { ICON_SIZE, SPACING } from '@/theme/layout';

import { WeekStrip } from './WeekStrip';

/** Long enough to see the figures before they change. */
const CREDIT_DELAY_MS = 600;

/** What the session earned. After a date's first session, it shows the earlier figures and then counts up. */
export function StreakCard({
  creditedDate,
  isNewBestStreak,
}: {
  creditedDate: LocalDate;
  isNewBestStreak: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const streak = useCurrentStreak();
  const focusedDays = useFocusedDayCount();
  // The Celebration that follows reveals a new rank.
  const rankIndex = useStoreState((state) => state.progress.celebratedRankIndex);
  const isFirstOfDate = useStoreState((state) => state.statistics.dayStats[creditedDate]?.sessions === 1);
  const isCreditShown = useHasElapsed(CREDIT_DELAY_MS) || !isFirstOfDate;
  const isTodayDone = useTodayMinutes() > 0;
  const isFirstFrameDone = useDeferredValue(true, false);
  const hiddenDayCount = isCreditShown ? 0 : 1;
  const shownStreak = Math.max(streak - hiddenDayCount, 0);

  // The session's credit shows sooner when the card fades in after the first frame.
  if (!isFirstFrameDone) return null;
  return (
    <Entrance effect="fade">
      <Card style={styles.card}>
        <View style={styles.header}>
          <Entrance
            key={hiddenDayCount}
            effect={isCreditShown && isFirstOfDate ? 'pulse' : 'none'}
            style={styles.streak}
          >
            <Icon
              glyph={FireIcon}
              color={isCreditShown && isTodayDone ? 'accent' : 'mutedText'}
              size={ICON_SIZE.lg}
              isFilled
            />
            <AppText variant="heading">
              {shownStreak === 0
                ? t('completion.noStreak')
                : t('completion.streak', { number: formatNumber(shownStreak) })}
            </AppText>
          </Entrance>
          {isNewBestStreak && isCreditShown && (
            <Entrance effect="pop">
              <Tag text={t('completion.newBest')} color="warning" backgroundColor={palette.warningSurface} />
            </Entrance>
          )}
        </View>
        <WeekStrip creditedDate={creditedDate} isCreditShown={isCreditShown} />
        <RankProgress rankIndex={rankIndex} focusedDays={focusedDays - hiddenDayCount} />
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  streak: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
