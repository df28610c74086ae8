import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/time/localDate';
import { getLocalTime } from '@/domain/time/timeZone';
import { getDeliveryStatus } from '@/store/deliveryStatus';

import { useFormatters, useStoreState } from './useAppStore';

/** Returns when the next nudge comes, or why there is none. Null when the app cannot tell. */
export function useNextNudgeText(): string | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useStoreState((state) => getLocalTime(state.now, state.timeZone).date);
  const timeZone = useStoreState((state) => state.timeZone);
  const status = useStoreState((state) => getDeliveryStatus(state, 'nudge'));
  const isTodayDone = useStoreState((state) => state.today in state.statistics.dayStats);
  const nextNudge = useStoreState(({ scheduledNudges, now }) =>
    scheduledNudges.find((nudge) => Date.parse(nudge.fireAt) > now.getTime()),
  );

  if (status === 'off') return t('settings.nextNudge.permissionOff');
  if (status !== 'on') return null;
  if (nextNudge === undefined) return t('settings.nextNudge.nonePlanned');
  const time = formatTime(new Date(nextNudge.fireAt), timeZone);
  // Beside a clock time, "today" and "tomorrow" mean the calendar's dates, whenever the user's day starts.
  const { date } = getLocalTime(new Date(nextNudge.fireAt), timeZone);
  if (date === today) return t('settings.nextNudge.today', { time });
  const text =
    date === addDays(today, 1)
      ? t('settings.nextNudge.tomorrow', { time })
      : t('settings.nextNudge.later', { time, date: formatDate(date, 'short') });
  return isTodayDone ? `${t('settings.nextNudge.todayDone')} ${text}` : text;
}
