import { buildRemark, type Remark } from '@/domain/characters/remark';
import { getTone, listNudgeTexts } from '@/domain/nudges/nudgeLines';
import { countDaysAway } from '@/domain/progress/statistics';
import { MIN_LIVE_STREAK } from '@/domain/progress/streakRisk';

import { useFormatters, useStoreState } from './useAppStore';
import { useScript } from './useCharacter';
import { useActiveGoal } from './useGoals';
import { useCurrentStreak } from './useProgress';

/** Returns what the character says on Home. The line changes each hour. */
export function useHomeRemark(): Remark {
  const script = useScript();
  const { formatNumber } = useFormatters();
  const today = useStoreState((state) => state.today);
  const hour = useStoreState((state) => Math.floor(state.minuteOfDay / 60));
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const streak = useCurrentStreak();
  const goal = useActiveGoal()?.title;

  function chooseRemark(): Remark {
    if (today in dayStats) return buildRemark(script, 'todayDone');
    if (streak === 0 && countDaysAway(dayStats, today) !== null) return buildRemark(script, 'streakBroken');
    const texts =
      streak >= MIN_LIVE_STREAK ? script.situations.liveStreak : listNudgeTexts(script, getTone(hour * 60));
    return {
      mood: 'nagging',
      texts: [...script.moments.goalPending, ...texts],
      values: { goal, streak: formatNumber(streak) },
    };
  }

  return { ...chooseRemark(), occasion: `${today} ${hour}` };
}
