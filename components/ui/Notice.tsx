import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { CheckCircleIcon, WarningIcon } from './icons';
import { PressTarget } from './PressTarget';

const APPEARANCES = {
  success: { glyph: CheckCircleIcon, color: 'primary', surface: 'primarySurface' },
  warning: { glyph: WarningIcon, color: 'warning', surface: 'warningSurface' },
  error: { glyph: WarningIcon, color: 'error', surface: 'errorSurface' },
} as const;

export interface NoticeProps {
  kind: keyof typeof APPEARANCES;
  message: string;
  action?: { label: string; onPress(): void };
}

/** The result of an action, or a problem. Screen readers announce it. */
export function Notice({ kind, message, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { isLargeText } = useLayoutMetrics();
  const { glyph, color, surface } = APPEARANCES[kind];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: palette[surface] }]}>
      <View style={[styles.message, isLargeText && styles.fullWidth]}>
        <Icon glyph={glyph} color={color} isFilled />
        <AppText role="alert" variant="detail" color={color}>
          {message}
        </AppText>
      </View>
      {action && (
        <PressTarget label={action.label} onPress={action.onPress} size="small" style={styles.action}>
          <AppText variant="label" color={color}>
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
  },
  message: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  fullWidth: { flexBasis: '100%' },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
