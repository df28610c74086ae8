import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCellSize } from '@/components/grid/cellGeometry';
import { RecentGrid } from '@/components/grid/RecentGrid';
import { RankBadge } from '@/components/rank/RankBadge';
import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import { GradientFill } from '@/components/ui/GradientFill';
import { RECENT_WEEK_COUNT } from '@/domain/progress/grid';
import { getRank } from '@/domain/progress/rank';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { PaletteContext } from '@/hooks/usePalette';
import { useFocusedDayCount } from '@/hooks/useProgress';
import { CARD_HEIGHT_PX, CARD_WIDTH_PX } from '@/services/cardExporter/cardExporter';
import { BRAND_COLORS, BRAND_PALETTE } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import { StreakMetrics } from './StreakMetrics';

export const CARD_ASPECT_RATIO = CARD_WIDTH_PX / CARD_HEIGHT_PX;

const LAYOUT_WIDTH = 360;
const PADDING = SPACING.xxl;

interface ProgressCardProps {
  ref?: Ref<View>;
  width: number;
}

/** The shared image. It has one layout, palette and text size, and is scaled to `width`. */
export function ProgressCard({ ref, width }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const rank = getRank(useStoreState((state) => state.progress.rankIndex));
  const focusedDays = useFocusedDayCount();

  return (
    <PaletteContext value={BRAND_PALETTE}>
      <View
        ref={ref}
        collapsable={false}
        testID="progress-card"
        aria-hidden
        style={[styles.frame, { width, height: width / CARD_ASPECT_RATIO }]}
      >
        <GradientFill colors={[BRAND_COLORS.deepTeal, BRAND_PALETTE.background]} />
        <View style={[styles.layout, { transform: [{ scale: width / LAYOUT_WIDTH }] }]}>
          <View style={styles.header}>
            <RankBadge rankId={rank.id} size={68} />
            <View style={styles.fill}>
              <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
                {formatCount(focusedDays, 'focusedDays')}
              </AppText>
              <AppText variant="title" allowFontScaling={false} style={styles.rankName}>
                {t(`ranks.${rank.id}`)}
              </AppText>
            </View>
          </View>
          <RecentGrid cellSize={getCellSize(LAYOUT_WIDTH - 2 * PADDING, RECENT_WEEK_COUNT)} />
          <View style={styles.row}>
            <StreakMetrics />
          </View>
          <View style={styles.row}>
            <CharacterPortrait characterId="default" mood="nagging" size={32} />
            <AppText variant="heading" allowFontScaling={false} style={styles.fill}>
              {t('app.name')}
            </AppText>
            <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
              {t('app.tagline')}
            </AppText>
          </View>
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: BRAND_PALETTE.background, overflow: 'hidden' },
  layout: {
    position: 'absolute',
    width: LAYOUT_WIDTH,
    height: LAYOUT_WIDTH / CARD_ASPECT_RATIO,
    justifyContent: 'space-between',
    padding: PADDING,
    transformOrigin: 'top left',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
  rankName: { lineHeight: 30 },
});
