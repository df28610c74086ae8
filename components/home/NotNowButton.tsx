import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { BellSlashIcon, ClockIcon, HandshakeIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { useActions } from '@/hooks/useAppStore';
import { useMuteEndDate, usePendingCommitment } from '@/hooks/useCommitment';
import { useTodayMinutes } from '@/hooks/useProgress';
import type { ColorName } from '@/theme/colors';
import { ICON_SIZE, MIN_TOUCH_SIZE } from '@/theme/layout';

/** Offers a commitment while today is unfocused, and shows a pending one or a mute. */
export function NotNowButton(): ReactElement | null {
  const { t } = useTranslation();
  const { openCommitmentSheet, unmuteNudges } = useActions();
  const commitment = usePendingCommitment();
  const isMuted = useMuteEndDate() !== null;
  const isTodayDone = useTodayMinutes() > 0;

  function renderButton(
    label: string,
    glyph: Glyph,
    color: ColorName,
    onPress = openCommitmentSheet,
  ): ReactElement {
    return (
      <PressTarget
        label={label}
        onPress={onPress}
        size="small"
        layoutStyle={styles.touchArea}
        style={styles.button}
      >
        <Icon glyph={glyph} color={color} size={ICON_SIZE.sm} />
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </PressTarget>
    );
  }

  if (isTodayDone)
    return isMuted ? renderButton(t('mute.end'), BellSlashIcon, 'warning', unmuteNudges) : null;
  if (commitment !== null) {
    return renderButton(
      t(isMuted ? 'commitment.promisedWhileMuted' : 'commitment.promised', { time: commitment.time }),
      HandshakeIcon,
      commitment.isDue || isMuted ? 'warning' : 'primary',
    );
  }
  if (isMuted) return renderButton(t('mute.muted'), BellSlashIcon, 'warning');
  return renderButton(t('commitment.notNow'), ClockIcon, 'secondaryText');
}

const styles = StyleSheet.create({
  touchArea: { maxWidth: '62%', marginLeft: 'auto' },
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
