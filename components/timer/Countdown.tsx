import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatCountdown } from '@/domain/sessions/countdown';
import { type Interval, getRemainingMs } from '@/domain/sessions/session';
import { MS_PER_MINUTE } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { TEXT_STYLES } from '@/theme/typography';

import { CountdownRing } from './CountdownRing';

/** Cell widths in em. The font's digits differ in width, so the text would shift on each tick. */
const DIGIT_WIDTH_EM = 0.6;
const COLON_WIDTH_EM = 0.26;
const MAX_TEXT_WIDTH_RATIO = 0.62;

function getCellWidthEm(symbol: string): number {
  return symbol === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM;
}

interface CountdownProps {
  interval: Interval;
  size: number;
  accentColor: string;
  /** Shown under the digits. */
  children: ReactNode;
}

/** The only component that a timer tick renders. */
export function Countdown({ interval, size, accentColor, children }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const remainingMs = useStoreState((state) => getRemainingMs(interval, state.now));
  const symbols = [...formatCountdown(remainingMs)];
  const textWidthEm = symbols.reduce((sum, symbol) => sum + getCellWidthEm(symbol), 0);
  const fontSize = Math.min(TEXT_STYLES.countdown.fontSize, (size * MAX_TEXT_WIDTH_RATIO) / textWidthEm);
  // Whole minutes, so that a focused screen reader does not speak each second.
  const label = t('timer.remaining', {
    minutes: formatCount(Math.ceil(remainingMs / MS_PER_MINUTE), 'minutes'),
  });

  return (
    <View style={[styles.countdown, { width: size, height: size }]}>
      <CountdownRing
        size={size}
        accentColor={accentColor}
        remainingFraction={remainingMs / (interval.plannedMin * MS_PER_MINUTE)}
        isPaused={interval.status === 'paused'}
      />
      <View accessible role="timer" aria-label={label} testID="countdown" style={styles.digits}>
        {symbols.map((symbol, symbolIndex) => (
          <AppText
            key={symbolIndex}
            variant="countdown"
            isCentered
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2, width: fontSize * getCellWidthEm(symbol) }}
          >
            {symbol}
          </AppText>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  digits: { flexDirection: 'row' },
});
