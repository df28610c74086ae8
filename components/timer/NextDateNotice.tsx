import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { findLongestDurationBefore } from '@/domain/sessions/session';
import { MS_PER_MINUTE } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useDayEnd } from '@/hooks/useDayEnd';
import { useCurrentStreak, useTodayMinutes } from '@/hooks/useProgress';

interface NextDateNoticeProps {
  plannedMin: number;
  onShorten(plannedMin: number): void;
}

/** Says that a session of `plannedMin` would count for tomorrow, and offers a length that keeps a streak. */
export function NextDateNotice({ plannedMin, onShorten }: NextDateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const streak = useCurrentStreak();
  const isTodayDone = useTodayMinutes() > 0;
  const dayEnd = useDayEnd();
  const endsToday = useStoreState(({ now }) => now.getTime() + plannedMin * MS_PER_MINUTE < dayEnd.getTime());
  const shorterMinutes = useStoreState(({ now }) => findLongestDurationBefore(dayEnd, now));

  if (endsToday) return null;
  if (isTodayDone || streak === 0) return <Notice kind="warning" message={t('setup.countsTomorrow')} />;

  const action =
    shorterMinutes === null
      ? undefined
      : {
          label: t('setup.shorten', { duration: formatDuration(shorterMinutes) }),
          onPress: () => onShorten(shorterMinutes),
        };
  return (
    <Notice
      kind="warning"
      message={t('setup.breaksStreak', { streak: formatNumber(streak) })}
      action={action}
    />
  );
}
