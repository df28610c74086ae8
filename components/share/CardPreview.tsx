import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRank } from '@/domain/progress/rank';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { useCurrentStreak, useFocusedDayCount } from '@/hooks/useProgress';
import { BORDER_WIDTH, RADIUS } from '@/theme/layout';

import { CARD_ASPECT_RATIO, ProgressCard } from './ProgressCard';

const MAX_HEIGHT_RATIO = 0.56;

export function CardPreview(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatCount } = useFormatters();
  const { contentWidth, windowHeight } = useLayoutMetrics();
  const rank = getRank(useStoreState((state) => state.progress.rankIndex));
  const bestStreak = useStoreState((state) => state.progress.bestStreak);
  const currentStreak = useCurrentStreak();
  const focusedDays = useFocusedDayCount();
  const description = t('share.description', {
    rank: t(`ranks.${rank.id}`),
    focusedDays: formatCount(focusedDays, 'focusedDays'),
    currentStreak: formatCount(currentStreak, 'days'),
    bestStreak: formatCount(bestStreak, 'days'),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.preview, { borderColor: palette.border }]}
    >
      <ProgressCard
        width={Math.min(contentWidth - 2 * BORDER_WIDTH, windowHeight * MAX_HEIGHT_RATIO * CARD_ASPECT_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderWidth: BORDER_WIDTH, borderRadius: RADIUS.xl, overflow: 'hidden' },
});
