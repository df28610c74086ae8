import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { FireIcon, TimerIcon, TrophyIcon } from '@/components/ui/icons';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { useCurrentStreak, useMinutesAtRisk, useTodayMinutes } from '@/hooks/useProgress';
import type { ColorName } from '@/theme/colors';
import { ICON_SIZE, SPACING } from '@/theme/layout';

interface FigureProps {
  glyph: Glyph;
  color: ColorName;
  value: number;
  label: string;
  testID: string;
  /** Replaces `label`, and draws attention to the figure. */
  warning?: string | null;
}

function Figure({ glyph, color, value, label, testID, warning }: FigureProps): ReactElement {
  const palette = usePalette();
  const valueText = useFormatters().formatNumber(value);
  return (
    <View
      accessible
      role="group"
      aria-label={warning ? `${valueText} ${label}, ${warning}` : `${valueText} ${label}`}
      style={[styles.figure, warning ? { backgroundColor: palette.warningSurface } : null]}
    >
      <View style={styles.value}>
        <Icon glyph={glyph} color={warning ? 'warning' : color} size={ICON_SIZE.sm} isFilled />
        <AppText variant="button" color={warning ? 'warning' : 'text'} testID={testID}>
          {valueText}
        </AppText>
      </View>
      <AppText variant="caption" color={warning ? 'warning' : 'mutedText'}>
        {warning ?? label}
      </AppText>
    </View>
  );
}

export function TodayMetrics(): ReactElement {
  const { t } = useTranslation();
  const currentStreak = useCurrentStreak();
  const { formatDuration } = useFormatters();
  const minutesAtRisk = useMinutesAtRisk();
  const todayMinutes = useTodayMinutes();
  const bestStreak = useStoreState((state) => state.progress.bestStreak);
  return (
    <>
      <Figure
        glyph={FireIcon}
        color={todayMinutes > 0 ? 'accent' : 'mutedText'}
        value={currentStreak}
        label={t('metrics.currentStreak')}
        testID="current-streak"
        warning={
          minutesAtRisk === null ? null : t('home.timeLeft', { duration: formatDuration(minutesAtRisk) })
        }
      />
      <Figure
        glyph={TimerIcon}
        color="primary"
        value={todayMinutes}
        label={t('metrics.minutesToday', { count: todayMinutes })}
        testID="today-minutes"
      />
      <Figure
        glyph={TrophyIcon}
        color="gold"
        value={bestStreak}
        label={t('metrics.bestStreak')}
        testID="best-streak"
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 10 },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
