import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { ColorName } from '@/theme/colors';
import { ICON_SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { type Glyph, Icon } from './Icon';

export interface MetricProps {
  glyph: Glyph;
  color: ColorName;
  value: string;
  label: string;
  /** For a share card: small, and independent of the phone's size and text size. */
  hasFixedSize?: boolean;
}

export function Metric({ glyph, color, value, label, hasFixedSize = false }: MetricProps): ReactElement {
  const { isCompact } = useLayoutMetrics();
  const screenVariant = isCompact ? 'heading' : 'title';
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.metric}>
      <View style={styles.value}>
        <Icon
          glyph={glyph}
          color={color}
          size={isCompact || hasFixedSize ? ICON_SIZE.sm : ICON_SIZE.md}
          isFilled
        />
        <AppText
          variant={hasFixedSize ? 'button' : screenVariant}
          allowFontScaling={!hasFixedSize}
          style={styles.number}
        >
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="mutedText" allowFontScaling={!hasFixedSize}>
        {label}
      </AppText>
    </View>
  );
}

export function MetricCard({ children }: { children: ReactNode }): ReactElement {
  const { isCompact } = useLayoutMetrics();
  return <Card style={[styles.card, isCompact && styles.compactCard]}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  compactCard: { paddingHorizontal: SPACING.md },
  metric: { flexGrow: 1, alignItems: 'flex-start' },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  number: { flexShrink: 0 },
});
