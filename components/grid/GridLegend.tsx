import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GRID_LEVELS } from '@/domain/progress/grid';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/layout';

export function GridLegend(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={t('stats.legend')} style={styles.legend}>
      <AppText variant="caption" color="mutedText">
        {t('stats.less')}
      </AppText>
      {GRID_LEVELS.map((level) => (
        <View key={level} style={[styles.swatch, { backgroundColor: palette.gridLevels[level] }]} />
      ))}
      <AppText variant="caption" color="mutedText">
        {t('stats.more')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: SPACING.xs },
});
