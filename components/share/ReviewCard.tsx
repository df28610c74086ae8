import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellCheck } from '@/components/grid/CellCheck';
import { AppText } from '@/components/ui/AppText';
import {
  CalendarCheckIcon,
  CheckCircleIcon,
  FlagIcon,
  HandshakeIcon,
  TimerIcon,
} from '@/components/ui/icons';
import { Metric, type MetricProps } from '@/components/ui/Metric';
import { getGridLevel } from '@/domain/progress/grid';
import type { WeeklyReview } from '@/domain/progress/weeklyReview';
import { DAYS_PER_WEEK } from '@/domain/time/localDate';
import { useFormatters } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { useFormatWeek } from '@/hooks/useWeeks';
import { SPACING } from '@/theme/layout';

import { CardFrame, type ShareCardProps } from './CardFrame';

const MAX_FIGURE_COUNT = 3;

/** Returns the figures that have data, most important first. */
function useReviewFigures(review: WeeklyReview): MetricProps[] {
  const { minutes, commitments, abandonedCount, focusedDayCount, completedCount } = review;
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const figures: (MetricProps | false)[] = [
    { glyph: TimerIcon, color: 'primary', value: formatDuration(minutes), label: t('share.review.focused') },
    commitments !== null && {
      glyph: HandshakeIcon,
      color: 'accent',
      value: t('share.review.fraction', { part: commitments.keptCount, total: commitments.totalCount }),
      label: t('share.review.commitmentsKept'),
    },
    abandonedCount > 0 && {
      glyph: FlagIcon,
      color: 'error',
      value: formatNumber(abandonedCount),
      label: t('share.review.abandoned'),
    },
    focusedDayCount > 0 && {
      glyph: CalendarCheckIcon,
      color: 'primary',
      value: t('share.review.fraction', { part: focusedDayCount, total: DAYS_PER_WEEK }),
      label: t('share.review.days'),
    },
    completedCount > 0 && {
      glyph: CheckCircleIcon,
      color: 'primary',
      value: formatNumber(completedCount),
      label: t('share.review.completed', { count: completedCount }),
    },
  ];
  return figures.filter((figure) => figure !== false).slice(0, MAX_FIGURE_COUNT);
}

function ReviewDay({ date, minutes }: WeeklyReview['days'][number]): ReactElement {
  const palette = usePalette();
  const { formatDate } = useFormatters();
  const level = getGridLevel(minutes);
  return (
    <View style={styles.day}>
      <View style={[styles.cell, { backgroundColor: palette.gridLevels[level] }]}>
        {level > 0 && <CellCheck level={level} />}
      </View>
      <AppText variant="caption" color="mutedText" allowFontScaling={false} isCentered>
        {formatDate(date, 'weekday')}
      </AppText>
    </View>
  );
}

export function ReviewCard({ review, ...props }: ShareCardProps & { review: WeeklyReview }): ReactElement {
  const { t } = useTranslation();
  const week = useFormatWeek()(review.weekStart);
  const figures = useReviewFigures(review);
  const figureTexts = figures.map(({ value, label }) => `${value} ${label}`);
  return (
    <CardFrame
      {...props}
      caption={week}
      description={t('share.review.description', { week, figures: figureTexts.join(', ') })}
    >
      <View style={styles.row}>
        {review.days.map((day) => (
          <ReviewDay key={day.date} {...day} />
        ))}
      </View>
      <View style={styles.row}>
        {figures.map((figure) => (
          <Metric key={figure.label} {...figure} hasFixedSize />
        ))}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  day: { flex: 1, gap: 2 },
  cell: { height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: SPACING.md },
});
