import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { BellSlashIcon, ClockIcon, HandshakeIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { useActions } from '@/hooks/useAppStore';
import { useMuteEndDate, usePendingCommitment } from '@/hooks/useCommitment';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useTodayMinutes } from '@/hooks/useProgress';
import type { ColorName } from '@/theme/colors';
import { ICON_SIZE, MIN_TOUCH_SIZE } from '@/theme/layout';

interface InlineButtonProps {
  label: string;
  /** Shown in place of `label`. */
  shortLabel?: string;
  glyphs: readonly Glyph[];
  color: ColorName;
  onPress(): void;
}

function InlineButton({ label, shortLabel, glyphs, color, onPress }: InlineButtonProps): ReactElement {
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      size="small"
      layoutStyle={styles.touchArea}
      style={styles.button}
    >
      {glyphs.map((glyph, glyphIndex) => (
        <Icon key={glyphIndex} glyph={glyph} color={color} size={ICON_SIZE.sm} />
      ))}
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3}>
        {shortLabel ?? label}
      </AppText>
    </PressTarget>
  );
}

/** Offers a commitment while today is unfocused, and shows a pending one or a mute. */
export function NotNowButton(): ReactElement | null {
  const { t } = useTranslation();
  const { openCommitmentSheet, unmuteNudges } = useActions();
  const { isCompact, isLargeText } = useLayoutMetrics();
  const commitment = usePendingCommitment();
  const isMuted = useMuteEndDate() !== null;
  const isTodayDone = useTodayMinutes() > 0;

  if (commitment !== null && !isTodayDone) {
    return (
      <InlineButton
        label={t(isMuted ? 'commitment.promisedWhileMuted' : 'commitment.promised', {
          time: commitment.time,
        })}
        // The active goal shares the row.
        shortLabel={isMuted || isCompact || isLargeText ? commitment.time : undefined}
        glyphs={isMuted ? [BellSlashIcon, HandshakeIcon] : [HandshakeIcon]}
        color={commitment.isDue || isMuted ? 'warning' : 'primary'}
        onPress={openCommitmentSheet}
      />
    );
  }
  if (isMuted) {
    return (
      <InlineButton
        label={isTodayDone ? t('mute.end') : t('mute.muted')}
        glyphs={[BellSlashIcon]}
        color="warning"
        onPress={isTodayDone ? unmuteNudges : openCommitmentSheet}
      />
    );
  }
  if (isTodayDone) return null;
  return (
    <InlineButton
      label={t('commitment.notNow')}
      glyphs={[ClockIcon]}
      color="secondaryText"
      onPress={openCommitmentSheet}
    />
  );
}

const styles = StyleSheet.create({
  touchArea: { maxWidth: '62%', marginLeft: 'auto' },
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
