import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { useFormatters } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/layout';

/** The difference from the week before. `minutes` is negative for a decrease. */
export function WeekChange({
  minutes,
  isCurrentWeek,
}: {
  minutes: number;
  isCurrentWeek: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const duration = useFormatters().formatDuration(Math.abs(minutes));
  const isIncrease = minutes > 0;
  const signedDuration = t(isIncrease ? 'stats.week.increase' : 'stats.week.decrease', { duration });
  return (
    <View accessible testID="week-change" style={styles.row}>
      <Tag
        text={minutes === 0 ? t('stats.week.noChange') : signedDuration}
        color={isIncrease ? 'primary' : 'secondaryText'}
        backgroundColor={isIncrease ? palette.primarySurface : palette.mutedSurface}
      />
      <AppText variant="caption" color="mutedText">
        {t(isCurrentWeek ? 'stats.week.sincePartialWeek' : 'stats.week.sinceWholeWeek')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
});
