import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { findLongestDurationBefore } from '@/domain/sessions/session';
import { MS_PER_MINUTE } from '@/domain/time/localDate';
import { getEndOfDate } from '@/domain/time/userDate';
import { useFormatters } from '@/hooks/useAppStore';
import { useCurrentDay } from '@/hooks/useCalendar';
import { useCurrentStreak, useTodayMinutes } from '@/hooks/useProgress';

interface NextDateNoticeProps {
  plannedMin: number;
  onShorten(plannedMin: number): void;
}

/** Says that a session of `plannedMin` would count for tomorrow, and offers a length that keeps a streak. */
export function NextDateNotice({ plannedMin, onShorten }: NextDateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { now, today, timeZone, dayStartHour } = useCurrentDay();
  const streak = useCurrentStreak();
  const isTodayDone = useTodayMinutes() > 0;
  const dayEnd = getEndOfDate(today, timeZone, dayStartHour);

  if (now.getTime() + plannedMin * MS_PER_MINUTE < dayEnd.getTime()) return null;
  if (isTodayDone || streak === 0) return <Notice kind="warning" message={t('setup.countsTomorrow')} />;

  const shorterMinutes = findLongestDurationBefore(dayEnd, now);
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
