import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { BellSlashIcon, CaretRightIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { useActions } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme/layout';

export function PermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { enableNotifications } = useActions();

  return (
    <PressTarget
      label={t('home.permissionOff')}
      onPress={enableNotifications}
      style={[styles.banner, { backgroundColor: palette.warningSurface }]}
    >
      <Icon glyph={BellSlashIcon} color="warning" isFilled />
      <AppText variant="detail" color="warning" style={styles.message}>
        {t('home.permissionOff')}
      </AppText>
      <Icon glyph={CaretRightIcon} color="warning" size={ICON_SIZE.sm} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
  },
  message: { flex: 1 },
});
