import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { BellIcon, BellSlashIcon, CheckCircleIcon, PauseIcon, TimerIcon } from '@/components/ui/icons';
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

interface StatusRowProps {
  glyph: Glyph;
  color?: 'secondaryText' | 'warning';
  text: string;
  spokenText?: string;
}

function StatusRow({
  glyph,
  color = 'secondaryText',
  text,
  spokenText = text,
}: StatusRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={spokenText} style={styles.status}>
      <Icon glyph={glyph} color={color} size={ICON_SIZE.sm} isFilled />
      <AppText variant="bodyStrong" color={color}>
        {text}
      </AppText>
    </View>
  );
}

/** The interval's end time, or "Paused". */
export function CountdownStatus({ interval }: { interval: Interval }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const timeZone = useStoreState((state) => state.timeZone);
  const alertStatus = useStoreState((state) => getDeliveryStatus(state, getAlertKind(interval)));
  const hasEnded = useStoreState((state) => hasReachedEnd(interval, state.now));
  if (interval.status === 'paused')
    return <StatusRow glyph={PauseIcon} color="warning" text={t('timer.paused')} />;

  const time = formatTime(new Date(interval.endAt), timeZone);
  return hasEnded ? (
    <StatusRow glyph={CheckCircleIcon} text={time} spokenText={t('timer.endedAt', { time })} />
  ) : (
    <StatusRow glyph={ALERT_GLYPHS[alertStatus]} text={time} spokenText={t('timer.endsAt', { time })} />
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
