import { buildRemark, type Remark } from '@/domain/characters/remark';
import { getTone, listNudgeTexts } from '@/domain/nudges/nudgeLines';
import { countDaysAway } from '@/domain/progress/streak';
import { MIN_LIVE_STREAK } from '@/domain/progress/streakRisk';

import { useFormatters, useStoreState } from './useAppStore';
import { useScript } from './useCharacter';
import { useBrokenCommitmentTime, useMuteEndDate, usePendingCommitment } from './useCommitment';
import { useActiveGoal } from './useGoals';
import { useCurrentStreak, useMinutesAtRisk } from './useProgress';

/** Returns what the character says on Home. The line changes each hour and after each session. */
export function useHomeRemark(): Remark {
  const script = useScript();
  const { formatNumber } = useFormatters();
  const today = useStoreState((state) => state.today);
  const hour = useStoreState((state) => Math.floor(state.minuteOfDay / 60));
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const streak = useCurrentStreak();
  const goal = useActiveGoal()?.title;

  const commitment = usePendingCommitment();
  const brokenTime = useBrokenCommitmentTime();
  const isAtRisk = useMinutesAtRisk() !== null;
  const isMuted = useMuteEndDate() !== null;
  const values = { goal, streak: formatNumber(streak), time: commitment?.time ?? brokenTime };

  function chooseRemark(): Remark {
    if (today in dayStats) return buildRemark(script, 'todayDone');
    if (commitment?.isDue) return { mood: 'alarmed', texts: script.situations.commitmentDue };
    if (isAtRisk) return buildRemark(script, 'streakAtRisk');
    if (commitment !== null) return buildRemark(script, 'commitmentPending');
    if (isMuted) return buildRemark(script, 'muted');
    if (brokenTime !== null) return { mood: 'nagging', texts: script.situations.commitmentBroken };
    if (streak === 0 && countDaysAway(dayStats, today) !== null) return buildRemark(script, 'streakBroken');
    const texts =
      streak >= MIN_LIVE_STREAK ? script.situations.liveStreak : listNudgeTexts(script, getTone(hour * 60));
    return { mood: 'nagging', texts: [...script.moments.goalPending, ...texts] };
  }

  return { ...chooseRemark(), values, occasion: `${today} ${hour} ${dayStats[today]?.sessions}` };
}
