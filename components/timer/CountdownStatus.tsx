import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { BellIcon, BellSlashIcon, PauseIcon, TimerIcon } from '@/components/ui/icons';
import { getAlertKind } from '@/domain/nudges/notificationPlan';
import { hasReachedEnd, type Interval } from '@/domain/sessions/session';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { type DeliveryStatus, getDeliveryStatus } from '@/store/deliveryStatus';
import { ICON_SIZE, SPACING } from '@/theme/layout';

const ALERT_GLYPHS: Record<DeliveryStatus, Glyph> = {
  on: BellIcon,
  off: BellSlashIcon,
  failed: BellSlashIcon,
  unknown: TimerIcon,
};

/** The end time of a running interval, or "Paused". */
export function CountdownStatus({ interval }: { interval: Interval }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const timeZone = useStoreState((state) => state.timeZone);
  const alertStatus = useStoreState((state) => getDeliveryStatus(state, getAlertKind(interval)));
  const hasEnded = useStoreState((state) => hasReachedEnd(interval, state.now));
  if (hasEnded) return null;

  const time = formatTime(new Date(interval.endAt), timeZone);
  const { glyph, color, text, label } =
    interval.status === 'paused'
      ? ({ glyph: PauseIcon, color: 'warning', text: t('timer.paused'), label: t('timer.paused') } as const)
      : ({
          glyph: ALERT_GLYPHS[alertStatus],
          color: 'secondaryText',
          text: time,
          label: t('timer.endsAt', { time }),
        } as const);

  return (
    <View accessible role="group" aria-label={label} style={styles.status}>
      <Icon glyph={glyph} color={color} size={ICON_SIZE.sm} isFilled />
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
