import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/localDate';
import { getRemainingMs, type Interval } from './session';

/** Returns `mm:ss`, or `h:mm:ss` above 60 minutes. Rounds up, so 00:00 means that the session has ended. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / MS_PER_SECOND);
  const hours = totalSeconds > 3600 ? Math.floor(totalSeconds / 3600) : 0;
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) - hours * 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns the delay until the countdown's next second, or until the next minute when none runs. */
export function getTickDelayMs(interval: Interval | null, now: Date): number {
  if (interval !== null && interval.status !== 'paused')
    return getRemainingMs(interval, now) % MS_PER_SECOND || MS_PER_SECOND;
  return MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE);
}
