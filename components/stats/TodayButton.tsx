import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CaretRightIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { usePalette } from '@/hooks/usePalette';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

export function TodayButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <PressTarget
      label={t('stats.today')}
      size="small"
      onPress={onPress}
      layoutStyle={styles.touchArea}
      style={[styles.surface, { backgroundColor: palette.primarySurface }]}
    >
      <AppText variant="label" color="primary">
        {t('stats.today')}
      </AppText>
      <Icon glyph={CaretRightIcon} color="primary" size={ICON_SIZE.sm} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
