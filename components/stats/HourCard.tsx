import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { listRecentDates } from '@/domain/progress/gridColumns';
import { buildHourChart, type HourChart, MIN_BEST_HOUR_SESSION_COUNT } from '@/domain/progress/hourChart';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { useSessions } from '@/hooks/useSessions';
import { SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';

import { ReadFailureNote } from './ReadFailureGroup';

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 4;
const AXIS_HOURS = [0, 6, 12, 18];
const LARGE_TEXT_AXIS_HOURS = [0, 12];

function HourBars({ minutesByHour, bestHour }: HourChart): ReactElement {
  const { gridLevels } = usePalette();
  const { formatHour } = useFormatters();
  const { isLargeText } = useLayoutMetrics();
  const maxMinutes = Math.max(...minutesByHour, 1);

  function renderBar(minutes: number, hour: number): ReactElement {
    const height = EMPTY_BAR_HEIGHT + (minutes / maxMinutes) * (MAX_BAR_HEIGHT - EMPTY_BAR_HEIGHT);
    const focusedColor = hour === bestHour ? gridLevels[4] : gridLevels[3];
    return (
      <View
        key={hour}
        style={[styles.bar, { height, backgroundColor: minutes > 0 ? focusedColor : gridLevels[0] }]}
      />
    );
  }

  return (
    <>
      <View style={styles.bars}>{minutesByHour.map(renderBar)}</View>
      <View style={styles.axis}>
        {(isLargeText ? LARGE_TEXT_AXIS_HOURS : AXIS_HOURS).map((hour) => (
          <AppText key={hour} variant="caption" color="mutedText" style={styles.axisLabel}>
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
    </>
  );
}

/** Focus by hour of the day, over the weeks of Home's grid. */
export function HourCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatHour } = useFormatters();
  const today = useStoreState((state) => state.today);
  const timeZone = useStoreState((state) => state.timeZone);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  // Deferred, so that the time zone conversion of every session never delays a tap.
  const read = useDeferredValue(useSessions(listRecentDates(today, firstWeekday)));
  const chart = buildHourChart(read.sessions, timeZone);
  const isReady = read.status === 'ready';
  const hourTexts = chart.minutesByHour.flatMap((minutes, hour) =>
    minutes > 0 ? `${formatHour(hour)}, ${formatDuration(minutes)}` : [],
  );
  const summary = t('stats.hours.summary', { hours: hourTexts.join('; ') || t('stats.noFocus') });

  function getHeadline({ bestHour, sessionCount }: HourChart): string {
    if (bestHour !== null) return t('stats.hours.best', { hour: formatHour(bestHour) });
    const count = MIN_BEST_HOUR_SESSION_COUNT - sessionCount;
    return t(sessionCount === 0 ? 'stats.hours.empty' : 'stats.hours.pending', { count });
  }

  return (
    <Section title={t('stats.hours.title')}>
      <Card style={styles.card}>
        <View accessible>
          <AppText variant="caption" color="mutedText">
            {t('stats.hours.period')}
          </AppText>
          <AppText variant="subheading" style={styles.headline}>
            {isReady && getHeadline(chart)}
          </AppText>
        </View>
        <View accessible role="img" aria-hidden={!isReady} aria-label={summary}>
          <HourBars {...chart} />
        </View>
        <ReadFailureNote read={read} message={t('stats.hours.readFailed')} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  headline: { minHeight: TEXT_STYLES.subheading.lineHeight },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: SPACING.xs },
  axis: { flexDirection: 'row', marginTop: SPACING.xs },
  axisLabel: { flex: 1 },
});
